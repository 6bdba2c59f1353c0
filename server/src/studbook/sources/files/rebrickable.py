"""Reads Rebrickable's CSV downloads."""

import re
from collections import Counter, defaultdict
from collections.abc import Container, Iterator, Mapping
from dataclasses import replace
from typing import NamedTuple

from studbook.catalog.identifiers import RANDOM_PACK_SUFFIX, get_base_number, normalize_set_number
from studbook.catalog.records import (
    CatalogRecords,
    ExternalIdRecord,
    ExternalSystem,
    MinifigRecord,
    SetRecord,
)
from studbook.catalog.schemas import ItemKind, SetCategory
from studbook.sources.files.csv_table import CsvRow, read_csv_rows
from studbook.sources.files.errors import MalformedFileError
from studbook.sources.files.rebrickable_themes import parse_themes
from studbook.sources.files.values import parse_count

_COLUMNS = {
    "sets": ("set_num", "name", "year", "theme_id", "num_parts"),
    "themes": ("id", "name", "parent_id"),
    "minifigs": ("fig_num", "name"),
    "inventories": ("id", "version", "set_num"),
    "inventory_minifigs": ("inventory_id", "fig_num", "quantity"),
    "inventory_sets": ("inventory_id", "set_num", "quantity"),
    "set_mappings": ("set_num", "ext_system", "ext_id"),
}
OPTIONAL_FILE_NAMES = ("set_mappings",)
REQUIRED_FILE_NAMES = tuple(name for name in _COLUMNS if name not in OPTIONAL_FILE_NAMES)

_BLIND_PACK_NAME = re.compile(r"\bRandom\b")
_EXTERNAL_SYSTEMS = {system.value: system for system in ExternalSystem}


class _Contents(NamedTuple):
    quantities: defaultdict[str, Counter[str]]
    unknown_ids: list[str]


def parse_rebrickable_catalog(files: Mapping[str, bytes]) -> CatalogRecords:
    """`files` maps a name such as `sets` to plain or gzipped CSV."""
    if missing_names := [f"{name}.csv" for name in REQUIRED_FILE_NAMES if name not in files]:
        raise MalformedFileError(f"Rebrickable files are missing: {', '.join(missing_names)}.")
    sets = {record.set_number: record for record in _parse_sets(files)}
    minifigs = {record.fig_id: record for record in _parse_minifigs(files)}
    inventories = _select_inventories(files)
    set_minifigs = _parse_contents(files, "inventory_minifigs", "fig_num", inventories, minifigs)
    inner_sets = _parse_contents(files, "inventory_sets", "set_num", inventories, sets)
    blind_series_numbers = {
        get_base_number(set_number)
        for set_number, record in sets.items()
        if set_number.endswith(RANDOM_PACK_SUFFIX) and _BLIND_PACK_NAME.search(record.name)
    }
    filled_sets = (
        replace(
            record,
            minifig_quantities=dict(set_minifigs.quantities[set_number]),
            inner_set_quantities=dict(inner_sets.quantities[set_number]),
        )
        for set_number, record in sets.items()
    )
    return CatalogRecords(
        sets=[_classify_set(record, sets, blind_series_numbers) for record in filled_sets],
        minifigs=list(minifigs.values()),
        external_ids=list(_parse_external_ids(files)) if "set_mappings" in files else [],
        unknown_content_ids=set_minifigs.unknown_ids + inner_sets.unknown_ids,
    )


def _read_rows(files: Mapping[str, bytes], name: str) -> Iterator[CsvRow]:
    return read_csv_rows(files[name], f"{name}.csv", _COLUMNS[name])


def _parse_sets(files: Mapping[str, bytes]) -> Iterator[SetRecord]:
    themes = parse_themes(_read_rows(files, "themes"))
    for row in _read_rows(files, "sets"):
        theme_id = row.parse_required("theme_id", parse_count)
        if theme_id not in themes:
            raise row.create_error(f"theme_id {theme_id} is not in themes.csv")
        yield SetRecord(
            set_number=row.parse_required("set_num", normalize_set_number),
            name=row.parse_required("name", str),
            theme=themes[theme_id].name,
            subtheme=themes[theme_id].subtheme,
            category=themes[theme_id].category,
            year=row.parse_required("year", parse_count),
            pieces=row.parse_optional("num_parts", parse_count) or 0,
            image_url=row.parse_optional("img_url", str),
        )


def _parse_minifigs(files: Mapping[str, bytes]) -> Iterator[MinifigRecord]:
    for row in _read_rows(files, "minifigs"):
        yield MinifigRecord(
            fig_id=row.parse_required("fig_num", str),
            name=row.parse_required("name", str),
            image_url=row.parse_optional("img_url", str),
        )


def _select_inventories(files: Mapping[str, bytes]) -> dict[int, str | None]:
    """Maps each inventory id to its set number, or to None unless it is the lowest version."""
    versions = defaultdict(list)
    for row in _read_rows(files, "inventories"):
        versions[row.parse_required("set_num", normalize_set_number)].append(
            (row.parse_required("version", parse_count), row.parse_required("id", parse_count))
        )
    return {
        inventory_id: set_number if (version, inventory_id) == min(pairs) else None
        for set_number, pairs in versions.items()
        for version, inventory_id in pairs
    }


def _parse_contents(
    files: Mapping[str, bytes],
    name: str,
    id_column: str,
    inventories: Mapping[int, str | None],
    known_ids: Container[str],
) -> _Contents:
    """Maps each set number to the quantities of the figures or sets in it."""
    contents = _Contents(defaultdict(Counter), [])
    for row in _read_rows(files, name):
        inventory_id = row.parse_required("inventory_id", parse_count)
        ref_id = row.parse_required(id_column, normalize_set_number)
        if inventory_id not in inventories:
            contents.unknown_ids.append(f"inventory {inventory_id}")
        elif ref_id not in known_ids:
            contents.unknown_ids.append(ref_id)
        elif (set_number := inventories[inventory_id]) and ref_id != set_number:
            contents.quantities[set_number][ref_id] += row.parse_required("quantity", parse_count)
    return contents


def _classify_set(
    record: SetRecord, sets: Mapping[str, SetRecord], blind_series_numbers: Container[str]
) -> SetRecord:
    """Recognises collectibles and bundles, and adds the pieces of inner sets."""
    inner_piece_count = sum(
        sets[set_number].pieces * quantity
        for set_number, quantity in record.inner_set_quantities.items()
    )
    category = record.category
    if category == SetCategory.SET:
        if get_base_number(record.set_number) in blind_series_numbers:
            category = SetCategory.COLLECTIBLE
        elif record.inner_set_quantities and inner_piece_count >= record.pieces:
            category = SetCategory.BUNDLE
    return replace(record, category=category, pieces=record.pieces + inner_piece_count)


def _parse_external_ids(files: Mapping[str, bytes]) -> Iterator[ExternalIdRecord]:
    for row in _read_rows(files, "set_mappings"):
        ref_id = row.parse_required("set_num", normalize_set_number)
        if external_system := _EXTERNAL_SYSTEMS.get(row.get_text("ext_system").upper()):
            yield ExternalIdRecord(
                kind=ItemKind.MINIFIG if ref_id.startswith("fig-") else ItemKind.SET,
                ref_id=ref_id,
                external_system=external_system,
                external_id=row.parse_required("ext_id", str),
            )
