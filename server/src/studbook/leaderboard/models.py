"""Entries and their running totals. A rank reads the totals, never the entries."""

import datetime
import uuid

from sqlalchemy import Uuid
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base


class EntryRow(Base):
    __tablename__ = "leaderboard_entries"

    anon_id: Mapped[uuid.UUID] = mapped_column(Uuid(native_uuid=False), primary_key=True)
    value_band: Mapped[int]
    set_count: Mapped[int]
    # The UTC date of the latest post. A time of day could link the entry to other requests.
    posted_on: Mapped[datetime.date] = mapped_column(index=True)


class BandTotalRow(Base):
    __tablename__ = "leaderboard_band_totals"

    value_band: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    entry_count: Mapped[int] = mapped_column(server_default="0")


class ScoreTotalRow(Base):
    """The number of entries with one value band and set count, which share a rank."""

    __tablename__ = "leaderboard_score_totals"

    value_band: Mapped[int] = mapped_column(primary_key=True)
    set_count: Mapped[int] = mapped_column(primary_key=True)
    entry_count: Mapped[int]
