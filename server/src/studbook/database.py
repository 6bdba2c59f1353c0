"""The engine, the declarative base and the MySQL-specific statements that packages share."""

import datetime
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import URL, Dialect, Engine, TypeDecorator, create_engine, func, make_url, select
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, Session

from studbook.errors import OperatorError
from studbook.settings import Settings, load_settings

CONNECT_TIMEOUT_SECONDS = 5


class UtcDateTime(TypeDecorator[datetime.datetime]):
    """An aware datetime, stored as UTC with microseconds."""

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime.datetime]:
        return datetime.datetime

    def process_bind_param(
        self, value: datetime.datetime | None, dialect: Dialect
    ) -> datetime.datetime | None:
        return value.astimezone(datetime.UTC).replace(tzinfo=None) if value else None

    def process_result_value(
        self, value: datetime.datetime | None, dialect: Dialect
    ) -> datetime.datetime | None:
        return value.replace(tzinfo=datetime.UTC) if value else None


class Base(DeclarativeBase):
    pass


class LockUnavailableError(OperatorError):
    pass


def create_database_engine(database_url: str | URL) -> Engine:
    """Connects lazily, and replaces pooled connections that the server has closed."""
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


@contextmanager
def open_configured_engine() -> Iterator[Engine]:
    """Yields an engine for `DATABASE_URL`, for the duration of one command."""
    engine = create_database_engine(load_settings(Settings).database_url)
    try:
        yield engine
    finally:
        engine.dispose()


@contextmanager
def begin_session(engine: Engine) -> Iterator[Session]:
    """Yields a session in a transaction that commits on success and rolls back on an exception."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session


def _begin_request_session(request: Request) -> Iterator[Session]:
    with begin_session(request.app.state.engine) as session:
        yield session


RequestSession = Annotated[Session, Depends(_begin_request_session, scope="function")]
"""One transaction per request, committed before the response is sent."""


def upsert_rows(
    session: Session,
    model: type[Base],
    rows: Sequence[Mapping[str, object]],
    *,
    ignore_nulls: bool = False,
) -> None:
    """Inserts `rows` in bulk, overwriting the given columns of rows whose key exists.

    With `ignore_nulls`, a None does not overwrite a stored value.
    """
    if not rows:
        return
    statement = mysql.insert(model)
    inserted, stored = statement.inserted, statement.table.c
    updates = {
        name: func.coalesce(inserted[name], stored[name]) if ignore_nulls else inserted[name]
        for name in rows[0]
    }
    session.connection().execute(statement.on_duplicate_key_update(updates), rows)


@contextmanager
def hold_named_lock(engine: Engine, name: str) -> Iterator[None]:
    """Raises LockUnavailableError if `name` is held. MySQL frees the lock if this process dies."""
    # Lock names are server-wide and limited to 64 characters.
    lock_name = func.sha2(func.concat(func.database(), ":", name), 256)
    with engine.connect() as connection:
        if not connection.scalar(select(func.get_lock(lock_name, 0))):
            raise LockUnavailableError(f"Another {name} is running on this database.")
        try:
            yield
        finally:
            connection.execute(select(func.release_lock(lock_name)))
