import datetime

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base


class DiscoverListRow(Base):
    """`content` is the JSON of a DiscoverList."""

    __tablename__ = "discover_lists"

    name: Mapped[str] = mapped_column(String(16), primary_key=True)
    content: Mapped[str] = mapped_column(Text)


class SetOfDayRow(Base):
    """`content` is the JSON of a SetOfDay."""

    __tablename__ = "sets_of_day"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    content: Mapped[str] = mapped_column(Text)
