"""A store's account of one subscription, and the rules that combine two such accounts."""

from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from uuid import UUID

PRODUCT_IDS = frozenset({"manhal.plus.monthly", "manhal.plus.yearly"})


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class StoreEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class SubscriptionState(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    GRACE_PERIOD = "gracePeriod"
    ON_HOLD = "onHold"
    PAUSED = "paused"
    PENDING = "pending"
    EXPIRED = "expired"
    REVOKED = "revoked"


ENTITLED_STATES = frozenset({SubscriptionState.ACTIVE, SubscriptionState.GRACE_PERIOD})


@dataclass(frozen=True)
class SubscriptionKey:
    store: Store
    environment: StoreEnvironment
    # Apple's originalTransactionId or Google's purchase token.
    store_id: str


@dataclass(frozen=True)
class Period:
    """What was paid for."""

    product_id: str
    started_at: datetime
    expires_at: datetime
    is_revoked: bool
    observed_at: datetime


@dataclass(frozen=True)
class Renewal:
    """How billing stands during and after a period."""

    state: SubscriptionState
    will_renew: bool
    grace_expires_at: datetime | None
    observed_at: datetime


@dataclass(frozen=True)
class Snapshot:
    key: SubscriptionKey
    period: Period
    # A transaction from an Apple device carries no renewal information.
    renewal: Renewal | None = None
    # The user id that the app attached to the purchase.
    buyer_id: UUID | None = None
    # The Google subscription that this one supersedes.
    replaced_key: SubscriptionKey | None = None
    needs_acknowledgement: bool = False


def merge_snapshots(stored: Snapshot, incoming: Snapshot) -> Snapshot:
    """Keep the latest period and, within it, the latest observation of each part.

    The result is independent of arrival order and repetition. A receipt saved before a refund and
    a refund of an earlier period therefore both leave the current state unchanged.
    """
    if stored.period.started_at != incoming.period.started_at:
        return max(stored, incoming, key=lambda snapshot: snapshot.period.started_at)
    renewals = [renewal for renewal in (incoming.renewal, stored.renewal) if renewal]
    return replace(
        incoming,
        period=max(
            incoming.period,
            stored.period,
            key=lambda period: (period.observed_at, period.is_revoked),
        ),
        renewal=max(renewals, key=lambda renewal: renewal.observed_at, default=None),
        needs_acknowledgement=stored.needs_acknowledgement and incoming.needs_acknowledgement,
    )


def get_reported_state(snapshot: Snapshot) -> SubscriptionState:
    """Return the state as the store last reported it, regardless of the current time."""
    if snapshot.period.is_revoked:
        return SubscriptionState.REVOKED
    return snapshot.renewal.state if snapshot.renewal else SubscriptionState.ACTIVE


def get_access_end(snapshot: Snapshot) -> datetime | None:
    """Return when access ends, or None if the reported state grants no access."""
    state = get_reported_state(snapshot)
    if state not in ENTITLED_STATES:
        return None
    grace_expires_at = snapshot.renewal.grace_expires_at if snapshot.renewal else None
    if state is SubscriptionState.GRACE_PERIOD and grace_expires_at:
        return grace_expires_at
    return snapshot.period.expires_at


def parse_buyer_id(account_token: str | None) -> UUID | None:
    """Return None for a purchase made outside the app, whose token is absent or not a user id."""
    try:
        return UUID(account_token or "")
    except ValueError:
        return None
