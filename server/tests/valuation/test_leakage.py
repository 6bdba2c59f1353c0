"""Nothing that became known after a forecast's start date may change that forecast."""

import polars as pl
import pytest
from polars.testing import assert_frame_equal

from studbook.valuation.history import mask_later_details
from studbook.valuation.service import forecast_prices
from tests.factories import TODAY, build_observation_frame, get_date
from tests.valuation.factories import (
    build_history,
    build_set_frame,
    build_set_row,
    simulate_market,
)


def forecast_from_today(sets, observations):
    return forecast_prices(mask_later_details(sets, TODAY), observations, TODAY, [get_date(730)])


@pytest.fixture(scope="module")
def expected_forecasts():
    return forecast_from_today(*simulate_market())


def test_later_prices_and_trade_counts_change_no_forecast(expected_forecasts):
    sets, observations = simulate_market()
    later_observations = observations.filter(date=TODAY).with_columns(
        pl.col("new_price", "used_price").reverse(),
        date=get_date(1),
        sold_count=pl.int_range(pl.len()),
        listed_count=pl.int_range(pl.len()).reverse(),
    )

    forecasts = forecast_from_today(sets, pl.concat([observations, later_observations]))

    assert_frame_equal(forecasts, expected_forecasts, check_exact=True)


def test_later_exit_dates_change_no_forecast(expected_forecasts):
    sets, observations = simulate_market()
    exit_date = pl.lit(get_date(1)) + pl.duration(days=pl.int_range(pl.len()))

    forecasts = forecast_from_today(sets.with_columns(exit_date=exit_date), observations)

    assert_frame_equal(forecasts, expected_forecasts, check_exact=True)


def test_collector_counts_change_no_forecast(expected_forecasts):
    sets, observations = simulate_market()
    counted_sets = sets.with_columns(owner_count=100, wishlist_count=pl.int_range(pl.len()))

    forecasts = forecast_from_today(counted_sets, observations)

    assert_frame_equal(forecasts, expected_forecasts, check_exact=True)


def test_later_sets_change_no_forecast(expected_forecasts):
    sets, observations = simulate_market()
    later_sets = build_set_frame([build_set_row("1", theme="Rising", year=2026)])
    later_observations = build_observation_frame(*build_history({300: 90, 600: 200}, ref_id="1"))

    forecasts = forecast_from_today(
        pl.concat([sets, later_sets]), pl.concat([observations, later_observations])
    )

    assert_frame_equal(forecasts, expected_forecasts, check_exact=True)


def test_later_sale_does_not_confirm_an_outlier():
    observations = build_observation_frame(*build_history({-9: 100, -1: 500, 5: 510}))

    forecasts = forecast_from_today(build_set_frame([build_set_row()]), observations)

    assert forecasts["base_price"].item() == 100


def test_tested_forecast_is_the_published_prediction(expected_forecasts, market_valuations):
    predictions = market_valuations["prediction24"].to_list()

    # The two horizons differ by half a day.
    assert expected_forecasts["mid"].to_list() == pytest.approx(predictions, rel=0.001)
