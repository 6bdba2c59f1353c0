from decimal import Decimal

import pytest

from tests.factories import build_set, get_date, store_details, store_new_prices, store_sets
from tests.sync_client import fetch_catalog, fetch_pages


@pytest.fixture
def since(session, publish_version):
    """The first version: two sets with prices."""
    store_sets(session, build_set("1000"), build_set("2000"))
    store_details(session, "1000", owner_count=100, wishlist_count=10)
    store_new_prices(session, {-200: 90, -100: 95, 0: 100}, "1000")
    store_new_prices(session, {-200: 40, -100: 45, 0: 50}, "2000")
    return publish_version(0)


def fetch_changed_keys(client, since):
    delta = fetch_catalog(client, since=since)
    return {section: set(rows) for section, rows in delta.items() if rows}


def test_an_unchanged_catalog_is_one_empty_page(since, publish_version, client):
    publish_version(1)

    assert len(fetch_pages(client, since=since)) == 1
    assert fetch_changed_keys(client, since) == {}


def test_repricing_sends_only_the_prices_of_that_set(since, session, publish_version, client):
    store_new_prices(session, {-3: 99, 1: 104}, "1000")
    publish_version(1)

    assert fetch_changed_keys(client, since) == {
        "valuations": {"1000"},
        "prices": {("1000", "marketA"), ("1000", "model")},
    }


def test_drifting_demand_counts_send_nothing(since, session, publish_version, client):
    store_details(session, "1000", owner_count=101, wishlist_count=90)
    publish_version(1)

    assert fetch_changed_keys(client, since) == {}


def test_a_new_retail_price_revalues_the_set(session, publish_version, client):
    store_sets(session, build_set(year=2025))
    since = publish_version(0)
    store_details(session, retail_usd=Decimal("19.99"))
    publish_version(1)

    assert fetch_catalog(client, since=since)["valuations"]["1000"]["newPrice"] == 19.99


def test_histories_are_republished_after_a_week(since, session, publish_version, client):
    store_new_prices(session, {7: 104}, "1000")
    publish_version(7)

    history = fetch_catalog(client, since=since)["priceHistories"]["1000"]

    assert history["newPrices"] == [90, 95, 100, 104]


def test_revalue_all_republishes_histories_at_once(since, session, publish_version, client):
    store_new_prices(session, {1: 104}, "1000")
    publish_version(1, revalue_all=True)

    assert fetch_changed_keys(client, since)["priceHistories"] == {"1000"}


def test_a_backfill_republishes_that_history(since, session, publish_version, client):
    store_new_prices(session, {-150: 92}, "1000")
    publish_version(1)

    assert fetch_changed_keys(client, since)["priceHistories"] == {"1000"}


def test_a_set_is_sent_again_when_its_exit_date_passes(session, publish_version, client):
    store_sets(session, build_set())
    store_details(session, exit_date=get_date(0))
    since = publish_version(0)
    publish_version(1)

    assert fetch_catalog(client, since=since)["sets"]["1000"]["status"] == "retired"


def test_a_withdrawn_set_is_sent_with_its_flag(since, session, publish_version, client):
    store_sets(session, build_set("2000"))
    publish_version(1)

    assert fetch_catalog(client, since=since)["sets"]["1000"]["isWithdrawn"] is True


def test_a_client_40_days_stale_receives_every_change(session, publish_version, client):
    sets = [build_set("1000")]
    store_sets(session, *sets)
    since = publish_version(0)
    for day_offset in range(2, 41, 2):
        sets.append(build_set(str(1000 + day_offset)))
        store_sets(session, *sets)
        publish_version(day_offset)

    received_numbers = fetch_changed_keys(client, since)["sets"]

    assert received_numbers >= {str(number) for number in range(1002, 1041, 2)}
