import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base, UtcDateTime
from studbook.push.schemas import MAX_TOKEN_LENGTH


class PushTokenRow(Base):
    """Holds no identifier or registration time that could link it to a leaderboard entry."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(String(MAX_TOKEN_LENGTH), primary_key=True)
    # The device needs no digest of sets whose `first_published_at` is at or before this time.
    notified_until: Mapped[datetime.datetime | None] = mapped_column(UtcDateTime, index=True)


class PushTicketRow(Base):
    """A message that Expo accepted, and whose receipt is still unread."""

    __tablename__ = "push_tickets"

    ticket_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    token: Mapped[str] = mapped_column(ForeignKey(PushTokenRow.token, ondelete="CASCADE"))
    sent_at: Mapped[datetime.datetime] = mapped_column(UtcDateTime)
