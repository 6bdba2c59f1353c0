from collections.abc import Collection

from sqlalchemy import delete, func, select
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Session

from studbook.catalog.models import SetRow
from studbook.push.models import PushTokenRow


def store_token(session: Session, token: str) -> None:
    """A new token is notified of later sets only. A known token keeps its pending digest."""
    notified_until = session.scalar(select(func.max(SetRow.first_published_at)))
    session.execute(
        mysql.insert(PushTokenRow)
        .values(token=token, notified_until=notified_until)
        .on_duplicate_key_update(token=token)
    )


def delete_tokens(session: Session, tokens: Collection[str]) -> None:
    session.execute(delete(PushTokenRow).where(PushTokenRow.token.in_(tokens)))
