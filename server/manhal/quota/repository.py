from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.quota.day import QuotaDay, advance_day, start_day
from manhal.quota.models import QuotaReservation, QuotaUsage
from manhal.realtime.events import EventType, publish_event


async def load_day(session: AsyncSession, user_id: UUID, *, lock: bool) -> QuotaDay | None:
    query = select(QuotaUsage.ai_calls, QuotaUsage.resets_at, QuotaUsage.timezone).where(
        QuotaUsage.user_id == user_id
    )
    row = (await session.execute(query.with_for_update() if lock else query)).one_or_none()
    return QuotaDay(row.ai_calls, row.resets_at.astimezone(UTC), row.timezone) if row else None


async def lock_day(session: AsyncSession, user_id: UUID, initial_day: QuotaDay) -> QuotaDay:
    """Lock and return the user's stored day, which is `initial_day` if there was none."""
    while (day := await load_day(session, user_id, lock=True)) is None:
        statement = insert(QuotaUsage).values(user_id=user_id, **asdict(initial_day))
        await session.execute(statement.on_conflict_do_nothing())
    return day


async def lock_current_day(
    session: AsyncSession, user_id: UUID, zone: ZoneInfo, now: datetime
) -> QuotaDay:
    """Lock and return the day that contains `now`, starting it if the stored one has ended."""
    stored_day = await lock_day(session, user_id, start_day(zone, now))
    day = advance_day(stored_day, zone, now)
    if day != stored_day:
        await save_day(session, user_id, day)
        await _delete_expired_reservations(session, user_id, now)
    return day


async def save_day(session: AsyncSession, user_id: UUID, day: QuotaDay) -> None:
    """Every change of a user's usage passes through here. The caller holds the row lock."""
    await session.execute(update(QuotaUsage).filter_by(user_id=user_id).values(**asdict(day)))
    await publish_event(session, user_id, EventType.USAGE)


async def count_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> int:
    query = select(func.count()).where(
        QuotaReservation.user_id == user_id, QuotaReservation.expires_at > now
    )
    return (await session.execute(query)).scalar_one()


async def delete_reservation(session: AsyncSession, reservation_id: UUID) -> bool:
    """Return whether this call deleted it. A row locked by a confirmation is skipped."""
    unlocked_id = (
        select(QuotaReservation.id)
        .where(QuotaReservation.id == reservation_id)
        .with_for_update(skip_locked=True)
    )
    statement = delete(QuotaReservation).where(QuotaReservation.id.in_(unlocked_id))
    return await session.scalar(statement.returning(QuotaReservation.id)) is not None


async def _delete_expired_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await session.execute(
        delete(QuotaReservation).where(
            QuotaReservation.user_id == user_id, QuotaReservation.expires_at <= now
        )
    )
