"""Parses cell text as people and spreadsheets write it. A ValueError says what was expected."""

import datetime
import re
from collections.abc import Callable, Iterable
from contextlib import suppress
from decimal import Decimal
from functools import lru_cache, partial

from studbook.catalog.schemas import Currency
from studbook.prices.money import round_to_cents

MAX_NUMBER = 99_999_999

_CURRENCY_MARKS = {
    Currency.USD: r"USD|US\$|\$",
    Currency.GBP: "GBP|£",
    Currency.EUR: "EUR|€",
    Currency.CAD: r"CAD|CA?\$|\$",
}
_GROUPING_SPACE = re.compile(r"(?<=\d)[\s'\u2019](?=\d{3})")
_GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*")
_POINT_DECIMAL = re.compile(r"(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?([eE][+-]?\d{1,2})?|\.\d+")
_COMMA_DECIMAL = re.compile(r"(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?")
_TIME_SUFFIX = re.compile(r"[T ]\d{1,2}:\d{2}.*$")
_DATE_FORMATS = (
    "%Y %m %d",
    "%d %B %Y",
    "%d %b %Y",
    "%d %b %y",
    "%B %d %Y",
    "%b %d %Y",
)
_NUMERIC_DATE = re.compile(r"\d{1,2}[-/]\d{1,2}[-/]\d{4}")
_NUMERIC_DATE_FORMATS = ("%d %m %Y", "%m %d %Y")


def normalize_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_decimal(text: str) -> Decimal:
    """Reads a single point or comma as the decimal separator."""
    digits = _GROUPING_SPACE.sub("", text)
    if "," in digits and _COMMA_DECIMAL.fullmatch(digits):
        number = Decimal(digits.replace(".", "").replace(",", "."))
    elif _POINT_DECIMAL.fullmatch(digits):
        number = Decimal(digits.replace(",", ""))
    else:
        raise ValueError("is not a non-negative number")
    if number > MAX_NUMBER:
        raise ValueError(f"exceeds {MAX_NUMBER:,}")
    return number


def parse_count(text: str) -> int:
    number = parse_decimal(re.sub("[.,]", "", text) if _GROUPED_INTEGER.fullmatch(text) else text)
    if number != int(number):
        raise ValueError("is not a whole number")
    return int(number)


def parse_money(text: str, currency: Currency = Currency.USD) -> Decimal:
    """Accepts the symbol or code of `currency` only, and rounds to cents."""
    amount = re.sub(_CURRENCY_MARKS[currency], "", text, flags=re.IGNORECASE).strip()
    if _GROUPED_INTEGER.fullmatch(amount):
        raise ValueError("has an ambiguous separator; write the amount with two decimals")
    return round_to_cents(parse_decimal(amount))


def create_date_parser(texts: Iterable[str]) -> Callable[[str], datetime.date]:
    """Returns a parser that reads 01/02/2025 in the order that the other `texts` prove, if any."""
    proven_formats: set[str] = set()
    for text in filter(_NUMERIC_DATE.match, set(texts)):
        date_text = _normalize_separators(_TIME_SUFFIX.sub("", text))
        matching_formats = [
            date_format
            for date_format in _NUMERIC_DATE_FORMATS
            if _parse_with_formats(date_text, (date_format,))
        ]
        if len(matching_formats) == 1:
            proven_formats.update(matching_formats)
    return partial(parse_date, numeric_formats=tuple(proven_formats) or _NUMERIC_DATE_FORMATS)


@lru_cache(maxsize=4096)
def parse_date(
    text: str, numeric_formats: tuple[str, ...] = _NUMERIC_DATE_FORMATS
) -> datetime.date:
    """Ignores a time of day. Rejects a date whose day and month could be swapped."""
    date_text = _TIME_SUFFIX.sub("", text)
    with suppress(ValueError):
        return datetime.date.fromisoformat(date_text)
    # Dates with points are day-first in every locale.
    dates = _parse_with_formats(date_text, ("%d.%m.%Y",)) or _parse_with_formats(
        _normalize_separators(date_text), _DATE_FORMATS + numeric_formats
    )
    if len(dates) != 1:
        problem = "could be day-first or month-first" if dates else "is not a date"
        raise ValueError(f"{problem}; write it as YYYY-MM-DD")
    return dates.pop()


def _normalize_separators(date_text: str) -> str:
    return re.sub(r"[-/.,\s]+", " ", date_text)


def _parse_with_formats(text: str, date_formats: tuple[str, ...]) -> set[datetime.date]:
    dates = set()
    for date_format in date_formats:
        with suppress(ValueError):
            parsed = datetime.datetime.strptime(text, date_format).replace(tzinfo=datetime.UTC)
            dates.add(parsed.date())
    return dates
