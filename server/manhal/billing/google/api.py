"""A client of the Google Play Developer API."""

import time
from dataclasses import dataclass, field
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt

from manhal.billing.errors import StoreUnavailableError
from manhal.billing.google.schemas import AccessToken, SubscriptionPurchase

REQUEST_TIMEOUT_SECONDS = 8
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_RENEWAL_MARGIN_SECONDS = 60
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


@dataclass(frozen=True)
class ServiceAccount:
    email: str
    private_key: str = field(repr=False)
    token_url: str = "https://oauth2.googleapis.com/token"


class PlayDeveloperApi:
    def __init__(
        self,
        package_name: str,
        account: ServiceAccount,
        origin: str = "https://androidpublisher.googleapis.com",
    ) -> None:
        self.package_name = package_name
        self._account = account
        self._base_url = f"{origin}/androidpublisher/v3/applications/{package_name}/purchases"
        self._ssl_context = httpx.create_ssl_context()
        self._access_token = ""
        self._access_token_expiry = 0.0

    async def fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase | None:
        """Return None if Google does not know `purchase_token`."""
        path = f"/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        try:
            response = await self._send_request("GET", path)
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                return None
            return SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValueError) as error:
            raise _create_unavailable_error(error) from None

    async def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"/subscriptions/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge"
        try:
            (await self._send_request("POST", path)).raise_for_status()
        except (httpx.HTTPError, ValueError) as error:
            raise _create_unavailable_error(error) from None

    async def _send_request(self, method: str, path: str) -> httpx.Response:
        # A client is bound to one event loop, and each job runs on a new one.
        async with httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS, verify=self._ssl_context
        ) as client:
            if time.time() >= self._access_token_expiry:
                await self._renew_access_token(client)
            headers = {"Authorization": f"Bearer {self._access_token}"}
            response = await client.request(method, self._base_url + path, headers=headers)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_token_expiry = 0.0
        return response

    async def _renew_access_token(self, client: httpx.AsyncClient) -> None:
        issued_at = int(time.time())
        claims = {
            "iss": self._account.email,
            "scope": "https://www.googleapis.com/auth/androidpublisher",
            "aud": self._account.token_url,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._account.private_key, algorithm="RS256"),
        }
        response = await client.post(self._account.token_url, data=form)
        token = AccessToken.model_validate_json(response.raise_for_status().content)
        self._access_token = token.access_token
        self._access_token_expiry = issued_at + token.expires_in - TOKEN_RENEWAL_MARGIN_SECONDS


def _create_unavailable_error(error: Exception) -> StoreUnavailableError:
    # The text of an httpx error contains the URL, and with it the purchase token.
    if isinstance(error, httpx.HTTPStatusError):
        return StoreUnavailableError(f"Google Play returned status {error.response.status_code}")
    return StoreUnavailableError(f"Google Play request failed: {type(error).__name__}")
