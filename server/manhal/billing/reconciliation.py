"""Asks the stores about subscriptions whose notification may have been missed."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, and_, or_, select

from manhal.billing.errors import StoreUnavailableError
from manhal.billing.models import Subscription
from manhal.billing.repository import read_snapshot
from manhal.billing.service import apply_snapshot
from manhal.billing.subscription import SubscriptionState
from manhal.jobs.job import Job, JobContext

EXPIRY_LOOKAHEAD = timedelta(hours=1)
SUSPENDED_CHECK_INTERVAL = timedelta(hours=6)
# Both stores stop retrying a failed payment after 60 days.
EXPIRY_LOOKBACK = timedelta(days=60)
SUSPENDED_STATES = (SubscriptionState.ON_HOLD, SubscriptionState.PAUSED, SubscriptionState.PENDING)

logger = structlog.get_logger()


async def reconcile_subscriptions(context: JobContext) -> None:
    database, gateways = context.dependencies.database, context.dependencies.store_gateways
    async with database.begin() as session:
        subscriptions = await session.scalars(
            select(Subscription)
            .where(Subscription.store.in_(gateways), _build_due_condition(datetime.now(UTC)))
            # A run that reaches the job timeout leaves the most recently checked ones.
            .order_by(Subscription.period_observed_at)
        )
        keys = [read_snapshot(subscription).key for subscription in subscriptions]
    for key in keys:
        try:
            if snapshot := await gateways[key.store].fetch_snapshot(key):
                await apply_snapshot(database, gateways[key.store], snapshot)
        except StoreUnavailableError as error:
            logger.warning("subscription_reconciliation_failed", reason=error.message)


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    is_near_expiry = Subscription.access_ends_at.between(
        now - EXPIRY_LOOKBACK, now + EXPIRY_LOOKAHEAD
    )
    is_suspended = and_(
        Subscription.state.in_(SUSPENDED_STATES),
        Subscription.period_expires_at > now - EXPIRY_LOOKBACK,
        Subscription.period_observed_at < now - SUSPENDED_CHECK_INTERVAL,
    )
    is_unacknowledged = and_(Subscription.needs_acknowledgement, Subscription.access_ends_at > now)
    return or_(is_near_expiry, is_suspended, is_unacknowledged)


RECONCILE_SUBSCRIPTIONS_JOB = Job(
    name="billing.reconcile_subscriptions",
    run=reconcile_subscriptions,
    interval=timedelta(minutes=15),
)
