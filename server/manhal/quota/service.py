from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from manhal.billing.entitlement import has_active_subscription
from manhal.database.engine import Database
from manhal.quota.day import QuotaDay, get_daily_limit, get_local_date
from manhal.quota.repository import USAGE_QUERY, lock_current_day, read_day
from manhal.quota.schemas import Usage


async def load_usage(database: Database, user_id: UUID, zone: ZoneInfo) -> Usage:
    now = datetime.now(UTC)
    rows = await database.queries.fetch_rows(USAGE_QUERY, {"user_id": user_id, "now": now})
    if rows and rows[0].resets_at > now:
        return describe_usage(read_day(rows[0]), rows[0].is_subscriber)
    async with database.begin() as session:
        day = await lock_current_day(session, user_id, zone, now)
        return describe_usage(day, await has_active_subscription(session, user_id, now))


def describe_usage(day: QuotaDay, is_subscriber: bool) -> Usage:
    return Usage(
        date=get_local_date(day),
        ai_calls=day.ai_calls,
        daily_limit=get_daily_limit(is_subscriber),
        is_subscriber=is_subscriber,
        resets_at=day.resets_at,
    )
