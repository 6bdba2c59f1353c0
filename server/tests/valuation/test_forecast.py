import math

import pytest

from studbook.valuation.service import forecast_prices
from tests.factories import TODAY, build_observation, build_observation_frame, get_date
from tests.valuation.factories import (
    build_set_frame,
    build_set_row,
    get_exit_date,
    simulate_market,
    value_frames,
    value_set,
)


@pytest.mark.parametrize(
    ("retirement_age", "expected_growth"),
    [(-2, -0.059), (0.5, 0.115), (6, 0.04), (30, -0.001)],
)
def test_growth_follows_the_age_curve_without_history(retirement_age, expected_growth):
    assert value_set(exit_date=get_exit_date(retirement_age))["growth"] == expected_growth


def test_launched_set_without_an_exit_date_is_half_a_year_from_retirement():
    assert value_set(year=2021, launch_date=get_date(-1500))["growth"] == 0.072


def test_old_set_without_an_exit_date_is_retired():
    assert value_set(year=1990, launch_date=get_date(-12_800))["growth"] == -0.001


def test_prediction_compounds_the_drift_on_the_market_price():
    valuation = value_set([build_observation(new_price=200)], exit_date=get_exit_date(6))

    assert valuation["prediction24"] == 216.32


def test_used_prediction_has_no_drift():
    assert value_set([build_observation(used_price=80)])["used_prediction24"] == 80


def test_forecast_compounds_the_drift_over_any_horizon():
    sets = build_set_frame([build_set_row(exit_date=get_exit_date(6))])
    observations = build_observation_frame(build_observation(new_price=100))

    forecasts = forecast_prices(sets, observations, TODAY, [get_date(30), get_date(2922)])

    assert forecasts["mid"].to_list() == [100.32, 136.86]


def test_band_without_history_combines_the_fixed_widths():
    valuation = value_set([build_observation(new_price=200)], exit_date=get_exit_date(6))

    assert (valuation["low_ratio12"], valuation["high_ratio12"]) == (0.77, 1.29)


def test_band_without_history_is_wider_for_a_long_retired_set():
    valuation = value_set([build_observation(new_price=200)], exit_date=get_exit_date(25))

    assert (valuation["low_ratio12"], valuation["high_ratio12"]) == (0.7, 1.62)


def test_first_month_has_over_half_the_band_of_a_year():
    valuation = value_set([build_observation(new_price=200)], exit_date=get_exit_date(6))

    assert (valuation["low_ratios"][0], valuation["high_ratios"][0]) == (0.87, 1.14)


def test_band_widens_with_the_horizon(market_valuations):
    assert (market_valuations["low_ratio24"] < market_valuations["low_ratio12"]).all()
    assert (market_valuations["high_ratio24"] > market_valuations["high_ratio12"]).all()


def test_year_old_price_has_the_band_of_one_more_year():
    old_valuation = value_set([build_observation(-365, 200)])
    live_valuation = value_set([build_observation(0, 200)])

    assert old_valuation["low_ratio12"] == live_valuation["low_ratio24"]


def test_band_of_an_estimated_price_includes_the_error_of_the_estimate():
    expected_ratio = math.exp(math.hypot(0.25, 0.05, 0.6))

    assert value_set(exit_date=get_exit_date(6))["high_ratio12"] == round(expected_ratio, 2)


@pytest.mark.parametrize(
    ("theme", "expected_growth"), [("Falling", -0.06), ("Steady", 0.04), ("Rising", 0.15)]
)
def test_growth_learns_the_return_of_each_theme(market_valuations, theme, expected_growth):
    growth = market_valuations.filter(theme=theme)["growth"].median()

    assert growth == pytest.approx(expected_growth, abs=0.025)


def test_used_growth_learns_the_return_of_the_theme(market_valuations):
    used_growth = market_valuations.filter(theme="Rising")["used_growth"].median()

    assert used_growth == pytest.approx(0.105, abs=0.025)


def test_market_boom_is_not_extrapolated():
    valuations = value_frames(*simulate_market(market_return=0.3))

    assert valuations["growth"].median() == pytest.approx(0.04, abs=0.001)
