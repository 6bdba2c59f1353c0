import polars as pl
import pytest

from studbook.valuation.score import MIN_FACTOR_WEIGHTS, compute_tier, fit_factor_weights
from tests.factories import build_observation
from tests.valuation.factories import build_set_row, get_exit_date, value_catalog, value_set


def get_values(valuations, name):
    return [valuation[name] for valuation in valuations.values()]


def fit_supply_weight(supply_factors, returns):
    factors = dict.fromkeys(MIN_FACTOR_WEIGHTS, 50) | {"supply_factor": supply_factors}
    return fit_factor_weights(pl.DataFrame(factors), pl.Series(returns))["supply_factor"]


@pytest.mark.parametrize(
    ("factor", "field", "better_value", "worse_value"),
    [
        ("retirement_factor", "exit_date", get_exit_date(1), get_exit_date(20)),
        ("retirement_factor", "exit_date", get_exit_date(-0.5), get_exit_date(-2)),
        ("demand_factor", "wishlist_count", 900, 100),
        ("piece_value_factor", "pieces", 2000, 500),
    ],
)
def test_factor_ranks_sets_by_attribute(factor, field, better_value, worse_value):
    sets = [
        build_set_row("1", owner_count=1000, **{field: better_value}),
        build_set_row("2", owner_count=1000, **{field: worse_value}),
    ]

    assert get_values(value_catalog(sets), factor) == [75, 25]


def test_supply_factor_favours_few_listings_per_sale():
    observations = [
        build_observation(0, 100, ref_id="1", sold_count=10, listed_count=5),
        build_observation(0, 100, ref_id="2", sold_count=10, listed_count=500),
    ]

    valuations = value_catalog([build_set_row("1"), build_set_row("2")], observations)

    assert get_values(valuations, "supply_factor") == [75, 25]


def test_growth_factor_without_history_ranks_the_gain_over_retail():
    observations = [build_observation(0, 180, ref_id="1"), build_observation(0, 110, ref_id="2")]

    valuations = value_catalog([build_set_row("1"), build_set_row("2")], observations)

    assert get_values(valuations, "growth_factor") == [75, 25]


def test_unknown_factor_is_neutral():
    sets = [
        build_set_row("1", owner_count=1000, wishlist_count=900),
        build_set_row("2", owner_count=1000, wishlist_count=100),
        build_set_row("3"),
    ]

    assert value_catalog(sets)["3"]["demand_factor"] == 50


def test_untraded_set_lists_its_unknown_factors():
    valuation = value_set(retail_price=None, pieces=0)

    assert valuation["unknown_factors"] == ["growth", "demand", "supply", "theme", "pieceValue"]


def test_set_with_prices_and_counts_has_no_unknown_factor():
    valuation = value_set([build_observation(0, 100, sold_count=10, listed_count=5)])

    assert valuation["unknown_factors"] == []


@pytest.mark.parametrize("name", ["theme_factor", "growth_factor", "brick_score"])
def test_themes_rank_by_their_returns(market_valuations, name):
    medians = market_valuations.group_by("theme").agg(pl.col(name).median())

    assert medians.sort(name)["theme"].to_list() == ["Falling", "Steady", "Rising"]


@pytest.mark.parametrize("threshold", [40, 70])
def test_brick_score_is_a_percentile(market_valuations, threshold):
    share_below = (market_valuations["brick_score"] < threshold).mean()

    assert share_below == pytest.approx(threshold / 100, abs=0.01)


def test_factor_weight_is_its_rank_correlation_with_returns():
    assert fit_supply_weight(range(1000), returns=range(1000)) == 1


@pytest.mark.parametrize(
    "supply_factors",
    [
        pytest.param(range(1000, 0, -1), id="negative correlation"),
        pytest.param([50] * 1000, id="constant"),
        pytest.param([*range(10), *[None] * 990], id="short history"),
    ],
)
def test_factor_without_evidence_has_a_small_fixed_weight(supply_factors):
    assert fit_supply_weight(supply_factors, returns=range(1000)) == 0.05


@pytest.mark.parametrize(
    ("brick_score", "confidence", "volatility", "expected_tier"),
    [
        (80, 30, 30.0, "A"),
        (79, 90, None, "B"),
        (59, 90, 10.0, "C"),
        (39, 90, 10.0, "D"),
        (95, 29, 10.0, "B"),
        (95, 90, 30.1, "B"),
        (10, 10, 50.0, "D"),
    ],
)
def test_tier_grades_the_score_and_its_risk(brick_score, confidence, volatility, expected_tier):
    row = pl.select(brick_score=brick_score, confidence=confidence, volatility=volatility)

    assert row.select(compute_tier()).item() == expected_tier
