"""The CSV reader of every import."""

import csv
import gzip
import io
import re
import zlib
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import TypeVar

from studbook.sources.files.errors import MalformedFileError
from studbook.sources.files.values import normalize_whitespace

GZIP_SIGNATURE = b"\x1f\x8b"
DELIMITERS = ",;\t|"
HEADER_SEARCH_LINE_COUNT = 20
NULL_MARKERS = frozenset({"", "-", "n/a", "#n/a", "na", "nan", "null", "none"})

T = TypeVar("T")


@dataclass(frozen=True)
class CsvRow:
    file_name: str
    line_number: int
    cells: Mapping[str, str]

    def get_text(self, column: str) -> str:
        """Returns an empty string for an empty cell or an absent column."""
        return normalize_whitespace(self.cells.get(_normalize_column_name(column), ""))

    def parse_optional(self, column: str, parse: Callable[[str], T]) -> T | None:
        if self.get_text(column).lower() in NULL_MARKERS:
            return None
        return self.parse_required(column, parse)

    def parse_required(self, column: str, parse: Callable[[str], T]) -> T:
        text = self.get_text(column)
        if not text:
            raise self.create_error(f"{column} is empty")
        try:
            return parse(text)
        except ValueError as error:
            raise self.create_error(f"{column} {text[:60]!r} {error}") from None

    def create_error(self, problem: str) -> MalformedFileError:
        return MalformedFileError(f"{self.file_name}, line {self.line_number}: {problem}.")


def read_csv_rows(
    content: bytes,
    file_name: str,
    required_columns: Sequence[str],
    value_columns: Sequence[str] = (),
) -> Iterator[CsvRow]:
    """Yields the data rows of a plain or gzipped UTF-8 file.

    The header is the first line that names all `required_columns`, in any case and order and
    with any of DELIMITERS. It must also name one of `value_columns`, if there are any. Empty
    rows and repeated headers are ignored.
    """
    lines = io.StringIO(_decode_text(content, file_name), newline=None).readlines()
    header_index, delimiter, header = _find_header(lines, file_name, required_columns)
    columns = [_normalize_column_name(name) for name in header]
    _check_columns(columns, file_name, value_columns)
    data_lines = lines[header_index + 1 :]
    reader = csv.reader(data_lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for cells in reader:
            if cells == header or not "".join(cells).strip():
                continue
            line_number = header_index + 1 + reader.line_num
            row = CsvRow(file_name, line_number, dict(zip(columns, cells, strict=False)))
            # Spreadsheets omit trailing empty cells, but they do terminate the line.
            is_truncated = len(cells) < len(columns) and not lines[line_number - 1].endswith("\n")
            if is_truncated or "".join(cells[len(columns) :]).strip():
                raise row.create_error(f"expected {len(columns)} cells, found {len(cells)}")
            yield row
    except csv.Error as error:
        line_number = header_index + 1 + reader.line_num
        raise MalformedFileError(f"{file_name}, line {line_number}: {error}.") from None


def _decode_text(content: bytes, file_name: str) -> str:
    try:
        if content.startswith(GZIP_SIGNATURE):
            content = gzip.decompress(content)
        return content.decode("utf-8-sig")
    except (gzip.BadGzipFile, EOFError, zlib.error):
        raise MalformedFileError(f"{file_name} is a damaged gzip file.") from None
    except UnicodeDecodeError:
        raise MalformedFileError(f"{file_name} is not UTF-8 text. Save it as CSV UTF-8.") from None


def _find_header(
    lines: Sequence[str], file_name: str, required_columns: Sequence[str]
) -> tuple[int, str, list[str]]:
    required_names = {_normalize_column_name(name) for name in required_columns}
    for index, line in enumerate(lines[:HEADER_SEARCH_LINE_COUNT]):
        delimiter = max(DELIMITERS, key=line.count)
        header_line = line[: csv.field_size_limit()]
        cells = next(csv.reader([header_line], delimiter=delimiter, skipinitialspace=True))
        if required_names <= {_normalize_column_name(name) for name in cells}:
            return index, delimiter, cells
    raise MalformedFileError(
        f"{file_name} has no header row with the columns {', '.join(required_columns)}."
    )


def _check_columns(columns: Sequence[str], file_name: str, value_columns: Sequence[str]) -> None:
    if duplicates := {name for name in columns if name and columns.count(name) > 1}:
        raise MalformedFileError(f"{file_name} has more than one column named {min(duplicates)}.")
    if value_columns and not any(_normalize_column_name(name) in columns for name in value_columns):
        raise MalformedFileError(f"{file_name} has none of the columns {', '.join(value_columns)}.")


@cache
def _normalize_column_name(name: str) -> str:
    return re.sub("[^a-z0-9]", "", name.lower())
