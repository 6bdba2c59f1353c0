"""Reads the sample's CSV files.

A `reference_price` is the simulated USD price of a new copy on `REFERENCE_DATE`. An item without
one is never traded.
"""

import csv
import datetime
from decimal import Decimal
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationInfo, field_validator

REFERENCE_DATE = datetime.date(2027, 1, 1)

RowT = TypeVar("RowT", bound=BaseModel)


class SampleSet(BaseModel):
    set_number: str
    name: str
    theme: str
    series: str | None = None
    pieces: int
    launch_date: datetime.date
    exit_date: datetime.date | None = None
    retail_usd: Decimal | None = None
    retail_gbp: Decimal | None = None
    retail_eur: Decimal | None = None
    retail_cad: Decimal | None = None
    reference_price: float | None = None
    is_thinly_traded: bool = False

    @field_validator("launch_date", "exit_date", mode="before")
    @classmethod
    def resolve_relative_date(cls, value: str, info: ValidationInfo) -> object:
        """`+30` and `-30` count days from today, so a set has the same status on any date."""
        if value.startswith(("+", "-")) and info.context:
            return info.context["today"] + datetime.timedelta(days=int(value))
        return value


class SampleMinifig(BaseModel):
    """A figure in one set. A figure that several sets contain has a row for each."""

    set_number: str
    quantity: int
    fig_id: str
    bricklink_id: str | None = None
    name: str
    reference_price: float | None = None


class SampleCodes(BaseModel):
    set_number: str
    ean: str | None = None
    upc: str | None = None
    bag_code: str | None = None


class Sample(BaseModel):
    sets: list[SampleSet]
    minifigs: list[SampleMinifig]
    codes: list[SampleCodes]


def read_sample(today: datetime.date) -> Sample:
    return Sample(
        sets=_read_rows("sets.csv", SampleSet, today),
        minifigs=_read_rows("minifigs.csv", SampleMinifig, today),
        codes=_read_rows("codes.csv", SampleCodes, today),
    )


def _read_rows(file_name: str, model: type[RowT], today: datetime.date) -> list[RowT]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as file:
        rows = [{name: cell for name, cell in row.items() if cell} for row in csv.DictReader(file)]
    return [model.model_validate(row, context={"today": today}) for row in rows]
