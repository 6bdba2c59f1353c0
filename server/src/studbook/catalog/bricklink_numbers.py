"""BrickLink's numbers of sets.

The same number names different products: `71039-2` is the second figure of its series in the
catalog, but the complete series on BrickLink, where that figure is `colmar2-2`.
"""

from collections.abc import Mapping

import polars as pl

from studbook.catalog.identifiers import get_base_number, get_variant, normalize_set_number
from studbook.catalog.schemas import CollectibleKind

# Rebrickable's mappings cover later series, but that file is optional and has errors in these.
BRICKLINK_PREFIX_BY_SERIES = {
    "8683": "col01",
    "8684": "col02",
    "8803": "col03",
    "8804": "col04",
    "8805": "col05",
    "8827": "col06",
    "8831": "col07",
    "8833": "col08",
    "8909": "coltgb",
    "41775": "coluni1",
    "71000": "col09",
    "71001": "col10",
    "71002": "col11",
    "71004": "coltlm",
    "71005": "colsim",
    "71007": "col12",
    "71008": "col13",
    "71009": "colsim2",
    "71010": "col14",
    "71011": "col15",
    "71012": "coldis",
    "71013": "col16",
    "71014": "coldfb",
    "71017": "coltlbm",
    "71018": "col17",
    "71019": "coltlnm",
    "71020": "coltlbm2",
    "71021": "col18",
    "71022": "colhp",
    "71023": "coltlm2",
    "71024": "coldis2",
    "71025": "col19",
    "71026": "colsh",
    "71027": "col20",
    "71028": "colhp2",
    "71029": "col21",
    "71030": "collt",
    "71031": "colmar",
    "71032": "col22",
    "71033": "coltm",
    "71034": "col23",
    "71037": "col24",
    "71038": "coldis100",
    "71039": "colmar2",
    "71045": "col25",
    "71046": "col26",
    "71047": "coldnd",
    "71048": "col27",
    "71049": "colf1rc",
    "71050": "colspi",
    "71051": "col28",
    "71052": "col29",
}
BRICKLINK_NUMBER_EXCEPTIONS = {"71001-19": "col10-17"}


def add_bricklink_numbers(sets: pl.DataFrame, mapped_numbers: Mapping[str, str]) -> pl.DataFrame:
    """Adds `bricklink_number`, which is null where it is unknown or equals `set_number`.

    BrickLink has one entry for several editions of a set. Only one of them gets its number, so
    that an import can look the number up.
    """
    current_sets = sets.filter(is_withdrawn=False).sort("set_number")
    numbers = {
        set_number: get_bricklink_number(set_number, kind, mapped_numbers.get(set_number))
        for set_number, kind in current_sets.select("set_number", "collectible_kind").iter_rows()
    }
    set_numbers_by_number: dict[str, str] = {}
    for set_number, number in numbers.items():
        if number and normalize_set_number(number) == set_number:
            set_numbers_by_number[set_number] = set_number
        elif number:
            set_numbers_by_number.setdefault(normalize_set_number(number), set_number)
    different_numbers = {
        set_number: numbers[set_number]
        for number, set_number in set_numbers_by_number.items()
        if number != set_number
    }
    return sets.with_columns(
        bricklink_number=pl.col("set_number").replace_strict(
            different_numbers, default=None, return_dtype=pl.String
        )
    )


def get_bricklink_number(
    set_number: str, kind: CollectibleKind | None, mapped_number: str | None
) -> str | None:
    """Returns None for an unmapped series entry, whose own number names another product."""
    base_number = get_base_number(set_number)
    match kind:
        case None:
            return mapped_number or set_number
        case CollectibleKind.RANDOM_PACK:
            return f"{base_number}-1"
        case CollectibleKind.COMPLETE_SERIES:
            return f"{base_number}-2"
        case CollectibleKind.SINGLE if base_number in BRICKLINK_PREFIX_BY_SERIES:
            number = f"{BRICKLINK_PREFIX_BY_SERIES[base_number]}-{get_variant(set_number)}"
            return BRICKLINK_NUMBER_EXCEPTIONS.get(set_number, number)
        case _:
            return mapped_number
