from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.billing.entitlement import HAS_ACTIVE_SUBSCRIPTION
from manhal.database.query_pool import AnyRow
from manhal.quota.day import QuotaDay, advance_day, start_day
from manhal.quota.models import QuotaReservation, QuotaUsage
from manhal.realtime.events import NOTIFY_CALL, EventType, build_payload

# Built once, because building a statement takes longer than running it.
DAY_QUERY = select(QuotaUsage.ai_calls, QuotaUsage.resets_at, QuotaUsage.timezone).where(
    QuotaUsage.user_id == bindparam("user_id")
)
USAGE_QUERY = DAY_QUERY.add_columns(HAS_ACTIVE_SUBSCRIPTION.label("is_subscriber"))
LOCK_DAY_QUERY = DAY_QUERY.with_for_update()
SAVE_DAY_STATEMENT = (
    update(QuotaUsage)
    .where(QuotaUsage.user_id == bindparam("owner_id"))
    .returning(NOTIFY_CALL)
    .execution_options(dml_strategy="core_only")
)
RESERVATION_COUNT_QUERY = select(func.count()).where(
    QuotaReservation.user_id == bindparam("user_id"), QuotaReservation.expires_at > bindparam("now")
)
UNLOCKED_RESERVATION_QUERY = (
    select(QuotaReservation.id)
    .where(QuotaReservation.id == bindparam("reservation_id"))
    .with_for_update(skip_locked=True)
)
DELETE_RESERVATION_STATEMENT = (
    delete(QuotaReservation)
    .where(QuotaReservation.id.in_(UNLOCKED_RESERVATION_QUERY))
    .returning(QuotaReservation.id)
    .execution_options(dml_strategy="core_only")
)
DELETE_EXPIRED_STATEMENT = (
    delete(QuotaReservation)
    .where(
        QuotaReservation.user_id == bindparam("user_id"),
        QuotaReservation.expires_at <= bindparam("now"),
    )
    .execution_options(dml_strategy="core_only")
)


def read_day(row: AnyRow) -> QuotaDay:
    return QuotaDay(row.ai_calls, row.resets_at.astimezone(UTC), row.timezone)


async def lock_stored_day(session: AsyncSession, user_id: UUID) -> QuotaDay | None:
    row = (await session.execute(LOCK_DAY_QUERY, {"user_id": user_id})).one_or_none()
    return read_day(row) if row else None


async def lock_day(session: AsyncSession, user_id: UUID, initial_day: QuotaDay) -> QuotaDay:
    """Lock and return the user's stored day, which is `initial_day` if there was none."""
    while (day := await lock_stored_day(session, user_id)) is None:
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
    payload = build_payload(user_id, EventType.USAGE)
    parameters = {"owner_id": user_id, "payload": payload, **asdict(day)}
    await session.execute(SAVE_DAY_STATEMENT, parameters)


async def count_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> int:
    result = await session.execute(RESERVATION_COUNT_QUERY, {"user_id": user_id, "now": now})
    return result.scalar_one()


async def delete_reservation(session: AsyncSession, reservation_id: UUID) -> bool:
    """Return whether this call deleted it. A row locked by a confirmation is skipped."""
    parameters = {"reservation_id": reservation_id}
    return await session.scalar(DELETE_RESERVATION_STATEMENT, parameters) is not None


async def _delete_expired_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await session.execute(DELETE_EXPIRED_STATEMENT, {"user_id": user_id, "now": now})
