"""The session token: a JWT that names the user."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt

from manhal.auth.errors import UnauthorizedError
from manhal.auth.settings import AuthSettings

ALGORITHM = "HS256"


def encode_access_token(user_id: UUID, issued_at: datetime, settings: AuthSettings) -> str:
    expires_at = issued_at + timedelta(days=settings.token_lifetime_days)
    claims = {"sub": str(user_id), "iat": issued_at, "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_access_token(token: str, settings: AuthSettings) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            # The issuing server's clock can be ahead of this one's.
            options={"require": ["sub", "exp"], "verify_iat": False},
        )
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("The bearer token is invalid or expired.") from error
