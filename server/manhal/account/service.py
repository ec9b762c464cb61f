from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.account.models import PendingRevocation
from manhal.account.revocation import REVOKE_GRANT_JOB
from manhal.auth.models import AppleIdentity, User
from manhal.auth.service import lock_user
from manhal.billing.ownership import unlink_subscriptions
from manhal.dependencies import Dependencies
from manhal.realtime.events import EventType, publish_event


async def erase_account(dependencies: Dependencies, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to every row of theirs, and their tokens end."""
    async with dependencies.database.begin() as session:
        await lock_user(session, user_id)
        revocation = await _record_revocation(session, user_id)
        await unlink_subscriptions(session, user_id)
        await session.execute(delete(User).where(User.id == user_id))
        # The user's other devices sync in response, get `account_deleted`, and wipe their data.
        await publish_event(session, user_id, EventType.SYNC)
    if revocation:
        await dependencies.job_queue.enqueue(REVOKE_GRANT_JOB.name, revocation.id)


async def _record_revocation(session: AsyncSession, user_id: UUID) -> PendingRevocation | None:
    query = select(AppleIdentity.refresh_token).filter_by(user_id=user_id)
    refresh_token = await session.scalar(query)
    if refresh_token is None:
        return None
    revocation = PendingRevocation(refresh_token=refresh_token)
    session.add(revocation)
    return revocation
