import datetime
from contextlib import contextmanager

import pytest

from studbook.catalog.models import SetRow
from studbook.database import LockUnavailableError, hold_named_lock
from studbook.errors import OperatorError
from studbook.sync.publication import PUBLICATION_LOCK_NAME, publish_catalog
from tests.factories import NOW, build_set, store_sets
from tests.sync_client import fetch_catalog


def test_the_summary_names_the_sets_that_are_new(session, engine):
    store_sets(session, build_set("1000"))
    publish_catalog(engine)
    store_sets(session, build_set("1000", name="Renamed"), build_set("2000"))

    assert publish_catalog(engine).new_set_numbers == ["2000"]


def test_a_set_keeps_the_time_of_its_first_publication(session, publish_version):
    store_sets(session, build_set("1000"))
    publish_version(0)
    store_sets(session, build_set("1000", name="Renamed"))

    publish_version(1)

    assert session.get(SetRow, "1000").first_published_at == NOW


def test_published_at_increases_when_the_clock_goes_back(session, engine):
    store_sets(session, build_set())
    publish_catalog(engine, NOW)

    summary = publish_catalog(engine, NOW - datetime.timedelta(hours=1))

    assert summary.published_at == NOW + datetime.timedelta(microseconds=1)


def test_a_concurrent_publication_is_refused(session, engine):
    store_sets(session, build_set())

    with hold_named_lock(engine, PUBLICATION_LOCK_NAME), pytest.raises(LockUnavailableError):
        publish_catalog(engine)


def test_an_empty_catalog_is_not_published(engine):
    with pytest.raises(OperatorError, match="catalog is empty"):
        publish_catalog(engine)


@pytest.fixture
def since(session, publish_version):
    """The first version. The publication of a renamed set after it was interrupted."""

    @contextmanager
    def interrupt_last_step(description):
        yield
        if description == "Compressing pages":
            raise InterruptedError

    store_sets(session, build_set(name="Original"))
    since = publish_version(0)
    store_sets(session, build_set(name="Renamed"))
    with pytest.raises(InterruptedError):
        publish_version(1, track_step=interrupt_last_step)
    return since


def test_an_interrupted_publication_changes_nothing(since, client):
    assert fetch_catalog(client)["sets"]["1000"]["name"] == "Original"


def test_an_interrupted_publication_leaves_its_changes_to_the_next(since, publish_version, client):
    publish_version(2)

    assert fetch_catalog(client, since=since)["sets"]["1000"]["updatedAt"] == "2025-06-18T03:00:00Z"
