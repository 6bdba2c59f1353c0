"""Builders of the model's input frames: single sets, and a market with known effects."""

import numpy as np
import polars as pl

from studbook.catalog.status import compute_status
from studbook.valuation.schemas import OBSERVATIONS_SCHEMA, SETS_SCHEMA
from studbook.valuation.service import value_sets
from tests.factories import TODAY, build_observation, build_observation_frame, get_date
from tests.prices.factories import build_series

# Annual log returns relative to the market.
THEME_RETURNS = {"Falling": -0.1, "Steady": 0.0, "Rising": 0.1}


def build_set_row(set_number="1000", **fields):
    defaults = {
        "theme": "City",
        "category": "set",
        "year": 2018,
        "pieces": 1000,
        "minifig_count": 0,
        "retail_price": 100.0,
    }
    return {"set_number": set_number} | defaults | fields


def build_set_frame(rows):
    return pl.DataFrame(rows, schema=SETS_SCHEMA).with_columns(status=compute_status(TODAY))


def build_history(prices_by_day_offset, **fields):
    return [
        build_observation(day_offset, price, **fields)
        for day_offset, price in prices_by_day_offset.items()
    ]


def get_exit_date(retirement_age):
    return get_date(round(-retirement_age * 365.25))


def value_frames(sets, observations):
    return value_sets(sets, build_series(observations), observations, TODAY)


def value_catalog(set_rows, observations=()):
    """Returns each set's valuation by set number."""
    valuations = value_frames(build_set_frame(set_rows), build_observation_frame(*observations))
    return valuations.rows_by_key("set_number", named=True, unique=True)


def value_set(observations=(), **fields):
    return value_catalog([build_set_row(**fields)], observations)["1000"]


def simulate_market(market_return=0.04, set_count=450, day_offsets=(-1095, -730, -365, 0)):
    """Returns sets and observations. Log prices follow their theme, plus a 10% random walk."""
    random = np.random.default_rng(0)
    themes = list(THEME_RETURNS)
    sets = build_set_frame(
        [
            build_set_row(
                str(1000 + index), theme=themes[index % 3], pieces=pieces, retail_price=pieces / 10
            )
            for index, pieces in enumerate(random.integers(500, 3000, set_count).tolist())
        ]
    )
    annual_returns = sets["theme"].replace_strict(THEME_RETURNS) + market_return
    prices, snapshots = sets["retail_price"], []
    for day_offset in day_offsets:
        prices = prices * (annual_returns + random.normal(0, 0.1, set_count)).exp()
        snapshot = sets.select(
            "set_number",
            source=pl.lit("marketA"),
            date=get_date(day_offset),
            new_price=prices.round(2),
            used_price=(prices / 2).round(2),
            sold_count=None,
            listed_count=None,
            weekly_sale_count=None,
        )
        snapshots.append(snapshot.cast(OBSERVATIONS_SCHEMA))
    return sets, pl.concat(snapshots)
