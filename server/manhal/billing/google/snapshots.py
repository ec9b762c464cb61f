"""Conversion of Google Play subscription purchases to snapshots."""

from dataclasses import replace
from datetime import UTC, datetime

from manhal.billing.google.schemas import SubscriptionPurchase
from manhal.billing.subscription import (
    PRODUCT_IDS,
    Period,
    Renewal,
    Snapshot,
    Store,
    StoreEnvironment,
    SubscriptionKey,
    SubscriptionState,
    parse_buyer_id,
)

# Google reports current state only, so all snapshots of a token share one period and are ordered
# by observed_at alone.
PERIOD_START = datetime(1970, 1, 1, tzinfo=UTC)

STATE_BY_NAME = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,  # Until expiryTime.
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionState.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionState.PAUSED,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionState.PENDING,
}
UNPAID_STATE_NAMES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


def convert_purchase(
    purchase_token: str, purchase: SubscriptionPurchase, observed_at: datetime
) -> Snapshot | None:
    """Return None unless the purchase is for one of our subscription products."""
    items = [item for item in purchase.line_items if item.product_id in PRODUCT_IDS]
    if not items:
        return None
    item = max(items, key=lambda item: item.expiry_time or PERIOD_START)
    state = STATE_BY_NAME.get(purchase.subscription_state, SubscriptionState.EXPIRED)
    is_test = purchase.test_purchase is not None
    environment = StoreEnvironment.SANDBOX if is_test else StoreEnvironment.PRODUCTION
    key = SubscriptionKey(Store.GOOGLE, environment, purchase_token)
    is_paid = purchase.subscription_state not in UNPAID_STATE_NAMES
    linked_token = purchase.linked_purchase_token
    return Snapshot(
        key=key,
        period=Period(
            product_id=item.product_id,
            started_at=PERIOD_START,
            expires_at=item.expiry_time or observed_at,
            is_revoked=False,
            observed_at=observed_at,
        ),
        renewal=Renewal(
            state=state,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            # Google extends expiryTime through the grace period.
            grace_expires_at=None,
            observed_at=observed_at,
        ),
        buyer_id=parse_buyer_id(
            purchase.external_account_identifiers.obfuscated_external_account_id
        ),
        replaced_key=replace(key, store_id=linked_token) if linked_token and is_paid else None,
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )
