"""The canonical forms of set numbers, barcodes and bag codes."""

import re

BARCODE_LENGTH = 13
BARCODE_PATTERN = r"^0?[0-9]{8,13}$"

# Variant 0 of a blind-packed series stands for one unopened pack.
RANDOM_PACK_SUFFIX = "-0"
BAG_CODE_LENGTH = 7
# A blind box's Data Matrix: the bag code, then production data.
BAG_TEXT_PATTERN = r"^[0-9]{7}(\s|$)"


def normalize_set_number(set_number: str) -> str:
    """Drops the suffix of variant 1: `75192-1` becomes `75192`, and `620-3` stays.

    `1234-2-1` keeps its suffix, because `1234-2` is variant 2 of another set.
    """
    set_number = set_number.strip()
    base_number = set_number.removesuffix("-1")
    return set_number if _has_variant(base_number) else base_number


def add_set_variant(set_number: str) -> str:
    """Returns the form that other catalogs use: `75192` becomes `75192-1`."""
    return set_number if _has_variant(set_number) else f"{set_number}-1"


def get_base_number(set_number: str) -> str:
    """Returns the number that all variants share: `71045-3` becomes `71045`."""
    return add_set_variant(set_number).rpartition("-")[0]


def get_variant(set_number: str) -> int:
    return int(add_set_variant(set_number).rpartition("-")[2])


def normalize_barcode(code: str) -> str | None:
    """Pads an EAN-8, UPC-A, EAN-13 or zero-led GTIN-14 to 13 digits; None for anything else."""
    if not re.fullmatch(BARCODE_PATTERN, code):
        return None
    return code[-BARCODE_LENGTH:].zfill(BARCODE_LENGTH)


def _has_variant(set_number: str) -> bool:
    return re.search(r"-[0-9]+$", set_number) is not None
