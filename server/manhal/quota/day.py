"""The rules of a quota day."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

FREE_DAILY_LIMIT = 10
SUBSCRIBER_DAILY_LIMIT = 200
MINIMUM_DAY_LENGTH = timedelta(hours=20)


@dataclass(frozen=True)
class QuotaDay:
    ai_calls: int
    resets_at: datetime
    timezone: str


def get_daily_limit(is_subscriber: bool) -> int:
    return SUBSCRIBER_DAILY_LIMIT if is_subscriber else FREE_DAILY_LIMIT


def get_local_date(day: QuotaDay) -> date:
    return day.resets_at.astimezone(ZoneInfo(day.timezone)).date() - timedelta(days=1)


def start_day(zone: ZoneInfo, now: datetime) -> QuotaDay:
    next_date = now.astimezone(zone).date() + timedelta(days=1)
    resets_at = datetime.combine(next_date, time.min, zone).astimezone(UTC)
    return QuotaDay(ai_calls=0, resets_at=resets_at, timezone=zone.key)


def advance_day(day: QuotaDay, zone: ZoneInfo, now: datetime) -> QuotaDay:
    """Return the day that contains `now`. A new `zone` applies only once `day` has ended."""
    if now < day.resets_at:
        return day
    # Without the minimum, a client could earn a reset every hour by changing zone.
    return start_day(zone, max(now, day.resets_at + MINIMUM_DAY_LENGTH))


def merge_days(own_day: QuotaDay, carried_day: QuotaDay, now: datetime) -> QuotaDay:
    """Combine a user's day with the current `carried_day` of another account.

    The counts combine by maximum: the source keeps its count, so a sum would charge the same calls
    again each time that a subscription moves back.
    """
    if own_day.resets_at <= now:
        return carried_day
    later_day = max(own_day, carried_day, key=lambda day: day.resets_at)
    ai_calls = max(own_day.ai_calls, carried_day.ai_calls)
    return QuotaDay(ai_calls, later_day.resets_at, later_day.timezone)
