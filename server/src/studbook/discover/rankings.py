"""Builds the Discover lists and selects the Set of the Day. Every function is pure."""

import datetime

import polars as pl

from studbook.catalog.schemas import LISTED_CATEGORIES, SetStatus
from studbook.discover.gains import compute_latest_gains, compute_weekly_gains
from studbook.discover.schemas import DiscoverList, DiscoverListName, PriceGain, SetOfDay

GAINER_COUNT = 100
NEW_PERIOD = datetime.timedelta(days=90)
ROTATION_LENGTH = 30

_IS_LISTED = ~pl.col("is_withdrawn") & pl.col("category").is_in(
    [category.value for category in LISTED_CATEGORIES]
)


def build_discover_lists(
    sets: pl.DataFrame, series: pl.DataFrame, observations: pl.DataFrame, today: datetime.date
) -> dict[DiscoverListName, DiscoverList]:
    listed_sets = sets.filter(_IS_LISTED)
    new_sets = listed_sets.filter(
        pl.col("status") != SetStatus.UPCOMING,
        pl.coalesce(pl.col("launch_date") >= today - NEW_PERIOD, pl.col("year") == today.year),
    )
    retiring_sets = listed_sets.filter(status=SetStatus.RETIRING)
    upcoming_sets = listed_sets.filter(status=SetStatus.UPCOMING)
    gains = _select_gains(
        compute_weekly_gains(series, observations, today), listed_sets, GAINER_COUNT
    )
    if not gains:
        gains = _select_gains(compute_latest_gains(series, observations), listed_sets, GAINER_COUNT)
    return {
        DiscoverListName.NEW: _rank_by_date(new_sets, "launch_date", today),
        DiscoverListName.RETIRING: _rank_by_date(retiring_sets, "exit_date", today),
        DiscoverListName.UPCOMING: _rank_by_date(upcoming_sets, "launch_date", today),
        DiscoverListName.GAINERS: DiscoverList(set_numbers=list(gains), gains=gains),
    }


def select_set_of_day(
    sets: pl.DataFrame, series: pl.DataFrame, observations: pl.DataFrame, today: datetime.date
) -> SetOfDay | None:
    """Returns the retired set with the highest 7-day gain.

    Without one, the best latest known gains take turns, since they do not change from day to day.
    """
    retired_sets = sets.filter(_IS_LISTED, status=SetStatus.RETIRED)
    gains = _select_gains(compute_weekly_gains(series, observations, today), retired_sets, 1)
    if not gains:
        latest_gains = compute_latest_gains(series, observations)
        gains = _select_gains(latest_gains, retired_sets, ROTATION_LENGTH)
    if not gains:
        return None
    set_number = list(gains)[today.toordinal() % len(gains)]
    return SetOfDay(date=today, set_number=set_number, gain=gains[set_number])


def _rank_by_date(sets: pl.DataFrame, date_column: str, today: datetime.date) -> DiscoverList:
    """Puts the date nearest to `today` first, then the highest retail price, then most pieces.

    A new set has a retail price weeks before the catalog has its piece count.
    """
    distance = (pl.col(date_column) - today).abs()
    ranked_sets = sets.sort(
        distance, -pl.col("retail_price"), -pl.col("pieces"), "set_number", nulls_last=True
    )
    return DiscoverList(set_numbers=ranked_sets["set_number"].to_list(), gains={})


def _select_gains(gains: pl.DataFrame, sets: pl.DataFrame, limit: int) -> dict[str, PriceGain]:
    best_gains = gains.filter(pl.col("set_number").is_in(sets["set_number"].implode())).head(limit)
    return {row["set_number"]: PriceGain.model_validate(row) for row in best_gains.to_dicts()}
