import datetime
from enum import StrEnum

from pydantic import Field

from studbook.schemas import ApiModel


class DiscoverListName(StrEnum):
    NEW = "new"
    RETIRING = "retiring"
    UPCOMING = "upcoming"
    GAINERS = "gainers"


class PriceGain(ApiModel):
    """The change of a new price: over 7 days, or the latest known period if history is sparse."""

    percent: float
    start_date: datetime.date
    end_date: datetime.date


class DiscoverList(ApiModel):
    set_numbers: list[str]
    gains: dict[str, PriceGain] = Field(description="By set number; filled for `gainers` only.")


class SetOfDay(ApiModel):
    date: datetime.date
    set_number: str
    gain: PriceGain
