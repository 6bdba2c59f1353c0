import pytest

from tests.valuation.factories import build_history, get_exit_date, value_set

PLAUSIBLE_JUMP = build_history({-400: 100, 0: 500})


def test_jump_from_an_old_thinly_traded_price_starts_the_prediction():
    assert value_set(PLAUSIBLE_JUMP, exit_date=get_exit_date(6))["prediction24"] == 540.8


def test_growth_after_a_plausible_jump_is_the_drift():
    assert value_set(PLAUSIBLE_JUMP, exit_date=get_exit_date(6))["growth"] == 0.04


def test_plausible_jump_has_the_confidence_of_an_estimate():
    assert value_set(PLAUSIBLE_JUMP)["confidence"] == 10


def test_next_sale_restores_the_confidence_after_a_jump():
    assert value_set(build_history({-400: 100, -390: 101, -10: 500, 0: 510}))["confidence"] >= 30


@pytest.mark.parametrize(
    "observations",
    [
        pytest.param(build_history({-7: 100, 0: 500}), id="recent price"),
        pytest.param(build_history({-400: 100, 0: 500}, sold_count=5), id="well-traded price"),
        pytest.param(build_history({-400: 100, -393: 500, 0: 500}), id="repeated outlier"),
    ],
)
def test_other_outliers_do_not_move_the_prediction(observations):
    assert value_set(observations, exit_date=get_exit_date(6))["prediction24"] == 108.16
