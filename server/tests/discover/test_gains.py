import pytest

from studbook.discover.gains import compute_latest_gains, compute_weekly_gains
from tests.factories import TODAY, build_observation_frame
from tests.prices.factories import build_series
from tests.valuation.factories import build_history


@pytest.fixture(params=["weekly", "latest"])
def list_gains(request):
    def list_percents(history):
        observations = build_observation_frame(*history)
        series = build_series(observations)
        if request.param == "weekly":
            return compute_weekly_gains(series, observations, TODAY)["percent"].to_list()
        return compute_latest_gains(series, observations)["percent"].to_list()

    return list_percents


def build_week(start_price=20, end_price=21, sold_count=30, weekly_sale_count=3):
    return build_history(
        {-7: start_price, 0: end_price}, sold_count=sold_count, weekly_sale_count=weekly_sale_count
    )


def test_a_set_at_every_minimum_is_a_gainer(list_gains):
    assert list_gains(build_week()) == [5]


@pytest.mark.parametrize(
    "fields", [{"start_price": 19.99}, {"sold_count": 29}, {"weekly_sale_count": 2}], ids=str
)
def test_a_set_under_a_minimum_is_no_gainer(list_gains, fields):
    assert list_gains(build_week(**fields)) == []


@pytest.mark.parametrize(("sold_count", "expected_gains"), [(30, []), (100, [20])])
def test_a_large_gain_must_exceed_the_sampling_error(list_gains, sold_count, expected_gains):
    assert list_gains(build_week(end_price=24, sold_count=sold_count)) == expected_gains


def test_a_switch_of_source_is_no_gain(list_gains):
    history = [
        *build_history({-31: 100}, sold_count=400),
        *build_history({-20: 140, 0: 140}, source="marketB", sold_count=400),
    ]

    assert list_gains(history) == []


def test_the_sales_of_another_source_do_not_qualify_a_set(list_gains):
    history = [
        *build_history({-60: 100}, sold_count=400, weekly_sale_count=15),
        *build_history({-7: 100, 0: 105}, source="marketB"),
    ]

    assert list_gains(history) == []
