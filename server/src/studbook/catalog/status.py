import datetime

import polars as pl

from studbook.catalog.schemas import SetStatus

RETIRING_PERIOD = "9mo"
ASSUMED_RETIREMENT_AGE_YEARS = 3


def compute_status(today: datetime.date) -> pl.Expr:
    """Returns the SetStatus of the columns `year`, `launch_date` and `exit_date`."""
    year, launch_date, exit_date = pl.col("year"), pl.col("launch_date"), pl.col("exit_date")
    is_upcoming = pl.coalesce(launch_date > today, year > today.year)
    is_retired = pl.coalesce(exit_date < today, year <= today.year - ASSUMED_RETIREMENT_AGE_YEARS)
    return (
        pl.when(is_upcoming)
        .then(pl.lit(SetStatus.UPCOMING.value))
        .when(is_retired)
        .then(pl.lit(SetStatus.RETIRED.value))
        .when(exit_date <= pl.lit(today).dt.offset_by(RETIRING_PERIOD))
        .then(pl.lit(SetStatus.RETIRING.value))
        .otherwise(pl.lit(SetStatus.AVAILABLE.value))
    )
