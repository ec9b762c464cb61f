from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.daily.schemas import DailyEntry, DailyRequest
from manhal.errors import ServiceUnavailableError

router = APIRouter(tags=["daily"])


@router.post("/daily")
async def get_daily_entry(request: DailyRequest, user: CurrentUser) -> DailyEntry:
    """Return the user's entry for a date and language, generating it on the first request."""
    raise ServiceUnavailableError("Daily selection is not available.")
