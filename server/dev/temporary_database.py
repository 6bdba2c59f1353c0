"""The disposable database of the tests and the benchmark."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, make_url, text

from dev.settings import DevSettings
from studbook.database import create_database_engine
from studbook.migrations import load_model_metadata, migrate_database
from studbook.settings import load_settings


@contextmanager
def create_temporary_database(name_prefix: str, revision: str = "heads") -> Iterator[Engine]:
    """Uses the server of `DATABASE_URL`, but never the database that it names."""
    server_url = make_url(load_settings(DevSettings).database_url).set(database="")
    database_name = f"{name_prefix}_{uuid.uuid4().hex[:12]}"
    server_engine = create_database_engine(server_url)
    with server_engine.begin() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    engine = create_database_engine(server_url.set(database=database_name))
    try:
        migrate_database(engine, revision)
        yield engine
    finally:
        engine.dispose()
        with server_engine.begin() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))
        server_engine.dispose()


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for table in reversed(load_model_metadata().sorted_tables):
            connection.execute(table.delete())
