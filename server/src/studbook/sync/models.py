import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from studbook.database import Base, UtcDateTime


class PublishedRow(Base):
    """The JSON that clients hold for one catalog row, and the version in which it last changed."""

    __tablename__ = "published_rows"

    section: Mapped[str] = mapped_column(String(16), primary_key=True)
    row_key: Mapped[str] = mapped_column(String(96), primary_key=True)
    published_at: Mapped[datetime.datetime] = mapped_column(UtcDateTime)
    input_hash: Mapped[str] = mapped_column(String(16))
    content: Mapped[str] = mapped_column(Text)


class CatalogVersionRow(Base):
    __tablename__ = "catalog_versions"

    published_at: Mapped[datetime.datetime] = mapped_column(UtcDateTime, primary_key=True)
    catalog_id: Mapped[str] = mapped_column(String(36))
    # When every valuation and price history was last recomputed.
    revalued_at: Mapped[datetime.datetime] = mapped_column(UtcDateTime)
    # A hash of the field names in the version's pages.
    page_format: Mapped[str | None] = mapped_column(String(64))
    # MySQL's creation time of this table, which a restore from a dump changes.
    table_created_at: Mapped[datetime.datetime | None]


class CatalogPageRow(Base):
    __tablename__ = "catalog_pages"

    published_at: Mapped[datetime.datetime] = mapped_column(
        UtcDateTime,
        ForeignKey(CatalogVersionRow.published_at, ondelete="CASCADE"),
        primary_key=True,
    )
    page_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Null on the last page, which every sync receives.
    newest_row_at: Mapped[datetime.datetime | None] = mapped_column(UtcDateTime)
    gzip_body: Mapped[bytes] = mapped_column(MEDIUMBLOB)
