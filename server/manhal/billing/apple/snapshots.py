"""Conversion of verified App Store payloads to snapshots."""

from datetime import UTC, datetime

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Data import Data
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.models.Type import Type

from manhal.billing.apple.signed_data import AppleApp, create_verifier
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

STATE_BY_STATUS = {
    Status.ACTIVE: SubscriptionState.ACTIVE,
    Status.EXPIRED: SubscriptionState.EXPIRED,
    Status.BILLING_RETRY: SubscriptionState.ON_HOLD,
    Status.BILLING_GRACE_PERIOD: SubscriptionState.GRACE_PERIOD,
    Status.REVOKED: SubscriptionState.REVOKED,
}


def decode_transaction(
    app: AppleApp, signed_transaction: str, renewal: Renewal | None = None
) -> Snapshot | None:
    """Verify a transaction. Return None unless it is for one of our subscription products."""
    verifier = create_verifier(app, signed_transaction)
    transaction = verifier.verify_and_decode_signed_transaction(signed_transaction)
    if not (
        transaction.type is Type.AUTO_RENEWABLE_SUBSCRIPTION
        and transaction.productId
        and transaction.productId in PRODUCT_IDS
        and transaction.originalTransactionId
        and transaction.purchaseDate
        and transaction.expiresDate
        and transaction.signedDate
    ):
        return None
    is_sandbox = transaction.environment is Environment.SANDBOX
    # An upgrade ends the period early without changing expiresDate.
    expires_date = transaction.purchaseDate if transaction.isUpgraded else transaction.expiresDate
    return Snapshot(
        key=SubscriptionKey(
            Store.APPLE,
            StoreEnvironment.SANDBOX if is_sandbox else StoreEnvironment.PRODUCTION,
            transaction.originalTransactionId,
        ),
        period=Period(
            product_id=transaction.productId,
            started_at=_parse_milliseconds(transaction.purchaseDate),
            expires_at=_parse_milliseconds(expires_date),
            is_revoked=transaction.revocationDate is not None,
            observed_at=_parse_milliseconds(transaction.signedDate),
        ),
        renewal=renewal,
        buyer_id=parse_buyer_id(transaction.appAccountToken),
    )


def decode_status(app: AppleApp, item: Data | LastTransactionsItem) -> Snapshot | None:
    """Verify the values nested in a notification or in a status response."""
    if not item.signedTransactionInfo:
        return None
    return decode_transaction(app, item.signedTransactionInfo, _decode_renewal(app, item))


def _decode_renewal(app: AppleApp, item: Data | LastTransactionsItem) -> Renewal | None:
    if not item.signedRenewalInfo or item.status is None:
        return None
    verifier = create_verifier(app, item.signedRenewalInfo)
    renewal_info = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo)
    if not renewal_info.signedDate:
        return None
    grace_expires_date = renewal_info.gracePeriodExpiresDate
    return Renewal(
        state=STATE_BY_STATUS[item.status],
        will_renew=renewal_info.autoRenewStatus is AutoRenewStatus.ON,
        grace_expires_at=_parse_milliseconds(grace_expires_date) if grace_expires_date else None,
        observed_at=_parse_milliseconds(renewal_info.signedDate),
    )


def _parse_milliseconds(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
