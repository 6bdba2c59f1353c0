"""Create the catalog, price and publication tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from studbook.migrations import create_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    _create_catalog_tables()
    _create_price_tables()
    _create_publication_tables()


def downgrade() -> None:
    for table_name in (
        "sets_of_day",
        "discover_lists",
        "catalog_pages",
        "catalog_versions",
        "published_rows",
        "source_credits",
        "fx_rates",
        "price_observations",
        "bag_codes",
        "external_ids",
        "inner_sets",
        "set_minifigs",
        "minifigs",
        "set_barcodes",
        "set_details",
        "sets",
    ):
        op.drop_table(table_name)


def _create_set_key_column(name: str = "set_number") -> sa.Column[str]:
    return sa.Column(name, sa.String(64), sa.ForeignKey("sets.set_number"), primary_key=True)


def _create_catalog_tables() -> None:
    create_table(
        "sets",
        sa.Column("set_number", sa.String(64), primary_key=True),
        sa.Column("name", sa.String(512), nullable=False),
        sa.Column("theme", sa.String(128), nullable=False),
        sa.Column("subtheme", sa.String(128)),
        sa.Column("category", sa.String(16), nullable=False),
        sa.Column("year", sa.Integer, nullable=False),
        sa.Column("pieces", sa.Integer, nullable=False),
        sa.Column("image_url", sa.String(512)),
        sa.Column("is_withdrawn", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("first_published_at", mysql.DATETIME(fsp=6), index=True),
    )
    create_table(
        "set_details",
        _create_set_key_column(),
        sa.Column("retail_usd", sa.Numeric(10, 2)),
        sa.Column("retail_gbp", sa.Numeric(10, 2)),
        sa.Column("retail_eur", sa.Numeric(10, 2)),
        sa.Column("retail_cad", sa.Numeric(10, 2)),
        sa.Column("launch_date", sa.Date),
        sa.Column("exit_date", sa.Date),
        sa.Column("owner_count", sa.Integer),
        sa.Column("wishlist_count", sa.Integer),
    )
    create_table(
        "set_barcodes",
        _create_set_key_column(),
        sa.Column("barcode", sa.String(13), primary_key=True, index=True),
    )
    create_table(
        "minifigs",
        sa.Column("fig_id", sa.String(64), primary_key=True),
        sa.Column("name", sa.String(512), nullable=False),
        sa.Column("image_url", sa.String(512)),
        sa.Column("is_withdrawn", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    create_table(
        "set_minifigs",
        _create_set_key_column(),
        sa.Column("fig_id", sa.String(64), sa.ForeignKey("minifigs.fig_id"), primary_key=True),
        sa.Column("quantity", sa.Integer, nullable=False),
    )
    create_table(
        "inner_sets",
        _create_set_key_column(),
        _create_set_key_column("inner_set_number"),
        sa.Column("quantity", sa.Integer, nullable=False),
    )
    create_table(
        "external_ids",
        sa.Column("kind", sa.String(8), primary_key=True),
        sa.Column("ref_id", sa.String(64), primary_key=True),
        sa.Column("external_system", sa.String(8), primary_key=True),
        sa.Column("external_id", sa.String(64), primary_key=True),
    )
    create_table(
        "bag_codes",
        sa.Column("code", sa.String(7), primary_key=True),
        sa.Column("series", sa.String(128), nullable=False),
        sa.Column("release_year", sa.Integer),
        sa.Column("name", sa.String(512), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean, nullable=False, server_default=sa.false()),
    )


def _create_price_tables() -> None:
    create_table(
        "price_observations",
        sa.Column("kind", sa.String(8), primary_key=True),
        sa.Column("ref_id", sa.String(64), primary_key=True),
        sa.Column("source", sa.String(16), primary_key=True),
        sa.Column("is_asking", sa.Boolean, primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("new_price", sa.Numeric(10, 2)),
        sa.Column("used_price", sa.Numeric(10, 2)),
        sa.Column("sold_count", sa.Integer),
        sa.Column("listed_count", sa.Integer),
    )
    create_table(
        "fx_rates",
        sa.Column("currency", sa.String(3), primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("per_usd", sa.Numeric(12, 6), nullable=False),
    )


def _create_publication_tables() -> None:
    create_table(
        "source_credits",
        sa.Column("name", sa.String(128), primary_key=True),
        sa.Column("notice", sa.Text, nullable=False),
        sa.Column("url", sa.String(512)),
        sa.Column("is_simulated", sa.Boolean, nullable=False),
    )
    create_table(
        "published_rows",
        sa.Column("section", sa.String(16), primary_key=True),
        sa.Column("row_key", sa.String(96), primary_key=True),
        sa.Column("published_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("input_hash", sa.String(16), nullable=False),
        sa.Column("content", sa.Text, nullable=False),
    )
    create_table(
        "catalog_versions",
        sa.Column("published_at", mysql.DATETIME(fsp=6), primary_key=True),
        sa.Column("catalog_id", sa.String(36), nullable=False),
        sa.Column("revalued_at", mysql.DATETIME(fsp=6), nullable=False),
    )
    create_table(
        "catalog_pages",
        sa.Column(
            "published_at",
            mysql.DATETIME(fsp=6),
            sa.ForeignKey("catalog_versions.published_at", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("page_index", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("newest_row_at", mysql.DATETIME(fsp=6)),
        sa.Column("gzip_body", mysql.MEDIUMBLOB, nullable=False),
    )
    create_table(
        "discover_lists",
        sa.Column("name", sa.String(16), primary_key=True),
        sa.Column("content", sa.Text, nullable=False),
    )
    create_table(
        "sets_of_day",
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("content", sa.Text, nullable=False),
    )
