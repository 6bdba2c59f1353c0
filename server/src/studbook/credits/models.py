from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base


class SourceCreditRow(Base):
    __tablename__ = "source_credits"

    name: Mapped[str] = mapped_column(String(128), primary_key=True)
    notice: Mapped[str] = mapped_column(Text)
    url: Mapped[str | None] = mapped_column(String(512))
    is_simulated: Mapped[bool]
