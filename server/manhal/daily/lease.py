"""Lets one request at a time generate an entry, across processes.

A lease is a row and not a lock, so no database connection is held while a model writes.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.service import lock_user
from manhal.daily import repository
from manhal.daily.models import DailyGeneration, DailySelection
from manhal.daily.repository import EntryKey
from manhal.daily.schemas import DailyStatus
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.select import Selection
from manhal.generation.daily_text import DailyText


@dataclass(frozen=True, kw_only=True)
class Lease:
    key: EntryKey
    expires_at: datetime
    selection: DailySelection
    recent_texts: list[DailyText]


def is_leased(generation: DailyGeneration | None) -> bool:
    return (
        generation is not None
        and generation.status == DailyStatus.PENDING
        and generation.lease_expires_at > datetime.now(UTC)
    )


def is_ready(generation: DailyGeneration | None) -> bool:
    return generation is not None and generation.status == DailyStatus.READY


async def acquire_lease(
    session: AsyncSession,
    key: EntryKey,
    duration: timedelta,
    select_verse: Callable[[list[ShownVerse]], Selection],
) -> Lease | None:
    """Select the date's verse if it has none. Return None if the entry is ready or leased."""
    # The lock covers all dates, so that two of them cannot draw the same verse.
    await lock_user(session, key.user_id)
    stored = await repository.load_entry(session, key)
    if stored is None:
        history = await repository.load_history(session, key)
        selection = await repository.insert_selection(session, key, select_verse(history))
    elif is_ready(stored.generation) or is_leased(stored.generation):
        return None
    else:
        selection = stored.selection
    expires_at = datetime.now(UTC) + duration
    await repository.start_lease(session, key, expires_at)
    return Lease(
        key=key,
        expires_at=expires_at,
        selection=selection,
        recent_texts=await repository.load_recent_texts(session, key),
    )
