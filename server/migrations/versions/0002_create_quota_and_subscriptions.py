"""Create quota and subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "quota_usages",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("ai_calls", sa.Integer(), nullable=False),
        sa.Column("resets_at", TIMESTAMP, nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
    )
    op.create_table(
        "quota_reservations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.Text(), primary_key=True),
        sa.Column("environment", sa.Text(), primary_key=True),
        sa.Column("store_id", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("period_started_at", TIMESTAMP, nullable=False),
        sa.Column("period_expires_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("period_observed_at", TIMESTAMP, nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("renewal_state", sa.Text()),
        sa.Column("renewal_observed_at", TIMESTAMP),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("grace_expires_at", TIMESTAMP),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False, index=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("access_ends_at", TIMESTAMP, index=True),
        sa.Column("carried_ai_calls", sa.Integer()),
        sa.Column("carried_resets_at", TIMESTAMP),
        sa.Column("carried_timezone", sa.Text()),
    )


def downgrade() -> None:
    op.drop_table("subscriptions")
    op.drop_table("quota_reservations")
    op.drop_table("quota_usages")
