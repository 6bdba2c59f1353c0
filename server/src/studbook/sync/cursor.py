import datetime
from typing import NamedTuple

CURSOR_PATTERN = r"^[0-9]{1,17}-[0-9]{1,6}$"

_EPOCH = datetime.datetime.fromtimestamp(0, datetime.UTC)
_MICROSECOND = datetime.timedelta(microseconds=1)


class Cursor(NamedTuple):
    published_at: datetime.datetime
    page_index: int


def format_cursor(cursor: Cursor) -> str:
    return f"{(cursor.published_at - _EPOCH) // _MICROSECOND}-{cursor.page_index}"


def parse_cursor(text: str) -> Cursor:
    """`text` must match CURSOR_PATTERN."""
    microseconds, page_index = map(int, text.split("-"))
    return Cursor(_EPOCH + microseconds * _MICROSECOND, page_index)
