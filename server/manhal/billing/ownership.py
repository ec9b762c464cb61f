"""Which account a subscription entitles. The day's usage follows the subscription."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from manhal.billing.models import Subscription
from manhal.billing.repository import lock_subscriptions, update_subscription
from manhal.quota.day import QuotaDay
from manhal.quota.transfer import export_day, import_day


async def transfer_subscriptions_and_usage(
    session: AsyncSession, source_user_id: UUID, target_user_id: UUID
) -> None:
    """Call when merging a guest into an account, before deleting the guest."""
    for subscription in await lock_subscriptions(session, source_user_id):
        await assign_subscription(session, subscription, target_user_id)
    now = datetime.now(UTC)
    await import_day(session, target_user_id, await export_day(session, source_user_id, now), now)


async def unlink_subscriptions(session: AsyncSession, user_id: UUID) -> None:
    """Call before deleting a user, so that deleting and restoring does not reset the quota."""
    for subscription in await lock_subscriptions(session, user_id):
        await _set_owner(
            session, subscription, None, await _export_owner_day(session, subscription)
        )


async def assign_subscription(
    session: AsyncSession, subscription: Subscription, user_id: UUID
) -> None:
    if subscription.user_id != user_id:
        day = await _export_owner_day(session, subscription)
        await import_day(session, user_id, day, datetime.now(UTC))
        await _set_owner(session, subscription, user_id, None)


async def inherit_owner(
    session: AsyncSession, subscription: Subscription, replaced_subscription: Subscription
) -> None:
    carried_day = _get_carried_day(replaced_subscription)
    if subscription.user_id is None and _get_carried_day(subscription) is None:
        await _set_owner(session, subscription, replaced_subscription.user_id, carried_day)


async def _export_owner_day(session: AsyncSession, subscription: Subscription) -> QuotaDay | None:
    if subscription.user_id is None:
        return _get_carried_day(subscription)
    return await export_day(session, subscription.user_id, datetime.now(UTC))


def _get_carried_day(subscription: Subscription) -> QuotaDay | None:
    ai_calls = subscription.carried_ai_calls
    resets_at, timezone = subscription.carried_resets_at, subscription.carried_timezone
    if ai_calls is None or resets_at is None or timezone is None:
        return None
    return QuotaDay(ai_calls, resets_at.astimezone(UTC), timezone)


async def _set_owner(
    session: AsyncSession,
    subscription: Subscription,
    user_id: UUID | None,
    carried_day: QuotaDay | None,
) -> None:
    await update_subscription(
        session,
        subscription,
        user_id=user_id,
        carried_ai_calls=carried_day.ai_calls if carried_day else None,
        carried_resets_at=carried_day.resets_at if carried_day else None,
        carried_timezone=carried_day.timezone if carried_day else None,
    )
