import datetime
from decimal import Decimal

import httpx
import pytest
from sqlalchemy import select

from studbook.catalog.schemas import Currency, SetCategory
from studbook.jobs.pricing import MarketRun
from studbook.prices.models import PriceObservationRow
from studbook.prices.records import FxRateRecord
from studbook.prices.store import store_fx_rates
from studbook.service_client import (
    AuthenticationError,
    RateLimitError,
    RequestRejectedError,
    ServiceError,
    ServiceUnavailableError,
)
from studbook.sources.brickowl import BrickOwlMarket
from studbook.sources.market import MarketQuote
from tests.factories import build_set, store_details, store_sets
from tests.jobs.fakes import FakeMarket, store_numbered_sets
from tests.sources.responses import (
    TODAY,
    MockService,
    build_brickowl_history,
    build_brickowl_lookup,
    skip_sleep,
)

TOMORROW = TODAY + datetime.timedelta(days=1)
EARLIER_DATE = datetime.date(2026, 9, 1)
OUTAGE = ServiceUnavailableError("status 503")
REJECTION = RequestRejectedError("status 400", 400, httpx.Response(400))


def run_market(engine, market, date=TODAY):
    MarketRun(engine, market, date).price_items()
    return market


def list_prices(session):
    row = PriceObservationRow
    statement = select(row.ref_id, row.date, row.new_price).order_by(row.ref_id, row.date)
    return session.execute(statement).all()


def create_brickowl_market(session, service, daily_call_limit=10):
    store_fx_rates(session, [FxRateRecord(currency=Currency.GBP, date=TODAY, per_usd=Decimal(1))])
    return BrickOwlMarket(service.http_client, "api-key", daily_call_limit, skip_sleep)


def test_budget_goes_to_the_most_valuable_items(engine, session):
    sets = [build_set("1001", pieces=100), build_set("1002", pieces=900), build_set("1003")]
    store_sets(session, *sets)

    assert run_market(engine, FakeMarket(daily_call_limit=2)).requested_ids == ["1002", "1003"]


def test_calls_of_an_earlier_run_count_against_the_budget(engine, session):
    store_numbered_sets(session, 5)
    run_market(engine, FakeMarket(daily_call_limit=2))

    assert run_market(engine, FakeMarket(daily_call_limit=3)).requested_ids == ["1003"]


def test_next_day_has_a_new_budget_and_starts_with_unpriced_items(engine, session):
    store_numbered_sets(session, 3)
    run_market(engine, FakeMarket(daily_call_limit=2))

    market = run_market(engine, FakeMarket(daily_call_limit=2), TOMORROW)

    assert market.requested_ids == ["1003", "1001"]


def test_retries_count_against_the_budget(engine, session):
    store_numbered_sets(session, 3)
    outages = [httpx.Response(503)] * 2
    service = MockService(*outages, build_brickowl_lookup("1"), build_brickowl_history("80", "40"))

    run_market(engine, create_brickowl_market(session, service, daily_call_limit=4))

    assert len(service.requests) == 4


def test_each_quote_keeps_its_own_date(engine, session):
    store_numbered_sets(session, 1)
    quotes = [MarketQuote(EARLIER_DATE, Decimal(90), None), MarketQuote(TODAY, Decimal(95), None)]

    run_market(engine, FakeMarket({"1001": quotes}))

    assert list_prices(session) == [("1001", EARLIER_DATE, 90), ("1001", TODAY, 95)]


def test_stored_history_is_not_rewritten(engine, session):
    store_numbered_sets(session, 1)
    run_market(engine, FakeMarket())
    quotes = [MarketQuote(TODAY, Decimal(70), None), MarketQuote(TOMORROW, Decimal(105), None)]

    run_market(engine, FakeMarket({"1001": quotes}), TOMORROW)

    assert list_prices(session) == [("1001", TODAY, 100), ("1001", TOMORROW, 105)]


def test_repricing_stores_only_the_latest_quote_of_each_condition(engine, session):
    store_numbered_sets(session, 1)
    run_market(engine, FakeMarket(), EARLIER_DATE)
    used_date = datetime.date(2026, 10, 1)
    quotes = [
        MarketQuote(used_date, None, Decimal(60)),
        MarketQuote(datetime.date(2026, 12, 1), Decimal(105), None),
        MarketQuote(TODAY, Decimal(105), None),
    ]

    run_market(engine, FakeMarket({"1001": quotes}))

    assert [row.date for row in list_prices(session)] == [EARLIER_DATE, used_date, TODAY]


