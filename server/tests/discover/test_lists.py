from decimal import Decimal

import pytest

from tests.discover.factories import store_well_traded_prices
from tests.factories import build_set, get_date, store_details, store_new_prices, store_sets


@pytest.fixture
def publish_list(publish_version, client):
    def publish(name):
        publish_version()
        return client.get(f"/discover/{name}").json()

    return publish


def store_dated_sets(session, column, day_offsets):
    store_sets(session, *(build_set(set_number, year=2025) for set_number in day_offsets))
    for set_number, day_offset in day_offsets.items():
        store_details(session, set_number, **{column: get_date(day_offset)})


def test_new_holds_the_last_90_days_newest_first(session, publish_list):
    store_dated_sets(session, "launch_date", {"1000": -90, "2000": -91, "3000": 0, "4000": 1})

    assert publish_list("new")["setNumbers"] == ["3000", "1000"]


def test_new_holds_undated_sets_of_this_year(session, publish_list):
    store_sets(session, build_set("1000", year=2025), build_set("2000", year=2024))

    assert publish_list("new")["setNumbers"] == ["1000"]


def test_sets_of_one_date_are_ordered_by_retail_price(session, publish_list):
    store_dated_sets(session, "launch_date", {"1000": 0, "2000": 0, "3000": 0})
    store_details(session, "2000", retail_usd=Decimal("9.99"))
    store_details(session, "3000", retail_usd=Decimal("249.99"))

    assert publish_list("new")["setNumbers"] == ["3000", "2000", "1000"]


def test_retiring_is_ordered_by_exit_date(session, publish_list):
    store_dated_sets(session, "exit_date", {"1000": 200, "2000": 10, "3000": 400, "4000": -1})

    assert publish_list("retiring")["setNumbers"] == ["2000", "1000"]


def test_upcoming_is_ordered_by_launch_date(session, publish_list):
    store_dated_sets(session, "launch_date", {"1000": 60, "2000": 1, "3000": 0})

    assert publish_list("upcoming")["setNumbers"] == ["2000", "1000"]


@pytest.mark.parametrize("category", ["book", "gear", "placeholder"])
def test_only_building_sets_are_listed(session, publish_list, category):
    store_sets(session, build_set(year=2025, category=category))

    assert publish_list("new")["setNumbers"] == []


def test_a_withdrawn_set_is_not_listed(session, publish_list):
    store_sets(session, build_set("1000", year=2025))
    store_sets(session, build_set("2000", year=2025))

    assert publish_list("new")["setNumbers"] == ["2000"]


def test_the_new_list_is_served_whole(session, publish_list):
    store_sets(session, *(build_set(str(number), year=2025) for number in range(1000, 1148)))

    assert len(publish_list("new")["setNumbers"]) == 148


def test_gainers_are_ranked_by_their_gain_over_seven_days(session, publish_list):
    store_sets(session, build_set("1000"), build_set("2000"), build_set("3000"))
    store_well_traded_prices(session, {-20: 50, -7: 100, 0: 105}, "1000")
    store_well_traded_prices(session, {-9: 40, -1: 50}, "2000")
    store_well_traded_prices(session, {-7: 100, 0: 90}, "3000")

    gainers = publish_list("gainers")

    ranking = [(number, gainers["gains"][number]["percent"]) for number in gainers["setNumbers"]]
    assert ranking == [("2000", 25), ("1000", 5)]


def test_sparse_history_gives_the_latest_gains_of_well_traded_sets(session, publish_list):
    store_sets(session, build_set("1000"), build_set("2000"))
    store_new_prices(session, {-365: 100, -166: 130}, "1000", sold_count=80)
    store_new_prices(session, {-365: 100, -166: 250}, "2000", sold_count=1)

    assert publish_list("gainers")["gains"] == {
        "1000": {"percent": 30, "startDate": "2024-06-16", "endDate": "2025-01-01"}
    }


def test_a_list_is_empty_before_the_first_publication(client):
    assert client.get("/discover/new").json() == {"setNumbers": [], "gains": {}}


def test_an_unknown_list_name_is_rejected(client):
    assert client.get("/discover/cheapest").status_code == 422
