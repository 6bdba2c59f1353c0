"""A database of release 1.0.0 migrates, and still serves that release's app.

That release wrote the two files beside this one. Never regenerate them.
"""

import json
from pathlib import Path
from unittest.mock import Mock

import jsonschema
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import insert, select

from dev.subscriptions import StandInVerifier
from dev.temporary_database import create_temporary_database
from studbook.app import create_app
from studbook.migrations import migrate_database
from studbook.prices.models import FxRateRow
from studbook.sync.schemas import CatalogPage
from tests.sync_client import fetch_catalog, fetch_pages

OPENAPI = json.loads(Path(__file__).with_name("release_1_openapi.json").read_text())
INSERT_STATEMENTS = Path(__file__).with_name("release_1_rows.sql").read_text().splitlines()

ENTRY = {"anonId": "7b0f3c1e-5d0a-4c58-9a43-2f6f1d0c8e11", "setCount": 1, "valueBand": 0}
TOKEN = {"token": "ExponentPushToken[subscriber]"}
PURCHASE = {"store": "appStore", "purchaseToken": "test-active"}
# The arguments of the routes that take any.
PATH_PARAMETERS = {
    "/catalog/barcode/{code}": {"code": "5702010000005"},
    "/catalog/bag/{code}": {"code": "6000001"},
    "/discover/{list_name}": {"list_name": "gainers"},
    "/leaderboard/{anon_id}": {"anon_id": ENTRY["anonId"]},
}
BODIES = {
    "/leaderboard": ENTRY,
    "/push-tokens": TOKEN,
    "/push-tokens/removal": TOKEN,
    "/subscriptions/verify": PURCHASE,
}


@pytest.fixture
def engine(migrated_engine, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", migrated_engine.url.render_as_string(hide_password=False))
    with create_temporary_database("studbook_test", revision="0003") as engine:
        with engine.begin() as connection:
            connection.exec_driver_sql("SET foreign_key_checks = 0")
            for statement in INSERT_STATEMENTS:
                connection.exec_driver_sql(statement)
        engine.dispose()
        yield engine


@pytest.fixture
def client(run_command, settings):
    run_command("migrate")
    with TestClient(create_app(settings, {"appStore": StandInVerifier()})) as client:
        yield client


def validate_body(body, schema):
    jsonschema.validate(body, schema | {"components": OPENAPI["components"]})


@pytest.mark.parametrize(
    ("path", "method"),
    [(path, method) for path, operations in OPENAPI["paths"].items() for method in operations],
)
def test_a_released_route_answers_in_its_released_schema(client, path, method):
    url = path.format(**PATH_PARAMETERS.get(path, {}))

    response = client.request(method, url, json=BODIES.get(path)).raise_for_status()

    definition = OPENAPI["paths"][path][method]["responses"][str(response.status_code)]
    for content in definition.get("content", {}).values():
        validate_body(response.json(), content["schema"])


def test_every_section_keeps_its_rows(client):
    assert all(fetch_catalog(client).values())


def test_pages_have_the_current_fields_right_after_migrate(client):
    pages = fetch_pages(client)

    assert [CatalogPage.model_validate(page).model_dump(mode="json") for page in pages] == pages


def test_a_leaderboard_entry_is_kept(client):
    assert client.post("/leaderboard", json=ENTRY).json()["rank"] == 2


def test_a_second_migrate_publishes_nothing(client, run_command):
    published_at = client.get("/catalog").json()["publishedAt"]

    run_command("migrate")

    assert client.get("/catalog").json()["publishedAt"] == published_at


def test_serve_refuses_the_pages_of_an_interrupted_migrate(engine, run_command, monkeypatch):
    monkeypatch.setattr("uvicorn.run", Mock())
    migrate_database(engine)

    assert "Run `studbook migrate`" in run_command("serve").stderr


def test_migrate_drops_a_rate_dated_in_the_future(session, run_command):
    session.execute(insert(FxRateRow).values(currency="GBP", date="2072-01-01", per_usd=7))

    run_command("migrate")

    assert session.scalars(select(FxRateRow.per_usd)).all() == [0.75]
