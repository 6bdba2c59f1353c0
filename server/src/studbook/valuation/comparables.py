"""Finds the retired sets with a market price that are most like each set."""

import polars as pl
from sklearn.neighbors import KDTree

from studbook.catalog.schemas import SetStatus
from studbook.valuation.estimates import estimate_piece_count, estimate_retail_price
from studbook.valuation.history import join_by_set

COMPARABLE_COUNT = 3
# Comparables come from the first of these groups that holds enough candidates.
GROUP_KEYS = (("category", "theme", "subtheme"), ("category", "theme"), ("category",))
# This many years apart are as distant as twice the pieces or twice the retail price.
YEARS_PER_DOUBLING = 4
COORDINATES = (
    (estimate_piece_count() + 1).log(2),
    estimate_retail_price().log(2),
    pl.col("year") / YEARS_PER_DOUBLING,
)


def add_comparables(snapshot: pl.DataFrame) -> pl.DataFrame:
    """Adds `comparables`: up to COMPARABLE_COUNT set numbers, the nearest first."""
    is_candidate = (pl.col("status") == SetStatus.RETIRED.value) & pl.col("new_price").is_not_null()
    rows = snapshot.select(
        "set_number", *GROUP_KEYS[0], point=pl.concat_arr(COORDINATES), is_candidate=is_candidate
    )
    candidates = rows.filter("is_candidate")
    if candidates.is_empty():
        return snapshot.with_columns(comparables=pl.lit([], pl.List(pl.String)))

    matches = []
    for keys in GROUP_KEYS:
        large_groups = rows.filter(pl.col("is_candidate").sum().over(keys) > COMPARABLE_COUNT)
        matches += [_find_nearest_candidates(group) for group in large_groups.partition_by(keys)]
    matches.append(_find_nearest_candidates(rows))
    return join_by_set(snapshot, pl.concat(matches).unique("set_number", keep="first"))


def _find_nearest_candidates(group: pl.DataFrame) -> pl.DataFrame:
    candidates = group.filter("is_candidate")
    # One more than needed, since a candidate finds itself.
    neighbor_count = min(COMPARABLE_COUNT + 1, candidates.height)
    indices = KDTree(candidates["point"].to_numpy()).query(
        group["point"].to_numpy(), k=neighbor_count, return_distance=False
    )
    neighbors = candidates["set_number"].gather(indices.ravel()).reshape(indices.shape)
    neighbor = pl.col("neighbor")
    return (
        group.select("set_number", neighbor=neighbors)
        .explode("neighbor")
        .group_by("set_number")
        .agg(comparables=neighbor.filter(neighbor != pl.col("set_number")).head(COMPARABLE_COUNT))
    )
