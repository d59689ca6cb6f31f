"""Add players.account_deleted_at and coupons.has_discarded_columns"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("players", sa.Column("account_deleted_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE players SET account_deleted_at = deactivated_at WHERE user_id IS NULL")
    op.add_column(
        "coupons",
        sa.Column("has_discarded_columns", sa.Boolean(), server_default="false", nullable=False),
    )
