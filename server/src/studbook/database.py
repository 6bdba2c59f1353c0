"""The engine, the declarative base and the MySQL-specific statements that packages share."""

import datetime
import threading
from collections.abc import Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import (
    URL,
    Connection,
    Dialect,
    Engine,
    TypeDecorator,
    create_engine,
    func,
    make_url,
    select,
    text,
)
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, Session

from studbook.errors import OperatorError
from studbook.settings import Settings, load_settings

CONNECT_TIMEOUT_SECONDS = 5
# A request can wait twice, for the ping and for a new connection. The app's timeout is 10 s.
REQUEST_QUERY_TIMEOUT_SECONDS = 4
COMMAND_QUERY_TIMEOUT_SECONDS = 3600

LOCK_PING_INTERVAL_SECONDS = 30
# MySQL frees the locks of a host that has sent nothing for this long.
LOCK_IDLE_TIMEOUT_SECONDS = 600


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


def create_database_engine(
    database_url: str | URL, query_timeout_seconds: float = COMMAND_QUERY_TIMEOUT_SECONDS
) -> Engine:
    """Connects lazily, and replaces pooled connections that the server has closed."""
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": query_timeout_seconds,
            "write_timeout": query_timeout_seconds,
        },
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


async def _get_engine(request: Request) -> Engine:
    engine: Engine = request.app.state.engine
    return engine


RequestEngine = Annotated[Engine, Depends(_get_engine)]
"""A route opens and closes its own session.

A session from a dependency would hold its connection while the request waits for a thread. In a
burst, every thread then waits for one of those connections.
"""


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
            with _keep_connection_open(connection):
                yield
        finally:
            if not connection.invalidated:
                connection.execute(select(func.release_lock(lock_name)))


@contextmanager
def _keep_connection_open(connection: Connection) -> Iterator[None]:
    """Pings from a thread, since MySQL and proxies close an idle connection.

    A failed ping is raised after the block.
    """
    is_finished = threading.Event()

    def ping_until_finished() -> None:
        while not is_finished.wait(LOCK_PING_INTERVAL_SECONDS):
            connection.execute(select(1))

    connection.execute(text(f"SET SESSION wait_timeout = {LOCK_IDLE_TIMEOUT_SECONDS}"))
    with ThreadPoolExecutor(max_workers=1) as executor:
        pings = executor.submit(ping_until_finished)
        try:
            yield
        finally:
            is_finished.set()
        pings.result()
