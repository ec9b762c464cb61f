"""Add the size of each user's synced records"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("synced_byte_count", sa.BigInteger(), nullable=False, server_default="0")
    )
    op.execute(
        """
        UPDATE users SET synced_byte_count = sizes.byte_count FROM (
            SELECT user_id, sum(256 + coalesce(octet_length(data), 0)) AS byte_count
            FROM sync_records GROUP BY user_id
        ) AS sizes WHERE sizes.user_id = users.id
        """
    )


def downgrade() -> None:
    op.drop_column("users", "synced_byte_count")
