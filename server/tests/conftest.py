"""Tests run in a temporary database on the server that DATABASE_URL names."""

import os
import uuid

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from studbook import cli
from studbook.app import create_app
from studbook.database import create_database_engine
from studbook.migrations import load_model_metadata, migrate_database
from studbook.settings import Settings

DEFAULT_SERVER_URL = "mysql://root@127.0.0.1:3306"


@pytest.fixture(scope="session")
def migrated_engine():
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL).set(database="")
    database_name = f"studbook_test_{uuid.uuid4().hex[:12]}"
    server_engine = create_database_engine(server_url)
    with server_engine.begin() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    engine = create_database_engine(server_url.set(database=database_name))
    try:
        migrate_database(engine)
        yield engine
    finally:
        engine.dispose()
        with server_engine.begin() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))
        server_engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """An engine on empty tables. Tests may commit."""
    with migrated_engine.begin() as connection:
        for table in reversed(load_model_metadata().sorted_tables):
            connection.execute(table.delete())
    return migrated_engine


@pytest.fixture
def database_url(engine):
    return engine.url.render_as_string(hide_password=False)


@pytest.fixture
def session(engine):
    """An autocommit session, so routes and commands see its writes and it sees theirs."""
    with Session(engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        yield session


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def run_command(database_url):
    def run(*arguments):
        return CliRunner().invoke(
            cli.app,
            [str(argument) for argument in arguments],
            env={"DATABASE_URL": database_url},
            catch_exceptions=False,
        )

    return run
