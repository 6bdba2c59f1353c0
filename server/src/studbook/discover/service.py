from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.database import upsert_rows
from studbook.discover.models import DiscoverListRow, SetOfDayRow
from studbook.discover.schemas import DiscoverList, DiscoverListName, SetOfDay


def store_discover_lists(session: Session, lists: Mapping[DiscoverListName, DiscoverList]) -> None:
    rows = [{"name": name, "content": content.model_dump_json()} for name, content in lists.items()]
    upsert_rows(session, DiscoverListRow, rows)


def store_set_of_day(session: Session, set_of_day: SetOfDay) -> None:
    """Keeps the first choice of a date, so that every user sees the same set."""
    if session.get(SetOfDayRow, set_of_day.date) is None:
        session.add(SetOfDayRow(date=set_of_day.date, content=set_of_day.model_dump_json()))


def load_discover_list(session: Session, name: DiscoverListName) -> DiscoverList:
    row = session.get(DiscoverListRow, name)
    if row is None:
        return DiscoverList(set_numbers=[], gains={})
    return DiscoverList.model_validate_json(row.content)


def find_latest_set_of_day(session: Session) -> SetOfDay | None:
    content = session.scalar(select(SetOfDayRow.content).order_by(SetOfDayRow.date.desc()).limit(1))
    return SetOfDay.model_validate_json(content) if content else None
