"""What was known on a given date. Dated frames must be sorted by date within each set."""

import datetime

import polars as pl

DAYS_PER_YEAR = 365.25
PRICE_COLUMNS = ("new_price", "used_price")
# Prices dated in the same calendar period share one market level.
PERIOD = "6mo"


def compute_years_between(start: pl.Expr, end: pl.Expr) -> pl.Expr:
    return (end - start).dt.total_days() / DAYS_PER_YEAR


def join_by_set(sets: pl.DataFrame, other: pl.DataFrame) -> pl.DataFrame:
    return sets.join(other, on="set_number", how="left", maintain_order="left")


def select_prices(prices: pl.DataFrame, price_column: str) -> pl.DataFrame:
    """Returns `set_number`, `date` and `price` of the rows that have a `price_column`."""
    return prices.select("set_number", "date", price=price_column).filter(pl.col("price") > 0)


def get_latest_prices(
    price_series: pl.DataFrame, price_column: str, as_of: datetime.date
) -> pl.DataFrame:
    """Returns each set's last `price` up to `as_of`, with its `date`."""
    known_prices = select_prices(price_series, price_column).filter(pl.col("date") <= as_of)
    return known_prices.group_by("set_number").last()


def get_period_end_dates(prices: pl.DataFrame) -> list[datetime.date]:
    """Returns the last date of each PERIOD that has prices, oldest first."""
    periods = prices.group_by(period=pl.col("date").dt.truncate(PERIOD))
    return sorted(periods.agg(pl.col("date").max())["date"])


def join_market_prices(
    sets: pl.DataFrame, price_series: pl.DataFrame, as_of: datetime.date
) -> pl.DataFrame:
    """Adds `new_price`, `used_price` and a `_date` column for each; null if never traded."""
    for price_column in PRICE_COLUMNS:
        latest_prices = get_latest_prices(price_series, price_column, as_of)
        sets = join_by_set(
            sets, latest_prices.rename({"price": price_column, "date": f"{price_column}_date"})
        )
    return sets


def join_trade_counts(
    sets: pl.DataFrame, observations: pl.DataFrame, as_of: datetime.date
) -> pl.DataFrame:
    """Adds the highest `sold_count` and `listed_count` among each source's latest ones."""
    counts = pl.col("sold_count", "listed_count")
    latest_counts = (
        observations.filter(pl.col("date") <= as_of, pl.any_horizontal(counts.is_not_null()))
        .group_by("set_number", "source")
        .agg(counts.last())
    )
    return join_by_set(sets, latest_counts.group_by("set_number").agg(counts.max()))


def mask_later_details(sets: pl.DataFrame, as_of: datetime.date) -> pl.DataFrame:
    """Nulls the dates after `as_of`, and the collector counts, which carry no date."""
    dates = pl.col("launch_date", "exit_date")
    return sets.with_columns(
        pl.when(dates <= as_of).then(dates),
        owner_count=pl.lit(None, pl.Int64),
        wishlist_count=pl.lit(None, pl.Int64),
    )
