import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, ForeignKeyConstraint, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class DailySelection(Base):
    """A user's verse for one date, which every language shares."""

    __tablename__ = "daily_selections"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    verse_key: Mapped[str]
    # A `SelectionReason`.
    reason: Mapped[dict[str, str]] = mapped_column(JSONB)
    related_verse_key: Mapped[str]
    quranic_dua_id: Mapped[str]
    upcoming_verse_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class DailyGeneration(Base):
    """The text for a selection in one language. The parts are empty until `status` is ready."""

    __tablename__ = "daily_generations"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "date"],
            [DailySelection.user_id, DailySelection.date],
            ondelete="CASCADE",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    language: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[str]
    # While pending, one request holds a lease on the row. The expiry also identifies that lease.
    lease_expires_at: Mapped[datetime.datetime]
    reflection: Mapped[str] = mapped_column(default="")
    journal_prompt: Mapped[str] = mapped_column(default="")
    practice: Mapped[str] = mapped_column(default="")
    dua: Mapped[str] = mapped_column(default="")
