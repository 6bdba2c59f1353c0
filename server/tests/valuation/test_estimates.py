import math

import polars as pl
import pytest

from tests.factories import build_observation
from tests.valuation.factories import (
    build_set_frame,
    build_set_row,
    get_exit_date,
    simulate_market,
    value_frames,
    value_set,
)


@pytest.mark.parametrize("year", [2025, 2026], ids=["available", "upcoming"])
def test_untraded_set_that_is_not_retired_is_worth_its_retail_price(year):
    assert value_set(year=year, retail_price=59.99)["model_new_price"] == 59.99


def test_new_estimate_follows_the_age_curve_without_traded_sets():
    valuation = value_set(retail_price=100.0, exit_date=get_exit_date(4))

    assert valuation["model_new_price"] == 125


def test_used_estimate_follows_the_age_curve_without_traded_sets():
    valuation = value_set(retail_price=10.0, year=1980)

    assert valuation["model_used_price"] == 15.5


@pytest.mark.parametrize("retail_price", [None, 0.0])
def test_piece_count_replaces_an_unknown_retail_price(retail_price):
    valuation = value_set(retail_price=retail_price, pieces=360, exit_date=get_exit_date(4))

    assert valuation["model_new_price"] == 50


def test_entry_without_pieces_retail_price_or_sales_has_no_price():
    valuation = value_set(retail_price=None, pieces=0)

    price_names = ["model_new_price", "model_used_price", "prediction24", "used_prediction24"]
    assert [valuation[name] for name in price_names] == [None] * 4


def test_high_used_price_raises_the_new_estimate():
    valuation = value_set([build_observation(used_price=31)], retail_price=10.0, year=1980)

    assert valuation["model_new_price"] == round(50 * 2**0.7, 2)


def test_new_estimate_is_at_least_the_used_market_price():
    valuation = value_set([build_observation(used_price=5000)], retail_price=10.0)

    assert valuation["model_new_price"] == 5000


def test_used_estimate_stays_below_the_new_market_price():
    valuation = value_set([build_observation(new_price=10)], retail_price=500.0)

    assert valuation["model_used_price"] == 9


def test_used_estimate_is_at_least_15_percent_of_the_new_market_price():
    valuation = value_set([build_observation(new_price=8000)], retail_price=None, pieces=3)

    assert valuation["model_used_price"] == 1200


def test_used_market_price_is_at_least_15_percent_of_the_new_estimate():
    valuation = value_set([build_observation(used_price=3)], retail_price=500.0, year=1980)

    assert valuation["model_new_price"] == 20


HIGH_DEMAND = {"retail_price": 2.99, "pieces": 8, "owner_count": 700, "wishlist_count": 5000}
GIVEAWAY_MINIFIG = {"retail_price": None, "pieces": 4, "minifig_count": 1}


@pytest.mark.parametrize("fields", [HIGH_DEMAND, GIVEAWAY_MINIFIG], ids=["chase", "giveaway"])
def test_untraded_rare_item_has_no_estimate(fields):
    valuation = value_set(**fields)

    assert (valuation["model_new_price"], valuation["model_used_price"]) == (None, None)


def test_sale_in_one_condition_gives_a_rare_item_an_estimate():
    assert value_set([build_observation(new_price=6000)], **HIGH_DEMAND)["model_used_price"] == 900


def test_widely_owned_giveaway_has_an_estimate():
    valuation = value_set(**GIVEAWAY_MINIFIG, owner_count=3000, exit_date=get_exit_date(4))

    assert valuation["model_new_price"] == 5.5


def test_high_demand_set_on_sale_is_worth_its_retail_price():
    assert value_set(**HIGH_DEMAND, year=2025)["model_new_price"] == 2.99


def test_estimate_learns_the_premium_of_the_theme():
    sets, observations = simulate_market(market_return=0.04)
    untraded_sets = build_set_frame([build_set_row("9", theme="Falling", retail_price=100.0)])

    valuations = value_frames(pl.concat([untraded_sets, sets]), observations)

    expected_price = 100 * math.exp(4 * (0.04 - 0.1))
    assert valuations["model_new_price"][0] == pytest.approx(expected_price, rel=0.2)
