"""A client of the Sign in with Apple REST API."""

import time
from dataclasses import dataclass, field
from http import HTTPStatus

import httpx
import jwt

from manhal.auth.apple.errors import AppleUnavailableError, InvalidAppleCredentialError
from manhal.auth.apple.gateway import AppleGrant, AppleSignInGateway, UnconfiguredAppleSignIn
from manhal.auth.apple.identity_token import APPLE_ORIGIN, IdentityTokenVerifier
from manhal.auth.apple.schemas import AppleSignInRequest
from manhal.auth.apple.settings import AppleSignInSettings
from manhal.billing.settings import APPLICATION_ID

REQUEST_TIMEOUT_SECONDS = 8
CLIENT_SECRET_LIFETIME_SECONDS = 300


@dataclass(frozen=True)
class SigningKey:
    team_id: str
    key_id: str
    private_key: str = field(repr=False)


class AppleSignInClient:
    def __init__(self, signing_key: SigningKey, origin: str = APPLE_ORIGIN) -> None:
        self._signing_key = signing_key
        self._origin = origin
        self._verifier = IdentityTokenVerifier(APPLICATION_ID, origin)
        self._ssl_context = httpx.create_ssl_context()

    async def verify_credential(self, credential: AppleSignInRequest) -> AppleGrant:
        subject = await self._verifier.verify_token(credential.identity_token, credential.nonce)
        grant = await self._exchange_code(credential.authorization_code)
        if grant.subject != subject:
            raise InvalidAppleCredentialError("authorizationCode belongs to another subject")
        return grant

    async def revoke_grant(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        response = await self._post_form("/auth/revoke", form)
        if not response.is_success:
            raise AppleUnavailableError(f"/auth/revoke returned status {response.status_code}")

    async def _exchange_code(self, code: str) -> AppleGrant:
        form = {"code": code, "grant_type": "authorization_code"}
        response = await self._post_form("/auth/token", form)
        try:
            body = response.json()
            if response.status_code == HTTPStatus.BAD_REQUEST and body["error"] == "invalid_grant":
                raise InvalidAppleCredentialError("authorizationCode is used or expired")
            # This token came from Apple over TLS, so its signature adds nothing.
            claims = jwt.decode(body["id_token"], options={"verify_signature": False})
            return AppleGrant(claims["sub"], body["refresh_token"])
        except (ValueError, KeyError, jwt.PyJWTError) as error:
            message = f"/auth/token returned status {response.status_code} without a grant"
            raise AppleUnavailableError(message) from error

    async def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        credentials = {"client_id": APPLICATION_ID, "client_secret": self._sign_client_secret()}
        try:
            async with httpx.AsyncClient(
                timeout=REQUEST_TIMEOUT_SECONDS, verify=self._ssl_context
            ) as client:
                return await client.post(self._origin + path, data=credentials | form)
        except httpx.HTTPError as error:
            raise AppleUnavailableError(f"{path} failed: {type(error).__name__}") from error

    def _sign_client_secret(self) -> str:
        key, issued_at = self._signing_key, int(time.time())
        claims = {
            "iss": key.team_id,
            "sub": APPLICATION_ID,
            "aud": APPLE_ORIGIN,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, key.private_key, "ES256", headers={"kid": key.key_id})


def build_apple_sign_in(settings: AppleSignInSettings) -> AppleSignInGateway:
    if not (settings.team_id and settings.key_id and settings.private_key):
        return UnconfiguredAppleSignIn()
    private_key = settings.private_key.get_secret_value()
    return AppleSignInClient(SigningKey(settings.team_id, settings.key_id, private_key))
