from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from manhal.auth.errors import UnauthorizedError
from manhal.auth.models import User
from manhal.auth.service import authenticate_token
from manhal.dependencies import AppDependencies, AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(
    credentials: BearerCredentials, settings: AppSettings, dependencies: AppDependencies
) -> User:
    if credentials is None:
        raise UnauthorizedError("A bearer token is required.")
    user = await authenticate_token(dependencies.database, credentials.credentials, settings.auth)
    await dependencies.rate_limiter.count_request(
        settings.rate_limit.per_user, "user", str(user.id)
    )
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
"""The authenticated, rate-limited caller. It holds no database connection."""
