from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class CachedCommentary(Base):
    """Shared by all users."""

    __tablename__ = "commentaries"

    verse_key: Mapped[str] = mapped_column(primary_key=True)
    level: Mapped[str] = mapped_column(primary_key=True)
    language: Mapped[str] = mapped_column(primary_key=True)
    generator_version: Mapped[str] = mapped_column(primary_key=True)
    # A `CommentaryContent`, or null while one request holds the lease and generates it.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The expiry also identifies the lease.
    lease_expires_at: Mapped[datetime]
