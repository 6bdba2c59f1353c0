"""A phone that has cached wrong data must lose it at its next sync."""

import datetime
import time
from decimal import Decimal

import pytest
from sqlalchemy import delete, func, select, text

from studbook.database import hold_named_lock
from studbook.prices.models import FxRateRow, PriceObservationRow
from studbook.prices.records import FxRateRecord
from studbook.prices.store import store_fx_rates
from studbook.sync.publication import PUBLICATION_LOCK_NAME
from tests.factories import build_set, get_date, store_details, store_new_prices, store_sets
from tests.sync_client import CachingClient


def store_rate(session, date):
    return store_fx_rates(session, [FxRateRecord(currency="GBP", date=date, per_usd=Decimal(1))])


def count_observations(session):
    return session.scalar(select(func.count()).select_from(PriceObservationRow))


@pytest.fixture
def phone(session, publish_version, client):
    store_sets(session, build_set("1000"), build_set("2000"))
    store_new_prices(session, {-10: 100, 0: 150}, "1000")
    store_new_prices(session, {0: 40}, "2000", source="marketB")
    store_rate(session, get_date(-1))
    store_rate(session, get_date(0))
    publish_version()
    phone = CachingClient(client)
    phone.sync_catalog()
    return phone


def test_a_rate_dated_in_the_future_is_skipped(session):
    report = store_rate(session, datetime.date(2072, 1, 1))

    assert (report.skipped_count, session.scalar(select(FxRateRow))) == (1, None)


def test_a_removed_price_is_replaced_without_a_price_change(phone, run_command):
    run_command("remove", "prices", "--item", "1000-1", "--from", get_date(0), "--yes")

    valuation = phone.sync_catalog()["valuations"]["1000"]

    assert (valuation["newPrice"], valuation["previousNewPrice"]) == (100, None)


def test_removing_a_source_keeps_the_prices_of_the_others(phone, run_command):
    run_command("remove", "prices", "--source", "marketB", "--yes")

    assert phone.sync_catalog()["priceHistories"].keys() == {"1000"}


def test_a_removed_rate_leaves_the_cache(phone, run_command):
    run_command("remove", "fx-rates", "--currency", "gbp", "--to", get_date(-1), "--yes")

    assert phone.sync_catalog()["fxRates"].keys() == {("GBP", "2025-06-16")}


@pytest.mark.usefixtures("phone")
@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (["--yes"], "at least one option"),
        (["--item", "9999", "--yes"], "No row matches"),
        (["--item", "1000"], "Matching rows: 2"),
    ],
)
def test_an_unclear_removal_deletes_nothing(session, run_command, options, expected_message):
    result = run_command("remove", "prices", *options)

    assert expected_message in result.output
    assert count_observations(session) == 3


@pytest.mark.usefixtures("phone")
def test_a_removal_that_cannot_publish_deletes_nothing(engine, session, run_command):
    with hold_named_lock(engine, PUBLICATION_LOCK_NAME):
        run_command("remove", "prices", "--item", "1000", "--yes")

    assert count_observations(session) == 3


@pytest.mark.parametrize(
    ("model", "section"), [(FxRateRow, "fxRates"), (PriceObservationRow, "priceHistories")]
)
def test_rows_deleted_with_sql_leave_the_cache(phone, session, publish_version, model, section):
    session.execute(delete(model))

    publish_version(1)

    assert phone.sync_catalog()[section] == {}


def test_a_source_deleted_with_sql_leaves_the_source_table(phone, session, publish_version):
    session.execute(delete(PriceObservationRow).where(PriceObservationRow.source == "marketB"))

    publish_version(1)

    assert ("2000", "marketB") not in phone.sync_catalog()["prices"]


@pytest.fixture
def phone_with_estimate(session, publish_version, client):
    """Caches the estimate of a one-bag set, which new collector counts then mark as rare."""
    store_sets(session, build_set(category="collectible", minifig_quantities={"fig-1": 1}))
    store_details(session, owner_count=100, wishlist_count=100)
    publish_version()
    phone = CachingClient(client)
    phone.sync_catalog()
    store_details(session, wishlist_count=5000)
    return phone


@pytest.mark.parametrize(
    ("section", "row_key"),
    [("valuations", "1000"), ("prices", ("1000", "model")), ("minifigPrices", "fig-1")],
)
def test_an_estimate_that_loses_its_basis_leaves_the_cache_at_the_next_sync(
    phone_with_estimate, publish_version, section, row_key
):
    assert phone_with_estimate.rows[section][row_key]["newPrice"] > 0

    publish_version(1)

    assert phone_with_estimate.sync_catalog()[section][row_key]["newPrice"] is None


@pytest.mark.usefixtures("phone_with_estimate")
def test_an_estimate_that_loses_its_basis_causes_no_full_download(publish_version, client):
    catalog_id = client.get("/catalog").json()["catalogId"]

    publish_version(7)

    assert client.get("/catalog").json()["catalogId"] == catalog_id


def test_publish_with_rebuild_replaces_the_cache(phone, run_command):
    phone.rows["sets"]["discarded"] = {}

    run_command("publish", "--rebuild")

    assert phone.sync_catalog()["sets"].keys() == {"1000", "2000"}


def test_the_first_version_after_a_restore_replaces_the_cache(phone, session, publish_version):
    phone.rows["sets"]["discarded"] = {}
    # A dump creates each table anew, and creation times are in whole seconds.
    time.sleep(1)
    session.execute(text("ALTER TABLE catalog_versions FORCE, ALGORITHM = COPY"))

    publish_version(1)

    assert phone.sync_catalog()["sets"].keys() == {"1000", "2000"}
