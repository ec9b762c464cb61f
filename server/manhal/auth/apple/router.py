from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.security.utils import get_authorization_scheme_param

from manhal.auth.apple.schemas import AppleSignInRequest
from manhal.auth.apple.service import sign_in_with_apple
from manhal.auth.schemas import AuthSession
from manhal.dependencies import AppDependencies, AppSettings
from manhal.http.rate_limits import SIGN_IN_RATE_LIMIT

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/apple", dependencies=[SIGN_IN_RATE_LIMIT])
async def create_apple_session(
    request: AppleSignInRequest,
    settings: AppSettings,
    dependencies: AppDependencies,
    authorization: Annotated[str | None, Header(include_in_schema=False)] = None,
) -> AuthSession:
    """Sign in with Apple. A guest's bearer token upgrades that guest, or merges it."""
    _scheme, guest_token = get_authorization_scheme_param(authorization)
    return await sign_in_with_apple(dependencies, settings.auth, request, guest_token)
