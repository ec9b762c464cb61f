from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class QuotaUsage(Base):
    """A user's latest quota day. Its row lock serializes that user's quota operations."""

    __tablename__ = "quota_usages"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    ai_calls: Mapped[int]
    resets_at: Mapped[datetime]
    timezone: Mapped[str]


class QuotaReservation(Base):
    """An AI call in progress. It counts towards the limit until it expires."""

    __tablename__ = "quota_reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
