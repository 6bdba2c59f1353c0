from studbook.prices.history import build_price_histories
from tests.factories import TODAY, build_observation, build_observation_frame, get_date
from tests.prices.factories import build_series


def build_history(*observations):
    series = build_series(build_observation_frame(*observations))
    return build_price_histories(series, TODAY).row(0, named=True)


def build_daily_history(first_day_offset, last_day_offset):
    day_offsets = range(first_day_offset, last_day_offset + 1)
    return build_history(*(build_observation(day_offset, 100) for day_offset in day_offsets))


def test_sparse_prices_keep_their_own_dates_and_gaps():
    history = build_history(build_observation(-400, 80), build_observation(-10, 95, 60))

    assert history == {
        "set_number": "1000",
        "start_date": get_date(-400),
        "day_steps": [0, 390],
        "new_prices": [80, 95],
        "used_prices": [None, 60],
    }


def test_recent_prices_are_weekly():
    # From Monday 26 May to three Sundays, then to Monday 16 June.
    assert build_daily_history(-21, 0)["day_steps"] == [0, 6, 7, 7, 1]


def test_prices_older_than_three_months_are_monthly():
    # From 1 December to the ends of December, January and February.
    assert build_daily_history(-197, -108)["day_steps"] == [0, 30, 31, 28]


def test_prices_older_than_a_year_are_half_yearly():
    # From 1 January 2023 to the ends of June and December.
    assert build_daily_history(-897, -533)["day_steps"] == [0, 180, 184]
