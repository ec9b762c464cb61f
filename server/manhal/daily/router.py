from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.daily.schemas import DailyEntry, DailyRequest
from manhal.daily.service import DailyEntryService
from manhal.dependencies import AppDependencies, AppSettings
from manhal.http.timezone import ClientTimezone
from manhal.quota.errors import QUOTA_RESPONSES

router = APIRouter(tags=["daily"])


@router.post("/daily", responses=QUOTA_RESPONSES)
async def get_daily_entry(
    request: DailyRequest,
    user: CurrentUser,
    zone: ClientTimezone,
    settings: AppSettings,
    dependencies: AppDependencies,
) -> DailyEntry:
    """Return the user's entry for a date and language, generating it on the first request."""
    service = DailyEntryService(
        dependencies=dependencies,
        generation_timeout_seconds=settings.llm.generation_timeout_seconds,
        uses_pregeneration=settings.llm.base_url is not None and user.auth_provider == "apple",
        user=user,
        zone=zone,
        request=request,
    )
    return await service.get_or_generate_entry()
