import datetime
from enum import StrEnum

from pydantic import Field

from studbook.schemas import ApiModel, JsonDecimal


class Currency(StrEnum):
    GBP = "GBP"
    USD = "USD"
    EUR = "EUR"
    CAD = "CAD"
    AUD = "AUD"
    ILS = "ILS"


class ItemKind(StrEnum):
    SET = "set"
    MINIFIG = "minifig"


class SetStatus(StrEnum):
    UPCOMING = "upcoming"
    AVAILABLE = "available"
    RETIRING = "retiring"
    RETIRED = "retired"


class SetCategory(StrEnum):
    """`collectible` covers every entry of a blind-packed series: pack, figure or full series."""

    SET = "set"
    COLLECTIBLE = "collectible"
    BUNDLE = "bundle"
    BOOK = "book"
    GEAR = "gear"
    PLACEHOLDER = "placeholder"


class CollectibleKind(StrEnum):
    """`single` is the content of one blind pack, and `randomPack` an unopened one."""

    SINGLE = "single"
    RANDOM_PACK = "randomPack"
    COMPLETE_SERIES = "completeSeries"
    MULTIPACK = "multipack"


# The categories that appear in Discover, the Set of the Day and new-set notices.
LISTED_CATEGORIES = (SetCategory.SET, SetCategory.COLLECTIBLE, SetCategory.BUNDLE)


class CatalogSet(ApiModel):
    set_number: str = Field(description="`75192` for variant 1, `620-3` for any other.")
    name: str
    theme: str
    subtheme: str | None
    category: SetCategory
    year: int
    pieces: int
    status: SetStatus
    launch_date: datetime.date | None
    exit_date: datetime.date | None
    retail_prices: dict[Currency, JsonDecimal]
    image_url: str | None
    barcodes: list[str] = Field(description="Each padded with leading zeros to 13 digits.")
    minifig_ids: list[str] = Field(description="Includes the figures of a bundle's inner sets.")
    minifig_quantities: list[int] = Field(description="Parallel to `minifigIds`.")
    series_number: str | None = Field(
        description="The base number of the set's blind-packed series, such as `71045`."
    )
    series_name: str | None
    collectible_kind: CollectibleKind | None = Field(description="Null outside a series.")
    is_collectible_figure: bool = Field(
        description="A `single` that holds minifigures, even if `minifigIds` lists none yet."
    )
    bricklink_number: str | None = Field(
        description="Such as `col25-1`; null if unknown or the same as `setNumber`. It is unique."
    )
    is_withdrawn: bool
    updated_at: datetime.datetime


class Minifig(ApiModel):
    fig_id: str
    bricklink_id: str | None
    name: str
    series: str | None = Field(description="The `seriesName` of a collectible figure.")
    image_url: str | None
    exclusive: bool = Field(
        description="In `minifigIds` of exactly one set, apart from withdrawn sets, bundles, "
        "placeholders, complete series and multipacks."
    )
    is_withdrawn: bool


class BagCode(ApiModel):
    code: str = Field(description="The first seven digits of a blind box's Data Matrix.")
    series: str
    name: str
    set_number: str | None = Field(description="Null if the catalog lacks the collectible.")
    fig_id: str | None = Field(description="Null for a vehicle or a figure outside the catalog.")
    is_withdrawn: bool
