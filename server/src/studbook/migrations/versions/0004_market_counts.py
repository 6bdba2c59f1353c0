"""Add the weekly sale count of an observation, and the latest listing count of an attempt."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("price_observations", sa.Column("weekly_sale_count", sa.Integer))
    op.add_column("market_attempts", sa.Column("listed_count", sa.Integer))
    op.add_column("market_attempts", sa.Column("listed_count_date", sa.Date))


def downgrade() -> None:
    op.drop_column("market_attempts", "listed_count_date")
    op.drop_column("market_attempts", "listed_count")
    op.drop_column("price_observations", "weekly_sale_count")
