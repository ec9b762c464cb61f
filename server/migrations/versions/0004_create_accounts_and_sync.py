"""Create Apple identities, synced records and usage events"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def build_user_key() -> sa.Column[UUID]:
    return sa.Column(
        "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "merged_into_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
        ),
    )
    op.create_table(
        "apple_identities",
        build_user_key(),
        sa.Column("subject", sa.Text(), nullable=False, unique=True),
        sa.Column("refresh_token", sa.Text(), nullable=False),
    )
    op.create_table(
        "used_nonces",
        sa.Column("digest", sa.Text(), primary_key=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "pending_revocations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("refresh_token", sa.Text(), nullable=False),
    )
    op.create_table(
        "sync_records",
        build_user_key(),
        sa.Column("collection", sa.Text(), primary_key=True),
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("schema_version", sa.Integer(), nullable=False),
        sa.Column("data", sa.Text()),
        sa.Column("applied_changes", postgresql.JSONB(), nullable=False),
        sa.Index("ix_sync_records_user_id_revision", "user_id", "revision"),
    )
    op.create_table(
        "pregenerated_texts",
        build_user_key(),
        sa.Column("context_digest", sa.Text(), nullable=False),
        sa.Column("text", postgresql.JSONB(), nullable=False),
    )
    op.create_table(
        "event_counts",
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("country", sa.Text(), primary_key=True),
        sa.Column("count", sa.BigInteger(), nullable=False),
    )
    op.create_table(
        "tracked_events",
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("advertising_id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("tracked_events")
    op.drop_table("event_counts")
    op.drop_table("pregenerated_texts")
    op.drop_table("sync_records")
    op.drop_table("pending_revocations")
    op.drop_table("used_nonces")
    op.drop_table("apple_identities")
    op.drop_column("users", "merged_into_id")
