"""Neither table refers to an account."""

import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class EventCount(Base):
    """How often an event happened in a country on a UTC date."""

    __tablename__ = "event_counts"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int] = mapped_column(BigInteger)


class TrackedEvent(Base):
    """An event that happened at least once on a device whose user consented to tracking."""

    __tablename__ = "tracked_events"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    advertising_id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
