"""Carries a day's usage between accounts, so that changing account earns no calls."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from manhal.quota.day import QuotaDay, advance_day, merge_days
from manhal.quota.repository import count_reservations, lock_day, lock_stored_day, save_day


async def export_day(session: AsyncSession, user_id: UUID, now: datetime) -> QuotaDay | None:
    """Lock and return the user's day, with calls in progress counted as used."""
    day = await lock_stored_day(session, user_id)
    if day is None:
        return None
    return replace(day, ai_calls=day.ai_calls + await count_reservations(session, user_id, now))


async def import_day(
    session: AsyncSession, user_id: UUID, carried_day: QuotaDay | None, now: datetime
) -> None:
    if carried_day is None:
        return
    # An ended day still fixes the next reset. Otherwise a subscription passed along accounts whose
    # days end an hour apart would get a new allowance every hour.
    carried_day = advance_day(carried_day, ZoneInfo(carried_day.timezone), now)
    own_day = await lock_day(session, user_id, carried_day)
    await save_day(session, user_id, merge_days(own_day, carried_day, now))
