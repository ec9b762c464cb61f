from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from manhal.billing.entitlement import has_active_subscription
from manhal.quota.day import QuotaDay, get_daily_limit, get_local_date
from manhal.quota.repository import load_day, lock_current_day
from manhal.quota.schemas import Usage


async def load_usage(session: AsyncSession, user_id: UUID, zone: ZoneInfo) -> Usage:
    now = datetime.now(UTC)
    day = await load_day(session, user_id, lock=False)
    if day is None or day.resets_at <= now:
        day = await lock_current_day(session, user_id, zone, now)
    return await describe_usage(session, user_id, day, now)


async def describe_usage(
    session: AsyncSession, user_id: UUID, day: QuotaDay, now: datetime
) -> Usage:
    is_subscriber = await has_active_subscription(session, user_id, now)
    return Usage(
        date=get_local_date(day),
        ai_calls=day.ai_calls,
        daily_limit=get_daily_limit(is_subscriber),
        is_subscriber=is_subscriber,
        resets_at=day.resets_at,
    )
