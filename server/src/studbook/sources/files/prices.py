"""Reads USD price observations of sets and figures from CSV."""

from collections.abc import Mapping, Sequence

from studbook.catalog.identifiers import normalize_set_number
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import ItemKind, PriceSource
from studbook.sources.files.csv_table import CsvRow, read_csv_rows
from studbook.sources.files.values import parse_count, parse_date, parse_money

PRICE_COLUMNS = ("new_price", "used_price")

_SOURCES = {source.lower(): source for source in PriceSource}


def parse_set_prices(content: bytes, file_name: str) -> list[PriceObservation]:
    rows = read_csv_rows(content, file_name, ["set_number", "date", "source"], PRICE_COLUMNS)
    return [
        _parse_row(row, ItemKind.SET, row.parse_required("set_number", normalize_set_number))
        for row in rows
    ]


def parse_minifig_prices(
    content: bytes, file_name: str, fig_ids_by_bricklink_id: Mapping[str, Sequence[str]]
) -> list[PriceObservation]:
    """The `fig_id` column holds our ids or BrickLink's. An unmapped id is passed through."""
    observations = []
    for row in read_csv_rows(content, file_name, ["fig_id", "date", "source"], PRICE_COLUMNS):
        identifier = row.parse_required("fig_id", str.lower)
        for fig_id in fig_ids_by_bricklink_id.get(identifier, [identifier]):
            observations.append(_parse_row(row, ItemKind.MINIFIG, fig_id))
    return observations


def _parse_row(row: CsvRow, kind: ItemKind, ref_id: str) -> PriceObservation:
    return PriceObservation(
        kind=kind,
        ref_id=ref_id,
        source=row.parse_required("source", _parse_source),
        date=row.parse_required("date", parse_date),
        new_price=row.parse_optional("new_price", parse_money),
        used_price=row.parse_optional("used_price", parse_money),
        sold_count=row.parse_optional("sold_count", parse_count),
        listed_count=row.parse_optional("listed_count", parse_count),
    )


def _parse_source(text: str) -> PriceSource:
    if text.lower() not in _SOURCES:
        raise ValueError("is not marketA, marketB or auctions")
    return _SOURCES[text.lower()]
