"""Revokes the Apple grants of deleted accounts."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from manhal.account.models import PendingRevocation
from manhal.auth.apple.errors import AppleUnavailableError
from manhal.jobs.job import Job, JobContext

logger = structlog.get_logger()


async def revoke_grant(context: JobContext, revocation_id: UUID) -> None:
    database = context.dependencies.database
    async with database.begin() as session:
        revocation = await session.get(PendingRevocation, revocation_id)
    if revocation is None:
        return
    await context.dependencies.apple_sign_in.revoke_grant(revocation.refresh_token)
    async with database.begin() as session:
        await session.execute(delete(PendingRevocation).filter_by(id=revocation_id))


async def revoke_pending_grants(context: JobContext) -> None:
    """Covers a revocation whose own job was lost or used up its retries."""
    async with context.dependencies.database.begin() as session:
        revocation_ids = list(await session.scalars(select(PendingRevocation.id)))
    for revocation_id in revocation_ids:
        try:
            await revoke_grant(context, revocation_id)
        except AppleUnavailableError as error:
            logger.warning("apple_revocation_failed", reason=error.message)


REVOKE_GRANT_JOB = Job(name="account.revoke_grant", run=revoke_grant, max_retries=5)
REVOKE_PENDING_GRANTS_JOB = Job(
    name="account.revoke_pending_grants", run=revoke_pending_grants, interval=timedelta(hours=1)
)
