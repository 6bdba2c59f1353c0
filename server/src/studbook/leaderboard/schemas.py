import uuid

from pydantic import ConfigDict, Field

from studbook.schemas import ApiModel

BAND_COUNT = 8
MAX_SET_COUNT = 100_000


class LeaderboardEntry(ApiModel):
    model_config = ConfigDict(extra="forbid")

    anon_id: uuid.UUID
    set_count: int = Field(strict=True, ge=0, le=MAX_SET_COUNT, description="Unsold copies.")
    value_band: int = Field(
        strict=True,
        ge=0,
        le=BAND_COUNT - 1,
        description="Split at USD 100, 500, 1,000, 5,000, 10,000, 25,000 and 100,000.",
    )


class LeaderboardRank(ApiModel):
    rank: int = Field(description="By value band, then set count. Equal entries share a rank.")
    of: int = Field(description="The number of entries.")
    tied_count: int = Field(description="The number of other entries that share `rank`.")


class LeaderboardBands(ApiModel):
    band_counts: list[int] = Field(
        min_length=BAND_COUNT,
        max_length=BAND_COUNT,
        description="The number of entries, indexed by value band.",
    )
