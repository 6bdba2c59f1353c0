import datetime
import math

import polars as pl
import pytest

from studbook.valuation.backtest import (
    evaluate_estimates,
    evaluate_fallback_forecasts,
    evaluate_forecasts,
    find_windows,
    summarize_window,
)
from tests.factories import TODAY, build_observation_frame, get_date
from tests.valuation.factories import (
    build_history,
    build_set_frame,
    build_set_row,
    simulate_market,
)

FOUR_YEARS = datetime.timedelta(days=1461)


@pytest.mark.parametrize(
    ("metric", "expected_value"),
    [
        ("no_change_error", math.log(2 * 2 * 4) / 3),
        ("fixed_growth_error", math.log(2 * 2 * 4 / 1.05**4) / 3),
        ("model_error", math.log(2) / 3),
        ("band_coverage", 2 / 3),
        ("forecast_correlation", 1),
        ("score_correlation", -0.5),
        ("score_band_returns", [2**0.25 - 1, 4**0.25 - 1, 0.5**0.25 - 1]),
    ],
)
def test_window_metric(metric, expected_value):
    rows = pl.DataFrame(
        {
            "start_price": [100, 100, 100],
            "end_price": [50, 200, 400],
            "mid": [100, 200, 400],
            "low": [80, 160, 320],
            "high": [125, 250, 500],
            "brick_score": [90, 10, 50],
        }
    )

    result = summarize_window(rows, TODAY, TODAY + FOUR_YEARS)

    assert getattr(result, metric) == pytest.approx(expected_value)


def test_windows_pair_period_ends_from_nine_to_thirty_months_apart():
    history = build_history({-1000: 10, -420: 10, -400: 10, -200: 10, 0: 10})

    windows = find_windows(build_observation_frame(*history))

    assert windows == {get_date(-1000): [get_date(-400), get_date(-200)], get_date(-400): [TODAY]}


def test_window_omits_cheap_sets_and_unchanged_prices():
    histories = [{0: 20, 365: 30}] * 20 + [{0: 19.99, 365: 30}, {0: 50, 365: 50}]
    sets = build_set_frame([build_set_row(str(index)) for index in range(len(histories))])
    observations = pl.concat(
        build_observation_frame(*build_history(history, ref_id=str(index)))
        for index, history in enumerate(histories)
    )

    [result] = evaluate_forecasts(sets, observations, TODAY, [get_date(365)])

    assert result.set_count == 20


def test_window_ignores_exit_dates_after_its_start():
    sets, observations = simulate_market(set_count=30, day_offsets=(0, 365))
    retiring_sets = sets.with_columns(exit_date=get_date(30))

    [result] = evaluate_forecasts(retiring_sets, observations, TODAY, [get_date(365)])

    [expected] = evaluate_forecasts(sets, observations, TODAY, [get_date(365)])
    assert result.model_error == pytest.approx(expected.model_error)


def test_fitted_band_covers_about_80_percent_of_later_prices():
    sets, observations = simulate_market(day_offsets=(-1095, -730, -365, 0, 365))

    [result] = evaluate_forecasts(sets, observations, TODAY, [get_date(365)])

    assert result.band_coverage == pytest.approx(0.8, abs=0.06)


def test_fallback_forecast_learns_nothing_from_history():
    sets, observations = simulate_market(day_offsets=(-1095, -730, -365, 0, 365))

    [result] = evaluate_fallback_forecasts(sets, observations, TODAY, [get_date(365)])

    # All sets have one age, so the curve gives each of them about 4% a year.
    assert result.model_error == pytest.approx(result.fixed_growth_error, abs=0.002)


def test_estimate_error_is_measured_on_held_out_sets():
    new_result, _ = evaluate_estimates(*simulate_market(), TODAY)

    # No attribute explains four steps of the 10% random walk, whose mean absolute value is 0.16.
    assert 0.15 < new_result.mean_model_error < 0.2
