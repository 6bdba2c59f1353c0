"""The attributions that a catalog version carries."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.credits.models import SourceCreditRow
from studbook.credits.schemas import SourceCredit
from studbook.database import upsert_rows


def store_source_credit(session: Session, credit: SourceCredit) -> None:
    upsert_rows(session, SourceCreditRow, [credit.model_dump(by_alias=False)])


def list_source_credits(session: Session) -> list[SourceCredit]:
    rows = session.scalars(select(SourceCreditRow).order_by(SourceCreditRow.name))
    return [SourceCredit.model_validate(row, from_attributes=True) for row in rows]
