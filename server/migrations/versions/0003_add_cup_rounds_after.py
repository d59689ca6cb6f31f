"""Add cups.rounds_after"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("cups", sa.Column("rounds_after", sa.DateTime(timezone=True)))
    op.execute("UPDATE cups SET rounds_after = created_at")
    op.alter_column("cups", "rounds_after", nullable=False)
