"""Reads USD price observations of sets and figures from CSV."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import replace

from studbook.catalog.identifiers import normalize_set_number
from studbook.catalog.schemas import ItemKind
from studbook.prices.frames import ID_COLUMNS
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import PriceSource
from studbook.sources.files.csv_table import read_csv_rows
from studbook.sources.files.values import create_date_parser, parse_count, parse_money

PRICE_COLUMNS = ("new_price", "used_price")

_SOURCES = {source.lower(): source for source in PriceSource}


def parse_set_prices(content: bytes, file_name: str) -> list[PriceObservation]:
    return _parse_prices(content, file_name, ItemKind.SET, normalize_set_number)


def parse_minifig_prices(
    content: bytes, file_name: str, fig_ids_by_bricklink_id: Mapping[str, Sequence[str]]
) -> list[PriceObservation]:
    """The `fig_id` column holds our ids or BrickLink's. An unmapped id is passed through."""
    return [
        replace(observation, ref_id=fig_id)
        for observation in _parse_prices(content, file_name, ItemKind.MINIFIG, str.lower)
        for fig_id in fig_ids_by_bricklink_id.get(observation.ref_id, [observation.ref_id])
    ]


def _parse_prices(
    content: bytes, file_name: str, kind: ItemKind, parse_id: Callable[[str], str]
) -> list[PriceObservation]:
    id_column = ID_COLUMNS[kind]
    rows = list(read_csv_rows(content, file_name, [id_column, "date", "source"], PRICE_COLUMNS))
    parse_date = create_date_parser(row.get_text("date") for row in rows)
    return [
        PriceObservation(
            kind=kind,
            ref_id=row.parse_required(id_column, parse_id),
            source=row.parse_required("source", _parse_source),
            date=row.parse_required("date", parse_date),
            new_price=row.parse_optional("new_price", parse_money),
            used_price=row.parse_optional("used_price", parse_money),
            sold_count=row.parse_optional("sold_count", parse_count),
            listed_count=row.parse_optional("listed_count", parse_count),
        )
        for row in rows
    ]


def _parse_source(text: str) -> PriceSource:
    if text.lower() not in _SOURCES:
        raise ValueError("is not marketA, marketB or auctions")
    return _SOURCES[text.lower()]
