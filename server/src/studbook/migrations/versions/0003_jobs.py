"""Create the tables in which the daily job counts calls and remembers attempts."""

import sqlalchemy as sa
from alembic import op

from studbook.migrations import create_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_table(
        "source_call_counts",
        sa.Column("source_name", sa.String(128), primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("call_count", sa.Integer, nullable=False),
    )
    create_table(
        "market_attempts",
        sa.Column("source", sa.String(16), primary_key=True),
        sa.Column("kind", sa.String(8), primary_key=True),
        sa.Column("ref_id", sa.String(64), primary_key=True),
        sa.Column("attempted_on", sa.Date, nullable=False),
        sa.Column("miss_count", sa.Integer, nullable=False),
        sa.Column("last_quote_date", sa.Date),
        sa.Column("market_id", sa.String(64)),
    )


def downgrade() -> None:
    op.drop_table("market_attempts")
    op.drop_table("source_call_counts")
