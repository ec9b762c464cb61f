"""Authentication of Pub/Sub push requests."""

import asyncio

import jwt

from manhal.billing.errors import InvalidNotificationError, StoreUnavailableError

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
KEYS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class PushAuthenticator:
    def __init__(
        self,
        audience: str,
        email: str,
        keys_url: str = "https://www.googleapis.com/oauth2/v3/certs",
    ) -> None:
        self._audience = audience
        self._email = email
        self._key_client = jwt.PyJWKClient(keys_url, timeout=KEYS_TIMEOUT_SECONDS)

    async def verify_token(self, token: str | None) -> None:
        if token is None:
            raise InvalidNotificationError("Authorization header has no bearer token")
        try:
            key = await asyncio.to_thread(self._key_client.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                audience=self._audience,
                issuer=ISSUERS,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise StoreUnavailableError("Google's signing keys are unreachable") from error
        except jwt.PyJWTError as error:
            message = f"bearer token was rejected: {type(error).__name__}"
            raise InvalidNotificationError(message) from error
        # Any Google Cloud project can obtain a token for our audience.
        if claims.get("email") != self._email or claims.get("email_verified") is not True:
            raise InvalidNotificationError("bearer token's email is not the push service account")
