"""What a catalog source delivers. Set numbers are in the form of `normalize_set_number`."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from enum import StrEnum

from studbook.catalog.schemas import ItemKind, SetCategory


class ExternalSystem(StrEnum):
    BRICKLINK = "BL"
    BRICKOWL = "BO"
    BRICKSET = "BS"


@dataclass(frozen=True, kw_only=True)
class SetRecord:
    set_number: str
    name: str
    theme: str
    year: int
    pieces: int
    subtheme: str | None = None
    category: SetCategory = SetCategory.SET
    image_url: str | None = None
    # By `fig_id`, without the figures of inner sets.
    minifig_quantities: Mapping[str, int] = field(default_factory=dict)
    inner_set_quantities: Mapping[str, int] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class MinifigRecord:
    fig_id: str
    name: str
    image_url: str | None = None


@dataclass(frozen=True, kw_only=True)
class ExternalIdRecord:
    kind: ItemKind
    ref_id: str
    external_system: ExternalSystem
    external_id: str


@dataclass(frozen=True, kw_only=True)
class CatalogRecords:
    """A complete catalog: a stored set or figure that it lacks is withdrawn."""

    sets: Sequence[SetRecord]
    minifigs: Sequence[MinifigRecord] = ()
    # If empty, the stored ones are kept.
    external_ids: Sequence[ExternalIdRecord] = ()
    # Ids that set contents refer to, but that the source does not define.
    unknown_content_ids: Sequence[str] = ()


@dataclass(frozen=True, kw_only=True)
class SetDetailsRecord:
    """None, like empty `barcodes`, means unknown and keeps the stored value."""

    # Brickset's number, which for a few sets is not the catalog's.
    set_number: str
    retail_usd: Decimal | None = None
    retail_gbp: Decimal | None = None
    retail_eur: Decimal | None = None
    retail_cad: Decimal | None = None
    launch_date: datetime.date | None = None
    exit_date: datetime.date | None = None
    barcodes: Sequence[str] = ()
    owner_count: int | None = None
    wishlist_count: int | None = None


@dataclass(frozen=True, kw_only=True)
class BagCodeRecord:
    """Publication links the code to the `collectible` set that has this `name`."""

    code: str
    series: str
    name: str
    release_year: int | None = None
