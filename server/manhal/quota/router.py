from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies
from manhal.http.timezone import ClientTimezone
from manhal.quota.schemas import Usage
from manhal.quota.service import load_usage

router = APIRouter(tags=["quota"])


@router.get("/usage")
async def get_usage(
    user: CurrentUser, zone: ClientTimezone, dependencies: AppDependencies
) -> Usage:
    """Return the AI calls charged in the current quota day, and the limit."""
    return await load_usage(dependencies.database, user.id, zone)
