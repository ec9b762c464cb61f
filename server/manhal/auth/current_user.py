from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from manhal.auth.errors import UnauthorizedError
from manhal.auth.service import AuthenticatedUser, authenticate_token
from manhal.dependencies import get_dependencies, get_settings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(
    credentials: BearerCredentials, connection: HTTPConnection
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError("A bearer token is required.")
    # Called directly, because every request would pay for resolving them as dependencies.
    settings, dependencies = await get_settings(connection), await get_dependencies(connection)
    user = await authenticate_token(dependencies.database, credentials.credentials, settings.auth)
    await dependencies.rate_limiter.count_request(
        settings.rate_limit.per_user, "user", str(user.id)
    )
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
"""The authenticated, rate-limited caller. It holds no database connection."""
