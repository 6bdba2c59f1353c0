"""Retirement age, and the fixed curves that apply where there is too little history to fit."""

import datetime
from collections.abc import Mapping

import numpy as np
import polars as pl

from studbook.valuation.history import compute_years_between

# Each curve maps a retirement age in years to a value, and is linear between its points.
Curve = Mapping[float, float]

# One-year log return of the new price, relative to the market's median.
RELATIVE_RETURN_CURVE: Curve = {
    -1.5: -0.1,
    -0.5: 0.03,
    0.5: 0.07,
    1.5: 0.05,
    3: 0.02,
    6: 0,
    25: -0.04,
}
# Distances in log price from a one-year forecast to the 10th and 90th percentile of real prices.
LOW_WIDTH_CURVE: Curve = {6: 0.25, 25: 0.35}
HIGH_WIDTH_CURVE: Curve = {0: 0.23, 6: 0.25, 12: 0.36, 25: 0.48}
NEW_TO_RETAIL_CURVE: Curve = {0: 0.9, 3: 1.1, 5: 1.4, 9: 1.8, 15: 3, 26: 5}
USED_TO_NEW_CURVE: Curve = {0: 0.75, 5: 0.62, 15: 0.43, 26: 0.31}

MIN_YEARS_TO_UNKNOWN_EXIT = 0.5
MAX_YEARS_ON_SALE = 6


def compute_retirement_age(as_of: datetime.date) -> pl.Expr:
    """Returns the years from the exit date to `as_of`, negative while a set is on sale.

    Without an `exit_date`, a set exits at the end of the year after its release. A recent
    `launch_date` without an `exit_date` shows that the exit is still ahead.
    """
    known_age = compute_years_between(pl.col("exit_date"), pl.lit(as_of))
    assumed_age = compute_years_between(pl.date(pl.col("year") + 1, 12, 31), pl.lit(as_of))
    is_on_sale = compute_years_between(pl.col("launch_date"), pl.lit(as_of)) < MAX_YEARS_ON_SALE
    on_sale_age = pl.when(is_on_sale).then(assumed_age.clip(upper_bound=-MIN_YEARS_TO_UNKNOWN_EXIT))
    return pl.coalesce(known_age, on_sale_age, assumed_age)


def interpolate_curve(curve: Curve, retirement_ages: pl.Series) -> pl.Series:
    return pl.Series(np.interp(retirement_ages.to_numpy(), list(curve), list(curve.values())))
