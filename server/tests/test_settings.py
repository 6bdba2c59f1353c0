import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from studbook import cli
from studbook.app import create_app
from studbook.errors import OperatorError
from studbook.settings import Settings, load_settings


def run_migrate(database_url):
    return CliRunner().invoke(cli.app, ["migrate"], env={"DATABASE_URL": database_url})


def test_a_missing_database_url_is_reported_with_an_example():
    assert run_migrate(None).stderr.startswith("Error: DATABASE_URL is not set. Example:")


@pytest.mark.parametrize(
    "url",
    [
        "secret",
        "postgresql://user:secret@db/x",
        "mysql://a:secret@db",
        "mysql://a:my@secret@db/x",
        "mysql://a:secret@db/x?ssl-mode=REQUIRED",
    ],
)
def test_an_invalid_database_url_is_reported_without_its_value(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(OperatorError, match="DATABASE_URL is invalid") as error:
        load_settings(Settings)

    assert "secret" not in str(error.value)


@pytest.mark.parametrize(
    ("url_fields", "expected_message"),
    [
        ({"username": "studbook_unknown", "password": "wrong"}, "MySQL refused the login"),
        ({"database": "studbook_test_absent"}, "The database does not exist"),
    ],
)
def test_a_refused_connection_is_explained(engine, url_fields, expected_message):
    result = run_migrate(engine.url.set(**url_fields).render_as_string(hide_password=False))

    assert f"Error: {expected_message}" in result.stderr


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"),
    [("", None), ("https://a.example, https://b.example/", "https://b.example")],
)
def test_only_listed_origins_are_allowed(database_url, cors_origins, expected_header):
    app = create_app(Settings(database_url=database_url, cors_origins=cors_origins))

    with TestClient(app) as client:
        response = client.get("/health", headers={"Origin": "https://b.example"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
