from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class SyncRecord(Base):
    """The latest version of a phone record. A tombstone keeps its row, without `data`."""

    __tablename__ = "sync_records"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # Increases with each of the user's writes, so the highest one is the user's counter.
    revision: Mapped[int] = mapped_column(BigInteger)
    schema_version: Mapped[int]
    # Serialized JSON. JSONB cannot hold NUL, which a user can paste into a journal entry.
    data: Mapped[str | None]
    # The latest applied changes as [changeId, editCount], oldest first.
    applied_changes: Mapped[list[tuple[str, int]]] = mapped_column(JSONB)
