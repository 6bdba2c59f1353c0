import datetime
from unittest.mock import Mock

import pytest

from studbook.errors import OperatorError
from studbook.jobs.scheduler import create_scheduler, run_daily_job_with_retries
from studbook.sources.protocols import Sources
from studbook.sync.publication import publish_catalog
from tests.jobs.fakes import store_numbered_sets


def build_time(day, hour):
    return datetime.datetime(2026, 12, day, hour, tzinfo=datetime.UTC)


NOW = build_time(16, 12)


def get_job(engine, job_id):
    return create_scheduler(engine, Sources(), Mock(), datetime.time(3, 0), NOW).get_job(job_id)


def test_first_run_starts_at_once(engine):
    assert get_job(engine, "daily-job").next_run_time == NOW


@pytest.mark.parametrize(
    ("published_at", "expected"),
    [(build_time(15, 5), NOW), (build_time(16, 5), build_time(17, 3))],
)
def test_only_a_missed_run_starts_at_once(engine, session, published_at, expected):
    store_numbered_sets(session, 1)
    publish_catalog(engine, published_at)

    assert get_job(engine, "daily-job").next_run_time == expected


def test_receipts_are_checked_every_15_minutes(engine):
    assert get_job(engine, "push-receipts").trigger.interval == datetime.timedelta(minutes=15)


def run_with_outcomes(monkeypatch, outcomes):
    """Returns the delays between the attempts, in minutes."""
    monkeypatch.setattr("studbook.jobs.scheduler.run_daily_job", Mock(side_effect=outcomes))
    delays = []
    run_daily_job_with_retries(Mock(), Sources(), Mock(), sleep=delays.append)
    return [seconds / 60 for seconds in delays]


def test_failed_job_is_retried_until_it_succeeds(monkeypatch):
    assert run_with_outcomes(monkeypatch, [OperatorError(), OSError(), None]) == [30, 60]


def test_fourth_failure_is_final(monkeypatch):
    with pytest.raises(OperatorError):
        run_with_outcomes(monkeypatch, [OperatorError()] * 4 + [None])
