"""Predicts a user's next `POST /daily` from their latest entry and their synced profile."""

from datetime import timedelta
from uuid import UUID

from pydantic import ValidationError
from pydantic_core import from_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.daily.models import DailySelection
from manhal.daily.schemas import DailyRequest
from manhal.sync.models import SyncRecord


async def load_planned_request(session: AsyncSession, user_id: UUID) -> DailyRequest | None:
    """Return None without an entry, or without a synced profile that this server understands."""
    latest_selection = await session.scalar(
        select(DailySelection)
        .filter_by(user_id=user_id)
        .order_by(DailySelection.date.desc())
        .limit(1)
    )
    profile_json = await session.scalar(
        select(SyncRecord.data).filter_by(user_id=user_id, collection="profile", id="current")
    )
    if latest_selection is None or profile_json is None:
        return None
    profile = from_json(profile_json)
    planned_fields = {
        "date": latest_selection.date + timedelta(days=1),
        "language": profile.get("uiLanguage"),
        "verseKey": latest_selection.upcoming_verse_keys[0],
    }
    try:
        # The profile and the request name their shared fields alike.
        return DailyRequest.model_validate(profile | planned_fields)
    except ValidationError:
        return None