def test_item_without_a_price_is_not_requested_the_next_day(engine, session):
    store_numbered_sets(session, 2)
    run_market(engine, FakeMarket({"1001": []}))

    assert run_market(engine, FakeMarket(), TOMORROW).requested_ids == ["1002"]


def test_failing_item_does_not_stop_the_market(engine, session):
    store_numbered_sets(session, 2)

    run_market(engine, FakeMarket({"1001": OUTAGE}))

    assert list_prices(session) == [("1002", TODAY, 100)]


def test_failing_item_does_not_stay_first(engine, session):
    store_numbered_sets(session, 3)
    run_market(engine, FakeMarket({"1001": OUTAGE}, daily_call_limit=2))

    assert run_market(engine, FakeMarket(), TOMORROW).requested_ids[0] == "1003"


def test_ten_consecutive_failures_stop_the_market(engine, session):
    market = FakeMarket(dict.fromkeys(store_numbered_sets(session, 12), OUTAGE))

    with pytest.raises(ServiceUnavailableError):
        run_market(engine, market)

    assert len(market.requested_ids) == 10


def test_run_in_which_every_item_fails_is_a_failure(engine, session):
    store_numbered_sets(session, 2)

    with pytest.raises(ServiceUnavailableError):
        run_market(engine, FakeMarket({"1001": OUTAGE}, daily_call_limit=1))


def test_run_that_prices_no_item_is_a_failure(engine, session):
    market = FakeMarket({set_number: [] for set_number in store_numbered_sets(session, 2)})

    with pytest.raises(ServiceError, match="None of the 2 requested items has a price"):
        run_market(engine, market)


def test_market_that_rejects_every_request_stops_after_ten_items(engine, session):
    market = FakeMarket(dict.fromkeys(store_numbered_sets(session, 12), REJECTION))

    with pytest.raises(RequestRejectedError):
        run_market(engine, market)

    assert len(market.requested_ids) == 10


def test_rejections_after_a_priced_item_do_not_stop_the_market(engine, session):
    rejected_ids = store_numbered_sets(session, 13)[1:-1]

    run_market(engine, FakeMarket(dict.fromkeys(rejected_ids, REJECTION)))

    assert [row.ref_id for row in list_prices(session)] == ["1001", "1013"]


def test_listings_are_counted_for_active_sets_only(engine, session):
    recent_gear = build_set("gear", year=2026, category=SetCategory.GEAR)
    old_sets = map(build_set, ["inactive", "often-sold", "popular"])
    store_sets(session, recent_gear, build_set("recent", year=2026), *old_sets)
    store_details(session, "popular", owner_count=900)
    often_sold_quote = MarketQuote(TODAY, Decimal(100), None, sold_count=25)

    market = run_market(engine, FakeMarket({"often-sold": [often_sold_quote]}))

    assert sorted(market.counted_ids) == ["often-sold", "popular", "recent"]


@pytest.mark.parametrize(("day_count", "expected"), [(29, []), (30, ["1001"])])
def test_listings_are_counted_every_30_days(engine, session, day_count, expected):
    store_sets(session, build_set("1001", year=2026))
    run_market(engine, FakeMarket(), TODAY - datetime.timedelta(days=day_count))

    assert run_market(engine, FakeMarket()).counted_ids == expected


def test_later_quote_carries_the_listed_count(engine, session):
    store_sets(session, build_set("1001", year=2026))
    run_market(engine, FakeMarket())

    run_market(engine, FakeMarket(), TOMORROW)

    assert session.scalars(select(PriceObservationRow.listed_count)).all() == [40, 40]


@pytest.mark.parametrize("error", [AuthenticationError("status 401"), RateLimitError("status 429")])
def test_refusal_stops_the_market_and_keeps_earlier_quotes(engine, session, error):
    store_numbered_sets(session, 3)

    with pytest.raises(type(error)):
        run_market(engine, FakeMarket({"1002": error}))

    assert list_prices(session) == [("1001", TODAY, 100)]


def test_market_id_is_looked_up_once_across_runs(engine, session):
    store_numbered_sets(session, 1)
    service = MockService(build_brickowl_lookup("123456"), build_brickowl_history("80", "40"))

    run_market(engine, create_brickowl_market(session, service))
    run_market(engine, create_brickowl_market(session, service), TOMORROW)

    endpoints = [request.url.path.removeprefix("/v1/catalog/") for request in service.requests]
    assert endpoints == ["id_lookup", "price_history", "price_history"]
