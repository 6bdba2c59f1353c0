import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient

from studbook.app import create_app
from tests.database_proxy import DatabaseProxy


@pytest.fixture
def portal():
    with start_blocking_portal() as portal:
        yield portal


@pytest.fixture
def proxy(engine, portal):
    proxy = DatabaseProxy(engine.url)
    portal.call(proxy.start)
    yield proxy
    portal.call(proxy.stop)


@pytest.fixture
def database_url(proxy):
    return proxy.database_url


@pytest.mark.parametrize("path", ["/health", "/catalog", "/set-of-day", "/catalog/bag/6472866"])
def test_routes_answer_503_while_mysql_is_down(client, proxy, portal, path):
    client.get("/health").raise_for_status()
    portal.call(proxy.stop)

    response = client.get(path)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable. Try again shortly."}


def test_a_request_to_a_frozen_database_answers_503(settings, proxy, monkeypatch):
    monkeypatch.setattr("studbook.app.REQUEST_QUERY_TIMEOUT_SECONDS", 1)
    with TestClient(create_app(settings)) as client:
        client.get("/health").raise_for_status()
        proxy.is_frozen = True

        assert client.get("/health").status_code == 503


def test_the_first_request_after_a_mysql_restart_succeeds(client, proxy, portal):
    client.get("/health").raise_for_status()
    portal.call(proxy.stop)
    portal.call(proxy.start)

    assert client.get("/health").json() == {"status": "ok"}


def test_a_command_reports_unreachable_mysql_in_one_line(run_command, proxy, portal):
    portal.call(proxy.stop)

    result = run_command("migrate")

    [message] = result.stderr.strip().splitlines()
    assert message.startswith("Error: MySQL is unreachable")
