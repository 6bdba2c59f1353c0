"""Reads the European Central Bank's euro reference rates."""

import codecs
import datetime
import io
import zipfile
import zlib
from collections.abc import Iterator, Mapping
from decimal import ROUND_HALF_UP, Decimal
from xml.etree import ElementTree

from studbook.catalog.schemas import Currency
from studbook.prices.records import FxRateRecord
from studbook.sources.files.csv_table import read_csv_rows
from studbook.sources.files.errors import MalformedFileError
from studbook.sources.files.values import create_date_parser, parse_decimal

ZIP_SIGNATURE = b"PK"
RATE_PRECISION = Decimal("0.000001")

_DailyRates = tuple[datetime.date, Mapping[str, Decimal | None]]


def parse_ecb_rates(content: bytes, file_name: str = "The ECB file") -> list[FxRateRecord]:
    """Converts a zipped CSV, CSV or XML file of rates per euro to rates per US dollar."""
    if content.startswith(ZIP_SIGNATURE):
        content = _extract_first_file(content, file_name)
    is_xml = content.removeprefix(codecs.BOM_UTF8).lstrip().startswith(b"<")
    read_days = _read_xml_days if is_xml else _read_csv_days
    rates = [
        rate
        for date, per_euro in read_days(content, file_name)
        for rate in _convert_to_usd_rates(date, per_euro)
    ]
    if not rates:
        raise MalformedFileError(f"{file_name} holds no USD rate.")
    return rates


def _extract_first_file(content: bytes, file_name: str) -> bytes:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            return archive.read(archive.namelist()[0])
    except (zipfile.BadZipFile, zlib.error, IndexError):
        raise MalformedFileError(f"{file_name} is a damaged or empty ZIP archive.") from None


def _read_csv_days(content: bytes, file_name: str) -> Iterator[_DailyRates]:
    rows = list(read_csv_rows(content, file_name, ["Date", "USD"]))
    parse_date = create_date_parser(row.get_text("Date") for row in rows)
    for row in rows:
        yield (
            row.parse_required("Date", parse_date),
            {currency: row.parse_optional(currency, parse_decimal) for currency in Currency},
        )


def _read_xml_days(content: bytes, file_name: str) -> Iterator[_DailyRates]:
    try:
        for day in ElementTree.fromstring(content).iterfind(".//{*}Cube[@time]"):
            yield (
                datetime.date.fromisoformat(day.attrib["time"]),
                {cube.attrib["currency"]: parse_decimal(cube.attrib["rate"]) for cube in day},
            )
    except (ElementTree.ParseError, KeyError, ValueError) as error:
        raise MalformedFileError(f"{file_name} is not the ECB's XML format: {error}.") from None


def _convert_to_usd_rates(
    date: datetime.date, per_euro: Mapping[str, Decimal | None]
) -> Iterator[FxRateRecord]:
    usd_per_euro = per_euro.get(Currency.USD)
    for currency in Currency:
        rate = Decimal(1) if currency == Currency.EUR else per_euro.get(currency)
        if rate and usd_per_euro and currency != Currency.USD:
            per_usd = (rate / usd_per_euro).quantize(RATE_PRECISION, ROUND_HALF_UP)
            yield FxRateRecord(currency=currency, date=date, per_usd=per_usd)
