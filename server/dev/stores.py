"""A stand-in for both app stores. It accepts the receipts of the app's fake billing."""

import re
from datetime import UTC, datetime, timedelta

from manhal.billing.errors import InvalidNotificationError, InvalidReceiptError
from manhal.billing.gateway import StoreGateways, VerifiedReceipt
from manhal.billing.subscription import Period, Snapshot, Store, StoreEnvironment, SubscriptionKey

RECEIPT_PATTERN = re.compile(r"dev:(?P<product_id>[^:]+):(?P<subscription_id>.{1,200})")
DURATION_BY_PRODUCT_ID = {
    "manhal.plus.monthly": timedelta(days=30),
    "manhal.plus.yearly": timedelta(days=365),
}


class DevStoreGateway:
    def __init__(self, store: Store) -> None:
        self._store = store

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Each verification starts a new period, so a fake subscription is always restorable."""
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None or match["product_id"] not in DURATION_BY_PRODUCT_ID:
            raise InvalidReceiptError("receipt must be dev:<productId>:<subscription id>")
        now = datetime.now(UTC)
        key = SubscriptionKey(self._store, StoreEnvironment.SANDBOX, match["subscription_id"])
        period = Period(
            product_id=match["product_id"],
            started_at=now,
            expires_at=now + DURATION_BY_PRODUCT_ID[match["product_id"]],
            is_revoked=False,
            observed_at=now,
        )
        return VerifiedReceipt(Snapshot(key, period))

    async def verify_notification(self, payload: str, bearer_token: str | None) -> Snapshot | None:
        raise InvalidNotificationError("The development store sends no notifications.")

    async def fetch_snapshot(self, key: SubscriptionKey) -> Snapshot | None:
        return None

    async def acknowledge_purchase(self, snapshot: Snapshot) -> None:
        """Do nothing: fake purchases need no acknowledgement."""


DEV_STORE_GATEWAYS: StoreGateways = {store: DevStoreGateway(store) for store in Store}
