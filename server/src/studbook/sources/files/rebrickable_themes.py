"""Turns Rebrickable's theme tree into the theme, subtheme and category of a set."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from studbook.catalog.schemas import SetCategory
from studbook.sources.files.csv_table import CsvRow
from studbook.sources.files.values import parse_count

# Rebrickable's names that differ from those on the boxes.
THEME_NAMES = {
    "Brickheadz": "BrickHeadz",
    "Dreamzzz": "DREAMZzz",
    "Educational and Dacta": "Education",
    "LEGO Art": "Art",
    "LEGO Ideas and CUUSOO": "Ideas",
    "Super Heroes DC": "DC Super Heroes",
    "Super Heroes Marvel": "Marvel Super Heroes",
    "The LEGO Movie II": "The LEGO Movie 2",
    "Train": "Trains",
    "UCS": "Ultimate Collector Series",
}


@dataclass(frozen=True)
class Theme:
    name: str
    subtheme: str | None
    category: SetCategory


def parse_themes(rows: Iterable[CsvRow]) -> dict[int, Theme]:
    rows_by_id = {row.parse_required("id", parse_count): row for row in rows}
    return {
        theme_id: _build_theme(_get_path(row, rows_by_id)) for theme_id, row in rows_by_id.items()
    }


def _get_path(row: CsvRow, rows_by_id: Mapping[int, CsvRow]) -> list[str]:
    """Returns the names from the root theme down to `row`."""
    path = [row.parse_required("name", str)]
    while (parent_id := row.parse_optional("parent_id", parse_count)) is not None:
        if parent_id not in rows_by_id or len(path) > len(rows_by_id):
            raise row.create_error(f"parent_id {parent_id} does not lead to a root theme")
        row = rows_by_id[parent_id]
        path.insert(0, row.parse_required("name", str))
    return path


def _build_theme(path: list[str]) -> Theme:
    name, *descendants = (THEME_NAMES.get(name, name) for name in path)
    category = _get_category(path)
    subtheme = " / ".join(descendants)
    if category == SetCategory.COLLECTIBLE:
        subtheme = subtheme.removesuffix(" Minifigures")
    return Theme(name, subtheme or None, category)


def _get_category(path: list[str]) -> SetCategory:
    match path:
        case ["Books", *_]:
            return SetCategory.BOOK
        case ["Gear", *_]:
            return SetCategory.GEAR
        case [*_, "Database Sets"]:
            return SetCategory.PLACEHOLDER
        case ["Collectible Minifigures", _, *_]:
            return SetCategory.COLLECTIBLE
        case _:
            return SetCategory.SET
