import datetime

import polars as pl

from studbook.valuation.schemas import VALUATIONS_SCHEMA


def value_sets(
    sets: pl.DataFrame,
    price_series: pl.DataFrame,
    observations: pl.DataFrame,
    as_of: datetime.date,
) -> pl.DataFrame:
    """Returns one `VALUATIONS_SCHEMA` row per row of `sets`, in the same order."""
    latest_prices = (
        price_series.filter(pl.col("date") <= as_of)
        .sort("date")
        .group_by("set_number")
        .agg(pl.col("new_price", "used_price").drop_nulls().last())
    )
    observation_counts = observations.group_by("set_number").len("observation_count")
    exit_date = pl.coalesce("exit_date", pl.date(pl.col("year") + 1, 12, 31))
    retirement_age = (pl.lit(as_of) - exit_date).dt.total_days() / 365.25
    growth = pl.when(retirement_age < -1).then(0).when(retirement_age < 3).then(0.1).otherwise(0.04)
    new_price = pl.coalesce("new_price", "retail_price")
    used_price = pl.coalesce("used_price", new_price * 0.6)
    score = (30 + 450 * growth).round()
    return (
        sets.join(latest_prices, on="set_number", how="left", maintain_order="left")
        .join(observation_counts, on="set_number", how="left", maintain_order="left")
        .with_columns(
            model_new_price=new_price.round(2),
            model_used_price=used_price.round(2),
            brick_score=score,
            retirement_factor=score,
            growth_factor=50,
            demand_factor=50,
            supply_factor=50,
            theme_factor=50,
            piece_value_factor=50,
            confidence=(15 + 10 * pl.col("observation_count").fill_null(0)).clip(0, 90),
            trend90=None,
            volatility=None,
            tier=pl.when(score >= 70).then(pl.lit("A")).otherwise(pl.lit("C")),
            growth=growth,
            used_growth=0,
            low_ratio12=0.8,
            high_ratio12=1.25,
            low_ratio24=0.75,
            high_ratio24=1.33,
            prediction24=(new_price * (1 + growth) ** 2).round(2),
            used_prediction24=used_price.round(2),
            comparables=pl.lit([], pl.List(pl.String)),
        )
        .select(VALUATIONS_SCHEMA.names())
        .cast(VALUATIONS_SCHEMA)
    )
