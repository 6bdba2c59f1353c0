import datetime

import polars as pl
import pytest

from studbook.catalog.status import compute_status


@pytest.mark.parametrize(
    ("year", "launch_date", "exit_date", "expected_status"),
    [
        (2025, "2025-06-17", "2025-06-30", "upcoming"),
        (2025, "2025-06-16", None, "available"),
        (2026, "2025-06-01", None, "available"),
        (2017, "2017-01-01", "2026-03-17", "available"),
        (2017, "2017-01-01", "2026-03-16", "retiring"),
        (2024, "2024-01-01", "2025-06-16", "retiring"),
        (2024, "2024-01-01", "2025-06-15", "retired"),
        (2026, None, None, "upcoming"),
        (2023, None, None, "available"),
        (2022, None, None, "retired"),
    ],
)
def test_status_follows_the_dates_or_else_the_year(year, launch_date, exit_date, expected_status):
    sets = pl.select(
        year=year,
        launch_date=pl.lit(launch_date, pl.String).str.to_date("%F"),
        exit_date=pl.lit(exit_date, pl.String).str.to_date("%F"),
    )

    assert sets.select(compute_status(datetime.date(2025, 6, 16))).item() == expected_status
