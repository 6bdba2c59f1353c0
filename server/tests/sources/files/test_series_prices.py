import pytest

from studbook.catalog.identifiers import normalize_set_number
from studbook.sources.files.series_prices import correct_series_prices
from tests.factories import build_observation

SERIES_ENTRY_NAMES = {
    "7100-0": "Series 1 - Random Box",
    **{normalize_set_number(f"7100-{variant}"): "Figure" for variant in range(1, 13)},
    "7100-13": "Series 1 - Complete - All Sets",
}


def correct_observations(*observations):
    return correct_series_prices(observations, SERIES_ENTRY_NAMES).observations


def correct_new_prices(prices, **fields):
    observations = [
        build_observation(0, price, ref_id=set_number, **fields)
        for set_number, price in prices.items()
    ]
    return {entry.ref_id: entry.new_price for entry in correct_observations(*observations)}


def test_a_pack_and_a_complete_series_take_their_catalog_numbers():
    assert correct_new_prices({"7100": 4, "7100-2": 50}) == {"7100-0": 4, "7100-13": 50}


def test_a_box_beside_a_complete_series_is_skipped():
    assert 120 not in correct_new_prices({"7100": 4, "7100-2": 50, "7100-3": 120}).values()


def test_a_renumbered_pack_has_no_used_price():
    pack, _ = correct_observations(
        build_observation(0, 4, 70, ref_id="7100"), build_observation(0, 50, ref_id="7100-2")
    )

    assert pack.used_price is None


def test_a_box_price_among_priced_figures_is_skipped():
    assert correct_new_prices({"7100": 5, "7100-3": 250, "7100-5": 6}) == {"7100": 5, "7100-5": 6}


def test_a_series_price_without_other_rows_is_skipped():
    assert correct_new_prices({"7100-2": 50}) == {}


def test_each_date_has_its_own_numbering():
    figure = build_observation(-400, 5, ref_id="7100-2")

    observations = correct_observations(
        figure, build_observation(0, 4, ref_id="7100"), build_observation(0, 50, ref_id="7100-2")
    )

    assert figure in observations


@pytest.mark.parametrize(
    "prices",
    [
        pytest.param({"7100-2": 6}, id="one figure"),
        pytest.param({"7100": 4, "7100-2": 12}, id="two figures"),
        pytest.param({"7100": 4, "7100-2": 35, "7100-5": 7}, id="costly second figure"),
        pytest.param({"7100-4": 43, "7100-5": 5}, id="costly fourth figure"),
        pytest.param({"7100-0": 40, "7100-13": 300}, id="pack and complete series"),
        pytest.param({"620": 4, "620-2": 50}, id="variants outside a series"),
    ],
)
def test_prices_with_catalog_numbers_are_unchanged(prices):
    assert correct_new_prices(prices) == prices


def test_prices_of_another_market_are_unchanged():
    prices = {"7100": 4, "7100-2": 50}

    assert correct_new_prices(prices, source="auctions") == prices
