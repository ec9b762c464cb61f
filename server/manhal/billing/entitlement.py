"""What a user's subscriptions grant. Access ends by the clock, without a notification or job."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.billing.models import Subscription
from manhal.billing.schemas import Entitlement
from manhal.billing.subscription import ENTITLED_STATES, Store, SubscriptionState

NO_ENTITLEMENT = Entitlement(
    is_subscriber=False,
    product_id=None,
    store=None,
    expires_at=None,
    will_renew=False,
    state=SubscriptionState.NONE,
)
ENDED_STATES = frozenset({SubscriptionState.EXPIRED, SubscriptionState.REVOKED})
HAS_ACTIVE_SUBSCRIPTION = exists().where(
    Subscription.user_id == bindparam("user_id"), Subscription.access_ends_at > bindparam("now")
)
SUBSCRIBER_QUERY = select(HAS_ACTIVE_SUBSCRIPTION)


async def has_active_subscription(session: AsyncSession, user_id: UUID, now: datetime) -> bool:
    return bool(await session.scalar(SUBSCRIBER_QUERY, {"user_id": user_id, "now": now}))


async def load_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement:
    """Describe the subscription that grants the longest access, or else the latest one."""
    now = datetime.now(UTC)
    subscriptions = await session.scalars(
        select(Subscription).filter_by(user_id=user_id, is_replaced=False)
    )
    return max(
        (_describe_subscription(subscription, now) for subscription in subscriptions),
        key=lambda entitlement: (entitlement.is_subscriber, entitlement.expires_at),
        default=NO_ENTITLEMENT,
    )


def _describe_subscription(subscription: Subscription, now: datetime) -> Entitlement:
    access_ends_at = subscription.access_ends_at
    is_subscriber = access_ends_at is not None and access_ends_at > now
    state = SubscriptionState(subscription.state)
    if state in ENTITLED_STATES and not is_subscriber:
        state = SubscriptionState.EXPIRED
    return Entitlement(
        is_subscriber=is_subscriber,
        product_id=subscription.product_id,
        store=Store(subscription.store),
        expires_at=(access_ends_at or subscription.period_expires_at).astimezone(UTC),
        will_renew=subscription.will_renew and state not in ENDED_STATES,
        state=state,
    )
