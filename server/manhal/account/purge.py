"""Deletes sign-in data that can no longer be used."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, exists, select

from manhal.auth.models import UsedNonce, User
from manhal.billing.models import Subscription
from manhal.billing.reconciliation import EXPIRY_LOOKBACK
from manhal.jobs.job import Job, JobContext

# Counted from the expiry of the guest's last token.
GUEST_RETENTION = timedelta(days=90)
# An identity token lasts minutes, after which its nonce cannot be replayed.
NONCE_RETENTION = timedelta(days=2)
BATCH_SIZE = 1000


async def purge_inactive_guests(context: JobContext) -> None:
    now = datetime.now(UTC)
    token_lifetime = timedelta(days=context.settings.auth.token_lifetime_days)
    # A subscription whose payment the store still retries can become active again.
    holds_subscription = exists().where(
        Subscription.user_id == User.id, Subscription.period_expires_at > now - EXPIRY_LOOKBACK
    )
    inactive_ids = select(User.id).where(
        User.auth_provider == "guest",
        User.token_issued_at < now - token_lifetime - GUEST_RETENTION,
        ~holds_subscription,
    )
    statement = delete(User).where(User.id.in_(inactive_ids.limit(BATCH_SIZE))).returning(User.id)
    while True:
        async with context.dependencies.database.begin() as session:
            if not list(await session.scalars(statement)):
                return


async def purge_used_nonces(context: JobContext) -> None:
    cutoff = datetime.now(UTC) - NONCE_RETENTION
    async with context.dependencies.database.begin() as session:
        await session.execute(delete(UsedNonce).where(UsedNonce.used_at < cutoff))


PURGE_GUESTS_JOB = Job(
    name="account.purge_inactive_guests", run=purge_inactive_guests, interval=timedelta(days=1)
)
PURGE_NONCES_JOB = Job(
    name="account.purge_used_nonces", run=purge_used_nonces, interval=timedelta(days=1)
)
