import httpx
import pytest
from oauthlib import oauth1

from studbook.jobs.refresh import run_refresh
from studbook.sources.bricklink import BrickLinkMarket
from studbook.sources.protocols import Sources
from tests.discover.factories import store_well_traded_prices
from tests.factories import NOW, build_set, get_date, store_new_prices, store_sets
from tests.sources.responses import build_bricklink_guide, build_bricklink_order


@pytest.fixture(autouse=True)
def retired_sets(session):
    store_sets(session, build_set("1000"), build_set("2000"))


@pytest.fixture
def publish_set_of_day(publish_version, client):
    def publish(day_offset=0):
        publish_version(day_offset)
        return client.get("/set-of-day").json()

    return publish


def test_it_is_the_retired_set_with_the_highest_weekly_gain(session, publish_set_of_day):
    store_sets(session, build_set("1000"), build_set("2000"), build_set("3000", year=2025))
    store_well_traded_prices(session, {-7: 100, 0: 105}, "1000")
    store_well_traded_prices(session, {-7: 100, 0: 112}, "2000")
    store_well_traded_prices(session, {-7: 100, 0: 150}, "3000")

    assert publish_set_of_day() == {
        "date": "2025-06-16",
        "setNumber": "2000",
        "gain": {"percent": 12, "startDate": "2025-06-09", "endDate": "2025-06-16"},
    }


@pytest.mark.parametrize("prices", [{-14: 99, -7: 100, 0: 900}, {-14: 99, -7: 10, 0: 100}])
def test_an_outlier_does_not_make_the_set_of_the_day(session, publish_set_of_day, prices):
    store_well_traded_prices(session, {-7: 100, 0: 105}, "1000")
    store_well_traded_prices(session, prices, "2000")

    assert publish_set_of_day()["setNumber"] == "1000"


def test_a_second_publication_on_one_date_keeps_the_set(session, publish_set_of_day):
    store_well_traded_prices(session, {-7: 100, 0: 105}, "1000")
    publish_set_of_day()
    store_well_traded_prices(session, {-7: 100, 0: 150}, "2000")

    assert publish_set_of_day()["setNumber"] == "1000"


def test_sparse_history_gives_another_set_each_day(session, publish_set_of_day):
    store_new_prices(session, {-500: 90, -300: 100, -100: 120}, "1000")
    store_new_prices(session, {-500: 90, -300: 100, -100: 130}, "2000")

    set_numbers = {publish_set_of_day(day_offset)["setNumber"] for day_offset in (0, 1)}

    assert set_numbers == {"1000", "2000"}


def test_it_is_not_found_without_any_gain(publish_version, client):
    publish_version()

    assert client.get("/set-of-day").status_code == 404


def create_bricklink_market(recent_prices_by_set):
    """Each set sold 30 times for $100 ten days ago, and at its recent prices yesterday."""

    def serve_price_guide(request):
        recent_prices = recent_prices_by_set[request.url.path.split("/")[-2]]
        return build_bricklink_guide(
            *[build_bricklink_order(100, get_date(-10))] * 30,
            *(build_bricklink_order(price, get_date(-1)) for price in recent_prices),
        )

    http_client = httpx.Client(transport=httpx.MockTransport(serve_price_guide))
    return BrickLinkMarket(http_client, oauth1.Client("key"), daily_call_limit=100)


def test_one_high_sale_does_not_make_the_set_of_the_day(engine, client):
    market = create_bricklink_market({"1000-1": [120, 120, 120], "2000-1": [105, 105, 105, 290]})

    run_refresh(engine, Sources(markets=[market]), NOW)

    assert client.get("/set-of-day").json()["setNumber"] == "1000"
