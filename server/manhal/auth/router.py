from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.auth.schemas import AuthSession
from manhal.auth.service import create_user, issue_session
from manhal.dependencies import AppSettings, RequestSession
from manhal.http.rate_limits import SIGN_IN_RATE_LIMIT

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/guest", dependencies=[SIGN_IN_RATE_LIMIT])
async def create_guest_session(session: RequestSession, settings: AppSettings) -> AuthSession:
    user = await create_user(session, "guest")
    return await issue_session(session, user.id, settings.auth)


@router.post("/refresh")
async def refresh_session(
    user: CurrentUser, session: RequestSession, settings: AppSettings
) -> AuthSession:
    """Exchange an unexpired token for one with a full lifetime."""
    return await issue_session(session, user.id, settings.auth)
