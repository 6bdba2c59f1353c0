"""Reads retail prices, dates, barcodes and demand counts from CSV."""

import re
from decimal import Decimal

from studbook.catalog.identifiers import normalize_barcode, normalize_set_number
from studbook.catalog.records import SetDetailsRecord
from studbook.catalog.schemas import Currency
from studbook.sources.files.csv_table import CsvRow, read_csv_rows
from studbook.sources.files.values import create_date_parser, parse_count, parse_money

DETAIL_COLUMNS = (
    "retail_usd",
    "retail_gbp",
    "retail_eur",
    "retail_cad",
    "launch_date",
    "exit_date",
    "barcodes",
    "owner_count",
    "wishlist_count",
)


def parse_set_details(content: bytes, file_name: str) -> list[SetDetailsRecord]:
    rows = list(read_csv_rows(content, file_name, ["set_number"], DETAIL_COLUMNS))
    parse_date = create_date_parser(
        row.get_text(column) for row in rows for column in ("launch_date", "exit_date")
    )
    return [
        SetDetailsRecord(
            set_number=row.parse_required("set_number", normalize_set_number),
            retail_usd=_parse_retail_price(row, Currency.USD),
            retail_gbp=_parse_retail_price(row, Currency.GBP),
            retail_eur=_parse_retail_price(row, Currency.EUR),
            retail_cad=_parse_retail_price(row, Currency.CAD),
            launch_date=row.parse_optional("launch_date", parse_date),
            exit_date=row.parse_optional("exit_date", parse_date),
            barcodes=row.parse_optional("barcodes", _parse_barcodes) or [],
            owner_count=row.parse_optional("owner_count", parse_count),
            wishlist_count=row.parse_optional("wishlist_count", parse_count),
        )
        for row in rows
    ]


def _parse_retail_price(row: CsvRow, currency: Currency) -> Decimal | None:
    """Zero, as for a promotional gift, means that the set has no retail price."""
    column = f"retail_{currency.lower()}"
    return row.parse_optional(column, lambda text: parse_money(text, currency)) or None


def _parse_barcodes(text: str) -> list[str]:
    codes = re.findall(r"[^\s,;|]+", text)
    if not all(map(normalize_barcode, codes)):
        raise ValueError("is not a list of barcodes with 8 to 13 digits")
    return codes
