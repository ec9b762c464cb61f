import asyncio
from collections.abc import Callable
from http import HTTPStatus

import httpx
import structlog
from appstoreserverlibrary.api_client import APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.StatusResponse import StatusResponse
from appstoreserverlibrary.signed_data_verifier import VerificationException

from manhal.billing.apple.signed_data import AppleApp, create_verifier
from manhal.billing.apple.snapshots import decode_status, decode_transaction
from manhal.billing.errors import (
    InvalidNotificationError,
    InvalidReceiptError,
    StoreUnavailableError,
)
from manhal.billing.gateway import VerifiedReceipt
from manhal.billing.subscription import Snapshot, StoreEnvironment, SubscriptionKey

REQUEST_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class AppleGateway:
    def __init__(
        self,
        app: AppleApp,
        create_api_client: Callable[[Environment], AsyncAppStoreServerAPIClient],
    ) -> None:
        self._app = app
        self._create_api_client = create_api_client

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            snapshot = decode_transaction(self._app, receipt)
        except VerificationException as error:
            raise InvalidReceiptError(f"receipt was rejected: {error.status.name}") from error
        if snapshot is None:
            raise InvalidReceiptError("receipt is not for a Manhal subscription")
        try:
            return VerifiedReceipt(snapshot, await self.fetch_snapshot(snapshot.key))
        except StoreUnavailableError as error:
            # The signature proves payment, so an outage must not keep the buyer waiting.
            logger.warning("apple_status_unavailable", reason=str(error))
            return VerifiedReceipt(snapshot)

    async def verify_notification(self, payload: str, bearer_token: str | None) -> Snapshot | None:
        try:
            notification = create_verifier(self._app, payload).verify_and_decode_notification(
                payload
            )
            return decode_status(self._app, notification.data) if notification.data else None
        except VerificationException as error:
            message = f"signedPayload was rejected: {error.status.name}"
            raise InvalidNotificationError(message) from error

    async def fetch_snapshot(self, key: SubscriptionKey) -> Snapshot | None:
        response = await self._fetch_statuses(key)
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == key.store_id:
                    try:
                        return decode_status(self._app, item)
                    except VerificationException as error:
                        message = f"App Store status was rejected: {error.status.name}"
                        raise StoreUnavailableError(message) from error
        return None

    async def acknowledge_purchase(self, snapshot: Snapshot) -> None:
        """Do nothing: on the App Store, the device finishes the transaction."""

    async def _fetch_statuses(self, key: SubscriptionKey) -> StatusResponse:
        is_sandbox = key.environment is StoreEnvironment.SANDBOX
        environment = Environment.SANDBOX if is_sandbox else Environment.PRODUCTION
        # Each client loads the CA bundle, which would block the event loop for tens of ms.
        client = await asyncio.to_thread(self._create_api_client, environment)
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                return await client.get_all_subscription_statuses(key.store_id)
        except APIException as error:
            if error.http_status_code == HTTPStatus.NOT_FOUND:
                return StatusResponse()
            message = f"App Store Server API returned status {error.http_status_code}"
            raise StoreUnavailableError(message) from error
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            message = f"App Store Server API request failed: {type(error).__name__}"
            raise StoreUnavailableError(message) from error
        finally:
            await client.async_close()  # type: ignore[no-untyped-call]
