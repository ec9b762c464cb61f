import base64
import re
from datetime import UTC, datetime

import structlog

from manhal.billing.errors import InvalidReceiptError
from manhal.billing.gateway import VerifiedReceipt
from manhal.billing.google.api import PlayDeveloperApi
from manhal.billing.google.push import PushAuthenticator
from manhal.billing.google.schemas import DeveloperNotification
from manhal.billing.google.snapshots import convert_purchase
from manhal.billing.subscription import Snapshot, SubscriptionKey

# The token becomes a URL path segment, so it must not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"(?!\.)[!-~]{1,2000}")

logger = structlog.get_logger()


class GoogleGateway:
    def __init__(self, api: PlayDeveloperApi, push_authenticator: PushAuthenticator) -> None:
        self._api = api
        self._push_authenticator = push_authenticator

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        snapshot = await self._fetch_by_token(receipt)
        if snapshot is None:
            raise InvalidReceiptError("receipt is not the purchase token of a Manhal subscription")
        return VerifiedReceipt(snapshot)

    async def verify_notification(self, payload: str, bearer_token: str | None) -> Snapshot | None:
        await self._push_authenticator.verify_token(bearer_token)
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(payload))
        except ValueError:
            # Pub/Sub would redeliver a rejected message for days.
            logger.warning("google_notification_unreadable")
            return None
        purchase = (
            notification.subscription_notification or notification.voided_purchase_notification
        )
        if purchase is None or notification.package_name != self._api.package_name:
            return None
        return await self._fetch_by_token(purchase.purchase_token)

    async def fetch_snapshot(self, key: SubscriptionKey) -> Snapshot | None:
        return await self._fetch_by_token(key.store_id)

    async def acknowledge_purchase(self, snapshot: Snapshot) -> None:
        await self._api.acknowledge_purchase(snapshot.period.product_id, snapshot.key.store_id)

    async def _fetch_by_token(self, purchase_token: str) -> Snapshot | None:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            return None
        # Taken before the request, so that a slow response cannot overwrite a newer one.
        observed_at = datetime.now(UTC)
        purchase = await self._api.fetch_purchase(purchase_token)
        return convert_purchase(purchase_token, purchase, observed_at) if purchase else None
