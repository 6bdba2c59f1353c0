"""Date leaderboard entries, record each version's origin, and drop future-dated rates."""

import datetime

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    today = datetime.datetime.now(datetime.UTC).date()
    op.add_column(
        "leaderboard_entries",
        sa.Column("posted_on", sa.Date, nullable=False, server_default=today.isoformat()),
    )
    op.alter_column("leaderboard_entries", "posted_on", server_default=None)
    op.create_index("ix_leaderboard_entries_posted_on", "leaderboard_entries", ["posted_on"])
    op.add_column("catalog_versions", sa.Column("page_format", sa.String(64)))
    op.add_column("catalog_versions", sa.Column("table_created_at", sa.DateTime))
    op.execute("DELETE FROM fx_rates WHERE date > UTC_DATE() + INTERVAL 1 DAY")


def downgrade() -> None:
    op.drop_column("catalog_versions", "table_created_at")
    op.drop_column("catalog_versions", "page_format")
    op.drop_column("leaderboard_entries", "posted_on")
