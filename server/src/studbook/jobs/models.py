import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base


class SourceCallCountRow(Base):
    __tablename__ = "source_call_counts"

    source_name: Mapped[str] = mapped_column(String(128), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    call_count: Mapped[int]


class MarketAttemptRow(Base):
    """The latest attempt to price one item at one market."""

    __tablename__ = "market_attempts"

    source: Mapped[str] = mapped_column(String(16), primary_key=True)
    kind: Mapped[str] = mapped_column(String(8), primary_key=True)
    ref_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    attempted_on: Mapped[datetime.date]
    # Consecutive attempts that gave no new quote.
    miss_count: Mapped[int]
    last_quote_date: Mapped[datetime.date | None]
    # New copies on sale on `listed_count_date`, if counting them costs a call.
    listed_count: Mapped[int | None]
    listed_count_date: Mapped[datetime.date | None]
    # The market's own id of the item, if finding it costs a call.
    market_id: Mapped[str | None] = mapped_column(String(64))
