"""Create daily entries"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "daily_selections",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("verse_key", sa.Text(), nullable=False),
        sa.Column("reason", postgresql.JSONB(), nullable=False),
        sa.Column("related_verse_key", sa.Text(), nullable=False),
        sa.Column("quranic_dua_id", sa.Text(), nullable=False),
        sa.Column("upcoming_verse_keys", sa.ARRAY(sa.Text()), nullable=False),
    )
    op.create_table(
        "daily_generations",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("language", sa.Text(), primary_key=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reflection", sa.Text(), nullable=False),
        sa.Column("journal_prompt", sa.Text(), nullable=False),
        sa.Column("practice", sa.Text(), nullable=False),
        sa.Column("dua", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "date"],
            ["daily_selections.user_id", "daily_selections.date"],
            ondelete="CASCADE",
        ),
    )


def downgrade() -> None:
    op.drop_table("daily_generations")
    op.drop_table("daily_selections")
