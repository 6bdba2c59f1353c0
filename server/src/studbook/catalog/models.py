import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, Numeric, String, false
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base, UtcDateTime


class SetRow(Base):
    __tablename__ = "sets"

    set_number: Mapped[str] = mapped_column(String(64), primary_key=True)
    name: Mapped[str] = mapped_column(String(512))
    theme: Mapped[str] = mapped_column(String(128))
    subtheme: Mapped[str | None] = mapped_column(String(128))
    category: Mapped[str] = mapped_column(String(16))
    year: Mapped[int]
    pieces: Mapped[int]
    image_url: Mapped[str | None] = mapped_column(String(512))
    is_withdrawn: Mapped[bool] = mapped_column(server_default=false())
    # Null until a catalog version includes the set.
    first_published_at: Mapped[datetime.datetime | None] = mapped_column(UtcDateTime, index=True)


class SetDetailsRow(Base):
    __tablename__ = "set_details"

    set_number: Mapped[str] = mapped_column(ForeignKey(SetRow.set_number), primary_key=True)
    retail_usd: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    retail_gbp: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    retail_eur: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    retail_cad: Mapped[Decimal | None] = mapped_column(Numeric(10, 2))
    launch_date: Mapped[datetime.date | None]
    exit_date: Mapped[datetime.date | None]
    owner_count: Mapped[int | None]
    wishlist_count: Mapped[int | None]


class SetBarcodeRow(Base):
    __tablename__ = "set_barcodes"

    set_number: Mapped[str] = mapped_column(ForeignKey(SetRow.set_number), primary_key=True)
    barcode: Mapped[str] = mapped_column(String(13), primary_key=True, index=True)


class MinifigRow(Base):
    __tablename__ = "minifigs"

    fig_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    name: Mapped[str] = mapped_column(String(512))
    image_url: Mapped[str | None] = mapped_column(String(512))
    is_withdrawn: Mapped[bool] = mapped_column(server_default=false())


class SetMinifigRow(Base):
    """A figure packed directly in a set, not in one of its inner sets."""

    __tablename__ = "set_minifigs"

    set_number: Mapped[str] = mapped_column(ForeignKey(SetRow.set_number), primary_key=True)
    fig_id: Mapped[str] = mapped_column(ForeignKey(MinifigRow.fig_id), primary_key=True)
    quantity: Mapped[int]


class InnerSetRow(Base):
    __tablename__ = "inner_sets"

    set_number: Mapped[str] = mapped_column(ForeignKey(SetRow.set_number), primary_key=True)
    inner_set_number: Mapped[str] = mapped_column(ForeignKey(SetRow.set_number), primary_key=True)
    quantity: Mapped[int]


class ExternalIdRow(Base):
    """The identifier of a set or figure in another catalog; see `ExternalSystem`."""

    __tablename__ = "external_ids"

    kind: Mapped[str] = mapped_column(String(8), primary_key=True)
    ref_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    external_system: Mapped[str] = mapped_column(String(8), primary_key=True)
    external_id: Mapped[str] = mapped_column(String(64), primary_key=True)


class BagCodeRow(Base):
    """Publication matches `series` and `name` to a set, so a later catalog can fill a gap."""

    __tablename__ = "bag_codes"

    code: Mapped[str] = mapped_column(String(7), primary_key=True)
    series: Mapped[str] = mapped_column(String(128))
    release_year: Mapped[int | None]
    name: Mapped[str] = mapped_column(String(512))
    is_withdrawn: Mapped[bool] = mapped_column(server_default=false())
