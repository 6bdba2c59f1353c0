from decimal import Decimal
from operator import itemgetter

import pytest

from studbook.prices.store import store_price_observations
from tests.factories import (
    build_observation,
    build_set,
    store_details,
    store_new_prices,
    store_sets,
)
from tests.sync_client import fetch_catalog

get_new_price = itemgetter("newPrice", "newPriceBasis", "newPriceDate")
get_change = itemgetter("changedOn", "previousNewPrice", "previousUsedPrice")


@pytest.fixture(autouse=True)
def stored_set(session):
    store_sets(session, build_set("1000"))


@pytest.fixture
def publish_valuation(publish_version, client):
    def publish(day_offset=0):
        publish_version(day_offset)
        return fetch_catalog(client)["valuations"]["1000"]

    return publish


def test_an_old_market_price_stays_current_with_its_date(session, publish_valuation):
    store_new_prices(session, {-1096: 80.5})

    assert get_new_price(publish_valuation()) == (80.5, "market", "2022-06-16")


def test_a_price_missing_from_a_refresh_keeps_its_value_and_date(session, publish_valuation):
    store_price_observations(session, [build_observation(-45, 100, 60), build_observation(0, 110)])

    valuation = publish_valuation()

    assert (valuation["usedPrice"], valuation["usedPriceDate"]) == (60, "2025-05-02")


def test_an_asking_price_does_not_enter_the_value(session, publish_valuation):
    store_new_prices(session, {-1: 100})
    store_new_prices(session, {0: 200}, source="auctions", is_asking=True)

    assert get_new_price(publish_valuation()) == (100, "market", "2025-06-15")


def test_an_asking_price_is_published_as_such(session, publish_version, client):
    store_new_prices(session, {-5: 190, 0: 200}, source="auctions", is_asking=True)
    publish_version()

    snapshot = fetch_catalog(client)["prices"]["1000", "auctions"]

    assert (snapshot["newPrice"], snapshot["isAsking"]) == (200, True)


def test_an_untraded_set_on_sale_takes_its_retail_price(session, publish_valuation):
    store_sets(session, build_set(year=2025))
    store_details(session, retail_usd=Decimal("49.99"))

    assert get_new_price(publish_valuation()) == (49.99, "retail", None)


def test_an_untraded_retired_set_takes_the_model_price(session, publish_valuation, client):
    store_details(session, retail_usd=Decimal("49.99"))

    valuation = publish_valuation()

    model_price = fetch_catalog(client)["prices"]["1000", "model"]["newPrice"]
    assert get_new_price(valuation) == (model_price, "model", None)


def test_a_repeated_price_is_not_a_change(session, publish_valuation):
    store_new_prices(session, {-9: 100, -5: 110, 0: 110}, used_price=60)

    assert get_change(publish_valuation()) == ("2025-06-11", 100, None)


def test_the_first_market_price_after_an_estimate_is_not_a_change(session, publish_valuation):
    store_details(session, retail_usd=Decimal("49.99"))
    publish_valuation(-1)
    store_new_prices(session, {0: 110})

    assert get_change(publish_valuation()) == (None, None, None)


def test_sales_reported_together_are_one_change_from_the_published_price(
    session, publish_valuation
):
    store_new_prices(session, {-8: 100})
    publish_valuation(-1)
    store_new_prices(session, {-5: 104, -2: 110, 0: 110})

    assert get_change(publish_valuation()) == ("2025-06-16", 100, None)


def test_a_published_change_outlasts_later_versions(session, publish_valuation):
    store_new_prices(session, {-8: 100})
    publish_valuation(-1)
    store_new_prices(session, {-5: 104, -2: 110})
    publish_valuation(0)

    assert get_change(publish_valuation(10)) == ("2025-06-16", 100, None)


def test_two_changes_on_one_date_add_up(session, publish_valuation):
    store_new_prices(session, {-1: 100})
    publish_valuation(-1)
    store_new_prices(session, {0: 104})
    publish_valuation()
    store_new_prices(session, {0: 110})

    assert get_change(publish_valuation()) == ("2025-06-16", 100, None)


def test_two_steady_sources_give_no_change(session, publish_valuation):
    store_new_prices(session, {-1: 100})
    publish_valuation(-1)
    store_new_prices(session, {0: 140}, source="marketB")

    valuation = publish_valuation()

    assert (valuation["newPrice"], valuation["changedOn"]) == (100, None)


def test_a_switch_of_source_is_not_a_change(session, publish_valuation):
    store_new_prices(session, {-1: 140}, source="marketB")
    publish_valuation(-1)
    store_new_prices(session, {0: 100})

    assert get_change(publish_valuation()) == (None, None, None)


def test_a_switch_of_source_beside_a_change_of_the_other_condition(session, publish_valuation):
    store_new_prices(session, {-1: 140}, source="marketB", used_price=60)
    publish_valuation(-1)
    store_new_prices(session, {0: 140}, source="marketB", used_price=65)
    store_new_prices(session, {0: 100})

    assert get_change(publish_valuation()) == ("2025-06-16", None, 60)


def test_only_a_market_price_has_a_source(session, publish_valuation):
    store_new_prices(session, {0: 140}, source="marketB")

    valuation = publish_valuation()

    assert (valuation["newPriceSource"], valuation["usedPriceSource"]) == ("marketB", None)


def test_a_switch_of_source_replaces_the_history_at_once(session, publish_version, client):
    store_new_prices(session, {-2: 140}, source="marketB")
    publish_version(-1)
    store_new_prices(session, {-2: 100})
    publish_version()

    assert fetch_catalog(client)["priceHistories"]["1000"]["newPrices"] == [100]


@pytest.mark.parametrize("ref_id", ["1000", "fig-1"])
def test_a_set_aside_price_is_marked_at_its_source(session, publish_version, client, ref_id):
    store_sets(session, build_set(minifig_quantities={"fig-1": 1}))
    store_new_prices(session, {-9: 100, 0: 900}, ref_id, used_price=60)
    publish_version()

    snapshot = fetch_catalog(client)["prices"][ref_id, "marketA"]

    assert (snapshot["isNewPriceSetAside"], snapshot["isUsedPriceSetAside"]) == (True, False)


def test_a_final_outlier_stays_set_aside_in_thinned_history(session, publish_valuation):
    store_new_prices(session, {-1010: 100, -1000: 900})

    assert publish_valuation()["newPrice"] == 100


def test_confidence_falls_on_the_day_that_the_price_is_over_a_year_old(session, publish_valuation):
    store_new_prices(session, {-366: 100}, sold_count=50)
    publish_valuation(-1)

    assert publish_valuation()["confidence"] == 29


def test_a_figure_takes_the_price_of_its_collectible_set(session, publish_version, client):
    store_sets(session, build_set(category="collectible", minifig_quantities={"fig-1": 1}))
    store_new_prices(session, {0: 7})
    publish_version()

    assert fetch_catalog(client)["minifigPrices"]["fig-1"]["newPrice"] == 7


def test_a_figure_prefers_its_own_price(session, publish_version, client):
    store_sets(session, build_set(category="collectible", minifig_quantities={"fig-1": 1}))
    store_new_prices(session, {0: 7})
    store_new_prices(session, {-100: 5}, "fig-1")
    publish_version()

    assert fetch_catalog(client)["minifigPrices"]["fig-1"]["newPrice"] == 5


def test_a_figure_does_not_take_the_price_of_an_ordinary_set(session, publish_version, client):
    store_sets(session, build_set(minifig_quantities={"fig-1": 1}))
    store_new_prices(session, {0: 70})
    publish_version()

    assert fetch_catalog(client)["minifigPrices"] == {}
