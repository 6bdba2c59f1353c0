"""Finds the blind-packed series of the catalog."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.catalog.identifiers import RANDOM_PACK_SUFFIX, get_base_number
from studbook.catalog.models import SetRow


def load_series_entry_names(session: Session) -> dict[str, str]:
    """Returns, by set number, the name of each set whose base number has a random pack."""
    rows = session.execute(select(SetRow.set_number, SetRow.name)).all()
    series_numbers = {
        get_base_number(set_number)
        for set_number, _ in rows
        if set_number.endswith(RANDOM_PACK_SUFFIX)
    }
    return {
        set_number: name
        for set_number, name in rows
        if get_base_number(set_number) in series_numbers
    }
