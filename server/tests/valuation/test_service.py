from polars.testing import assert_frame_equal

from studbook.valuation.schemas import VALUATIONS_SCHEMA
from tests.factories import build_observation_frame
from tests.valuation.factories import (
    build_set_frame,
    build_set_row,
    simulate_market,
    value_catalog,
    value_frames,
)


def test_empty_catalog_gives_an_empty_frame_with_the_declared_columns():
    valuations = value_frames(build_set_frame([]), build_observation_frame())

    assert_frame_equal(valuations, VALUATIONS_SCHEMA.to_frame())


def test_valuations_keep_the_order_of_the_sets():
    valuations = value_catalog([build_set_row("30"), build_set_row("10"), build_set_row("20")])

    assert list(valuations) == ["30", "10", "20"]


def test_valuations_do_not_depend_on_the_order_of_the_inputs(market_valuations):
    sets, observations = simulate_market()

    valuations = value_frames(sets.reverse(), observations.reverse())

    expected = market_valuations.select(VALUATIONS_SCHEMA.names())
    assert_frame_equal(valuations.reverse(), expected, check_exact=True)
