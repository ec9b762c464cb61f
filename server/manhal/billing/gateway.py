from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from manhal.billing.errors import StoreNotConfiguredError
from manhal.billing.subscription import Snapshot, Store, SubscriptionKey


@dataclass(frozen=True)
class VerifiedReceipt:
    snapshot: Snapshot
    # The store's current state, when the receipt itself can be out of date.
    current_snapshot: Snapshot | None = None


class StoreGateway(Protocol):
    """One app store. Every method raises StoreUnavailableError during an outage."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Raise InvalidReceiptError unless the store issued `receipt` for one of our products."""

    async def verify_notification(self, payload: str, bearer_token: str | None) -> Snapshot | None:
        """Authenticate a notification. Return None if it concerns none of our subscriptions."""

    async def fetch_snapshot(self, key: SubscriptionKey) -> Snapshot | None:
        """Return the current state, or None if the store has none."""

    async def acknowledge_purchase(self, snapshot: Snapshot) -> None:
        """Tell the store that the purchase was delivered."""


StoreGateways = Mapping[Store, StoreGateway]


def get_gateway(gateways: StoreGateways, store: Store) -> StoreGateway:
    if store not in gateways:
        raise StoreNotConfiguredError(f"store {store} is not configured")
    return gateways[store]
