import datetime
import signal
import subprocess
import sys
from unittest.mock import Mock

import pytest

from studbook.database import LockUnavailableError, hold_named_lock
from studbook.errors import OperatorError
from studbook.jobs.daily import run_daily_job
from studbook.jobs.refresh import LOCK_NAME, run_refresh
from studbook.prices.schemas import PriceSource
from studbook.push.tokens import store_token
from studbook.service_client import AuthenticationError
from studbook.sources.protocols import Sources
from tests.factories import build_set, store_sets
from tests.jobs.fakes import NOW, FakeMarket, store_numbered_sets
from tests.sync_client import fetch_rows


def refresh_markets(engine, *markets):
    return run_refresh(engine, Sources(markets=markets), NOW)


@pytest.fixture
def _killed_job(engine, session, database_url, pytestconfig):
    """Yesterday's version holds 160 unpriced sets, and today's job died after 150 calls."""
    store_numbered_sets(session, 160)
    run_refresh(engine, Sources(), NOW - datetime.timedelta(days=1))
    command = [sys.executable, "-m", "tests.jobs.killed_refresh", database_url]
    assert subprocess.run(command, cwd=pytestconfig.rootpath).returncode == -signal.SIGKILL


@pytest.mark.parametrize("error", [AuthenticationError("status 401"), KeyError("defect")])
def test_failing_source_does_not_stop_the_rest(engine, session, client, error):
    store_numbered_sets(session, 1)

    report = refresh_markets(
        engine, FakeMarket({"1001": error}), FakeMarket(source=PriceSource.MARKET_B)
    )

    assert report.failed_source_names == ["marketA"]
    assert fetch_rows(client, "valuations")[0]["newPrice"] == 100


def test_concurrent_job_is_refused_before_any_call(engine, session):
    store_numbered_sets(session, 1)
    market = FakeMarket()

    with hold_named_lock(engine, LOCK_NAME), pytest.raises(LockUnavailableError):
        refresh_markets(engine, market)

    assert market.requested_ids == []


def test_rerun_on_the_same_day_repeats_no_call(engine, session):
    store_numbered_sets(session, 2)
    market = FakeMarket()
    refresh_markets(engine, market)

    refresh_markets(engine, market)

    assert market.requested_ids == ["1001", "1002"]


def test_rerun_on_the_same_day_changes_no_value(engine, session, client):
    store_numbered_sets(session, 2)
    refresh_markets(engine, FakeMarket())
    expected = fetch_rows(client, "valuations")

    refresh_markets(engine, FakeMarket())

    assert fetch_rows(client, "valuations") == expected


@pytest.mark.usefixtures("_killed_job")
def test_killed_job_publishes_nothing(client):
    assert client.get("/catalog").json()["publishedAt"].startswith("2026-12-15")


@pytest.mark.usefixtures("_killed_job")
def test_rerun_continues_a_killed_job_within_the_remaining_budget(engine, client):
    market = FakeMarket(daily_call_limit=152)

    refresh_markets(engine, market)

    assert market.requested_ids == ["1101", "1102"]
    assert sum(price["source"] == "marketA" for price in fetch_rows(client, "prices")) == 102


def test_daily_job_names_the_failed_sources(engine, session):
    store_numbered_sets(session, 1)
    sources = Sources(markets=[FakeMarket({"1001": AuthenticationError("status 401")})])

    with pytest.raises(OperatorError, match="was published, but these failed: marketA"):
        run_daily_job(engine, sources, push_client=Mock())


def test_daily_job_announces_the_sets_that_it_publishes(engine, session):
    store_numbered_sets(session, 1)
    refresh_markets(engine)
    store_token(session, "ExponentPushToken[device]")
    store_sets(session, build_set("2001", year=2999), build_set("2002", year=2999))
    push_client = Mock(**{"send_message.return_value": {}})

    run_daily_job(engine, Sources(), push_client)

    message, _ = push_client.send_message.call_args.args
    assert message.title == "2 new sets"
