"""Create the leaderboard and push notification tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from studbook.migrations import create_table

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_table(
        "leaderboard_entries",
        sa.Column("anon_id", sa.Uuid(native_uuid=False), primary_key=True),
        sa.Column("value_band", sa.Integer, nullable=False),
        sa.Column("set_count", sa.Integer, nullable=False),
    )
    create_table(
        "leaderboard_band_totals",
        sa.Column("value_band", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("entry_count", sa.Integer, nullable=False, server_default="0"),
    )
    create_table(
        "leaderboard_score_totals",
        sa.Column("value_band", sa.Integer, primary_key=True),
        sa.Column("set_count", sa.Integer, primary_key=True),
        sa.Column("entry_count", sa.Integer, nullable=False),
    )
    create_table(
        "push_tokens",
        sa.Column("token", sa.String(255), primary_key=True),
        sa.Column("notified_until", mysql.DATETIME(fsp=6), index=True),
    )
    create_table(
        "push_tickets",
        sa.Column("ticket_id", sa.String(64), primary_key=True),
        sa.Column(
            "token",
            sa.String(255),
            sa.ForeignKey("push_tokens.token", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
    )


def downgrade() -> None:
    for table_name in (
        "push_tickets",
        "push_tokens",
        "leaderboard_score_totals",
        "leaderboard_band_totals",
        "leaderboard_entries",
    ):
        op.drop_table(table_name)
