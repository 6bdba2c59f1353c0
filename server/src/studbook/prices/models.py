import datetime
from decimal import Decimal

from sqlalchemy import Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base


class PriceObservationRow(Base):
    """The USD prices of one item at one source on one date, outliers included."""

    __tablename__ = "price_observations"

    kind: Mapped[str] = mapped_column(String(8), primary_key=True)
    ref_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    source: Mapped[str] = mapped_column(String(16), primary_key=True)
    is_asking: Mapped[bool] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    new_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    used_price: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    sold_count: Mapped[int | None]
    listed_count: Mapped[int | None]
    weekly_sale_count: Mapped[int | None]


class FxRateRow(Base):
    __tablename__ = "fx_rates"

    currency: Mapped[str] = mapped_column(String(3), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    per_usd: Mapped[Decimal] = mapped_column(Numeric(12, 6))
