import math

import pytest

from studbook.prices.schemas import PriceSource
from tests.factories import build_observation, get_date
from tests.valuation.factories import build_history, value_set


def test_trend_compares_with_the_last_price_90_days_ago():
    history = build_history({-120: 50, -95: 80, -60: 70, 0: 90})

    assert value_set(history)["trend90"] == 12.5


@pytest.mark.parametrize(
    "prices",
    [
        pytest.param({-60: 80, 0: 90}, id="short history"),
        pytest.param({-300: 80, 0: 90}, id="old start price"),
        pytest.param({-100: 80, -60: 90}, id="old current price"),
    ],
)
def test_trend_is_unknown_without_a_price_near_each_end(prices):
    assert value_set(build_history(prices))["trend90"] is None


def test_trend_is_measured_within_one_source():
    history = [build_observation(-95, 100), *build_history({-95: 140, 0: 140}, source="marketB")]

    assert value_set(history)["trend90"] == 0


def test_volatility_is_annualised():
    history = build_history({-1461: 100, -1000: 110, -700: 100, -200: 110, 0: 100})

    assert value_set(history)["volatility"] == round(100 * math.log(1.1), 1)


def test_volatility_ignores_moves_within_a_month():
    history = build_history({-90: 100, -60: 100, -30: 100, -2: 150, -1: 70, 0: 100})

    assert value_set(history)["volatility"] == 0


def test_volatility_is_unknown_with_two_returns():
    assert value_set(build_history({-60: 100, -30: 110, 0: 100}))["volatility"] is None


@pytest.mark.parametrize(("other_price", "expected_confidence"), [(100, 100), (150, 76)])
def test_confidence_falls_when_sources_disagree(other_price, expected_confidence):
    observations = [
        build_observation(0, 100, sold_count=50),
        build_observation(0, other_price, source=PriceSource.MARKET_B),
    ]

    assert value_set(observations)["confidence"] == expected_confidence


def test_outdated_source_does_not_count_as_disagreement():
    observations = [
        build_observation(0, 100, sold_count=50),
        build_observation(-400, 50, source=PriceSource.AUCTIONS),
    ]

    assert value_set(observations)["confidence"] == 88


@pytest.mark.parametrize(("sold_count", "expected_confidence"), [(2, 39), (50, 88), (900, 88)])
def test_confidence_rises_with_sales(sold_count, expected_confidence):
    valuation = value_set([build_observation(0, 100, sold_count=sold_count)])

    assert valuation["confidence"] == expected_confidence


def test_confidence_falls_with_the_age_of_the_price():
    assert value_set([build_observation(-365, 100, sold_count=50)])["confidence"] == 71


def test_price_over_a_year_old_is_low_data():
    assert value_set([build_observation(-366, 100, sold_count=900)])["confidence"] == 29


@pytest.mark.parametrize(
    ("price_day", "exit_day", "is_low_data"),
    [(-60, -10, True), (-20, -10, False), (-60, -70, False), (-60, 10, False)],
)
def test_price_from_before_retirement_counts_only_while_live(price_day, exit_day, is_low_data):
    observations = [build_observation(price_day, 100, sold_count=900)]

    valuation = value_set(observations, exit_date=get_date(exit_day))

    assert (valuation["confidence"] < 30) == is_low_data


def test_lone_sale_is_low_data():
    history = [*build_history({-900: 3000, -600: 3500}), build_observation(0, 4000, sold_count=1)]

    assert value_set(history)["confidence"] == 29


def test_price_that_never_changed_is_low_data():
    assert value_set(build_history({-400: 100, -200: 100, 0: 100}))["confidence"] < 30


@pytest.mark.parametrize(
    ("fields", "expected_confidence"),
    [
        pytest.param({"year": 2025}, 20, id="retail price"),
        pytest.param({"year": 2010}, 10, id="estimate"),
        pytest.param({"retail_price": None, "pieces": 0}, 0, id="no price"),
    ],
)
def test_untraded_set_is_low_data(fields, expected_confidence):
    assert value_set(**fields)["confidence"] == expected_confidence
