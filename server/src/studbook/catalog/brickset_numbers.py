"""Translates Brickset's set numbers, by which set details are keyed."""

from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.catalog.frames import load_external_ids
from studbook.catalog.identifiers import get_base_number, normalize_set_number
from studbook.catalog.models import SetRow
from studbook.catalog.records import ExternalSystem
from studbook.catalog.schemas import ItemKind


def load_set_numbers_by_brickset_number(session: Session) -> dict[str, set[str]]:
    """Brickset has one entry for all editions of a set, so a number can name several sets."""
    # Editions differ only by a note in parentheses, as in "McLaren (Second Edition)".
    products = {
        row.set_number: (row.name.partition(" (")[0], row.pieces)
        for row in session.execute(select(SetRow.set_number, SetRow.name, SetRow.pieces))
    }
    set_numbers: dict[str, set[str]] = defaultdict(set)
    renumbered_variants = set()
    mappings = load_external_ids(session, ItemKind.SET, ExternalSystem.BRICKSET)
    for set_number, brickset_number in mappings.iter_rows():
        if set_number in products:
            set_numbers[normalize_set_number(brickset_number)].add(set_number)
        if get_base_number(brickset_number) == get_base_number(set_number):
            renumbered_variants.add(set_number)

    # A set's own number names it too, unless Brickset uses that number for another product.
    for set_number in products.keys() - renumbered_variants:
        if all(products[other] == products[set_number] for other in set_numbers[set_number]):
            set_numbers[set_number].add(set_number)
    return dict(set_numbers)
