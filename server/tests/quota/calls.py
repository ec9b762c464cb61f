"""Spends AI calls the way that a generating domain does."""

from zoneinfo import ZoneInfo

from manhal.quota.errors import QuotaExceededError
from manhal.quota.reservation import reserve_ai_call

UTC_ZONE = ZoneInfo("UTC")


async def spend_calls(database, user_id, attempt_count, zone=UTC_ZONE):
    """Return how many of `attempt_count` calls were admitted."""
    for admitted_count in range(attempt_count):
        try:
            await (await reserve_ai_call(database, user_id, zone)).confirm()
        except QuotaExceededError:
            return admitted_count
    return attempt_count


async def count_ai_calls(client):
    return (await client.get("/usage")).json()["aiCalls"]
