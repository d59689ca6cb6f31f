"""Create cups"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "cups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("admit_top_n", sa.Integer(), nullable=False),
        sa.Column("admit_after_matchday", sa.Integer(), nullable=False),
        sa.Column("group_count", sa.Integer(), nullable=False),
        sa.Column("group_size", sa.Integer(), nullable=False),
        sa.Column("qualifiers_per_group", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "setup",
                "groups",
                "knockout",
                "finished",
                name="cupstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("eligible_player_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'setup') = (eligible_player_ids IS NULL)", name=op.f("ck_cups_admission")
        ),
        sa.CheckConstraint(
            "admit_after_matchday BETWEEN 1 AND 999", name=op.f("ck_cups_matchday_range")
        ),
        sa.CheckConstraint("admit_top_n <= 64", name=op.f("ck_cups_entrant_count")),
        sa.CheckConstraint(
            "admit_top_n = group_count * group_size", name=op.f("ck_cups_full_groups")
        ),
        sa.CheckConstraint(
            "group_count * qualifiers_per_group >= 2", name=op.f("ck_cups_qualifier_count")
        ),
        sa.CheckConstraint("group_size >= 2", name=op.f("ck_cups_group_size")),
        sa.CheckConstraint(
            "qualifiers_per_group BETWEEN 1 AND group_size",
            name=op.f("ck_cups_qualifiers_per_group"),
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_cups_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["league_id"], ["leagues.id"], name=op.f("fk_cups_league_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_cups_season_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cups")),
    )
    op.create_index(op.f("ix_cups_category_id"), "cups", ["category_id"], unique=False)
    op.create_index(op.f("ix_cups_league_id"), "cups", ["league_id"], unique=False)
    op.create_index(op.f("ix_cups_season_id"), "cups", ["season_id"], unique=False)
    op.create_table(
        "cup_entrants",
        sa.Column("cup_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("seed", sa.Integer(), nullable=False),
        sa.Column("group_no", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cup_id"], ["cups.id"], name=op.f("fk_cup_entrants_cup_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["player_id"],
            ["players.id"],
            name=op.f("fk_cup_entrants_player_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("cup_id", "player_id", name=op.f("pk_cup_entrants")),
        sa.UniqueConstraint("cup_id", "seed", name=op.f("uq_cup_entrants_cup_id_seed")),
    )
    op.create_index(op.f("ix_cup_entrants_player_id"), "cup_entrants", ["player_id"], unique=False)
    op.create_table(
        "cup_ties",
        sa.Column("cup_id", sa.Uuid(), nullable=False),
        sa.Column("tie_no", sa.Integer(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "group",
                "knockout",
                "final",
                name="cupstage",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("group_no", sa.Integer(), nullable=True),
        sa.Column("player_a", sa.Uuid(), nullable=True),
        sa.Column("player_b", sa.Uuid(), nullable=True),
        sa.Column("points_a", sa.Integer(), nullable=True),
        sa.Column("points_b", sa.Integer(), nullable=True),
        sa.Column("winner", sa.Uuid(), nullable=True),
        sa.Column(
            "tiebreak",
            sa.Enum(
                "rank",
                "seed",
                name="tiebreak",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "winner IN (player_a, player_b)", name=op.f("ck_cup_ties_winner_is_a_player")
        ),
        sa.ForeignKeyConstraint(
            ["cup_id"], ["cups.id"], name=op.f("fk_cup_ties_cup_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["player_a"], ["players.id"], name=op.f("fk_cup_ties_player_a")),
        sa.ForeignKeyConstraint(["player_b"], ["players.id"], name=op.f("fk_cup_ties_player_b")),
        sa.PrimaryKeyConstraint("cup_id", "tie_no", name=op.f("pk_cup_ties")),
    )
    op.create_index(op.f("ix_cup_ties_player_a"), "cup_ties", ["player_a"], unique=False)
    op.create_index(op.f("ix_cup_ties_player_b"), "cup_ties", ["player_b"], unique=False)
