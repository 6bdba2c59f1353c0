"""Translates catalog items to BrickLink's numbers, which Brick Owl also resolves.

The same number names different products: `71039-2` is the second figure of its series in the
catalog, but the complete series on BrickLink, where that figure is `colmar2-2`.
"""

import re

from studbook.catalog.identifiers import add_set_variant
from studbook.catalog.schemas import ItemKind
from studbook.sources.market import MarketItem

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

# Boxes and complete series list either no pieces or those of all their figures.
MAX_FIGURE_PIECES = 40
COMPLETE_SERIES_NAME = re.compile(r"(All Sets|- Complete)$")


def is_single_figure(series_entry: MarketItem) -> bool:
    return 0 < series_entry.pieces <= MAX_FIGURE_PIECES


def get_bricklink_number(item: MarketItem) -> str | None:
    """Returns None if the number is unknown, since a guess could price another product."""
    if item.bricklink_id is not None or item.kind is ItemKind.MINIFIG:
        return item.bricklink_id
    base_number, _, variant = add_set_variant(item.ref_id).rpartition("-")
    prefix = BRICKLINK_PREFIX_BY_SERIES.get(base_number)
    if prefix is None:
        return None if item.is_series_entry else f"{base_number}-{variant}"
    if variant == "0":
        return f"{base_number}-1"
    if COMPLETE_SERIES_NAME.search(item.name):
        return f"{base_number}-2"
    if is_single_figure(item):
        return BRICKLINK_NUMBER_EXCEPTIONS.get(item.ref_id, f"{prefix}-{variant}")
    return None
