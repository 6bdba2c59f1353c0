"""Tests run in a temporary database on the server that DATABASE_URL names."""

import datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from dev.temporary_database import create_temporary_database, delete_all_rows
from studbook import cli
from studbook.app import create_app
from studbook.settings import Settings
from studbook.sync.publication import publish_catalog
from tests.environment import list_setting_variables, list_settings_classes
from tests.factories import NOW


@pytest.fixture(autouse=True)
def hide_developer_settings(monkeypatch):
    """With the developer's own settings, a test could call a live service."""
    for settings_class in list_settings_classes():
        monkeypatch.setitem(settings_class.model_config, "env_file", None)
    for variable in list_setting_variables():
        monkeypatch.delenv(variable, raising=False)


@pytest.fixture(scope="session")
def migrated_engine():
    with create_temporary_database("studbook_test") as engine:
        yield engine


@pytest.fixture
def engine(migrated_engine):
    """An engine on empty tables. Tests may commit."""
    delete_all_rows(migrated_engine)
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


@pytest.fixture
def publish_version(engine):
    """Publishes `day_offset` days after NOW, and returns the `since` of the next sync."""

    def publish(day_offset=0, **options):
        now = NOW + datetime.timedelta(days=day_offset)
        return publish_catalog(engine, now, **options).published_at.isoformat()

    return publish
