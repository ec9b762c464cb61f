from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.billing.models import Subscription
from manhal.billing.subscription import (
    Period,
    Renewal,
    Snapshot,
    Store,
    StoreEnvironment,
    SubscriptionKey,
    SubscriptionState,
    get_access_end,
    get_reported_state,
    merge_snapshots,
)
from manhal.realtime.events import EventType, publish_event


async def record_snapshot(
    session: AsyncSession, snapshot: Snapshot, *, is_replaced: bool = False
) -> Subscription:
    """Merge `snapshot` into its subscription and return the locked row."""
    key = asdict(snapshot.key)
    statement = insert(Subscription).values(**key, **_build_columns(snapshot, is_replaced))
    await session.execute(statement.on_conflict_do_nothing())
    query = select(Subscription).filter_by(**key).with_for_update()
    subscription = (await session.scalars(query)).one()
    merged_snapshot = merge_snapshots(read_snapshot(subscription), snapshot)
    columns = _build_columns(merged_snapshot, is_replaced or subscription.is_replaced)
    await update_subscription(session, subscription, **columns)
    return subscription


async def update_subscription(
    session: AsyncSession, subscription: Subscription, **columns: object
) -> None:
    """Every change of an entitlement passes through here. The caller holds the row lock."""
    previous_user_id = subscription.user_id
    for name, value in columns.items():
        setattr(subscription, name, value)
    await session.flush()
    for user_id in {previous_user_id, subscription.user_id}:
        if user_id:
            await publish_event(session, user_id, EventType.ENTITLEMENT)


async def lock_subscriptions(session: AsyncSession, user_id: UUID) -> list[Subscription]:
    query = select(Subscription).filter_by(user_id=user_id).with_for_update()
    return list(await session.scalars(query))


def read_snapshot(subscription: Subscription) -> Snapshot:
    renewal = None
    if subscription.renewal_state and subscription.renewal_observed_at:
        renewal = Renewal(
            state=SubscriptionState(subscription.renewal_state),
            will_renew=subscription.will_renew,
            grace_expires_at=subscription.grace_expires_at,
            observed_at=subscription.renewal_observed_at,
        )
    return Snapshot(
        key=SubscriptionKey(
            Store(subscription.store),
            StoreEnvironment(subscription.environment),
            subscription.store_id,
        ),
        period=Period(
            product_id=subscription.product_id,
            started_at=subscription.period_started_at,
            expires_at=subscription.period_expires_at,
            is_revoked=subscription.is_revoked,
            observed_at=subscription.period_observed_at,
        ),
        renewal=renewal,
        needs_acknowledgement=subscription.needs_acknowledgement,
    )


def _build_columns(snapshot: Snapshot, is_replaced: bool) -> dict[str, object]:
    period, renewal = snapshot.period, snapshot.renewal
    return {
        "product_id": period.product_id,
        "period_started_at": period.started_at,
        "period_expires_at": period.expires_at,
        "period_observed_at": period.observed_at,
        "is_revoked": period.is_revoked,
        "renewal_state": renewal.state if renewal else None,
        "renewal_observed_at": renewal.observed_at if renewal else None,
        "will_renew": renewal.will_renew if renewal else True,
        "grace_expires_at": renewal.grace_expires_at if renewal else None,
        "needs_acknowledgement": snapshot.needs_acknowledgement,
        "is_replaced": is_replaced,
        "state": SubscriptionState.EXPIRED if is_replaced else get_reported_state(snapshot),
        "access_ends_at": None if is_replaced else get_access_end(snapshot),
    }
