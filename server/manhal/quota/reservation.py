"""How a domain spends an AI call.

    async with await reserve_ai_call(database, user.id, zone) as reservation:
        result = await generate()
        await reservation.confirm()

Leaving the block without confirming releases the call. A streaming route reserves in a dependency
that yields inside this block, so that the 429 precedes the response, and confirms at the first
token. No database connection is held between the steps.
"""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import Self
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import anyio
import structlog
from sqlalchemy import event
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from manhal.billing.entitlement import has_active_subscription
from manhal.database.engine import Database
from manhal.quota.day import FREE_DAILY_LIMIT
from manhal.quota.errors import QuotaExceededError
from manhal.quota.models import QuotaReservation
from manhal.quota.repository import (
    count_reservations,
    delete_reservation,
    lock_current_day,
    lock_stored_day,
    save_day,
)
from manhal.quota.service import describe_usage

# Must exceed the generation timeout. It bounds how long a killed process blocks a call.
RESERVATION_LIFETIME = timedelta(minutes=3)

logger = structlog.get_logger()


class Reservation:
    """Only the first confirmation or release has an effect."""

    def __init__(self, database: Database, user_id: UUID, reservation_id: UUID) -> None:
        self._database = database
        self._user_id = user_id
        self._id = reservation_id
        self._is_settled = False

    async def confirm(self) -> None:
        """Charge the call, even if the client disconnects meanwhile."""
        await self._settle(self.confirm_in_transaction)

    async def confirm_in_transaction(self, session: AsyncSession) -> None:
        """Charge the call only if `session` commits, such as together with the saved result."""
        day = await lock_stored_day(session, self._user_id)
        if day is not None and await delete_reservation(session, self._id):
            await save_day(session, self._user_id, replace(day, ai_calls=day.ai_calls + 1))
        event.listen(session.sync_session, "after_commit", self._mark_settled)

    def _mark_settled(self, _session: Session) -> None:
        self._is_settled = True

    async def release(self) -> None:
        await self._settle(lambda session: delete_reservation(session, self._id))

    async def _settle(self, write_outcome: Callable[[AsyncSession], Awaitable[object]]) -> None:
        if self._is_settled:
            return
        with anyio.CancelScope(shield=True):
            try:
                async with self._database.begin() as session:
                    await write_outcome(session)
            except SQLAlchemyError as error:
                # The reservation expires uncharged, and the caller's result or error stands.
                logger.warning("reservation_settlement_failed", exc_info=error)
            self._is_settled = True

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.release()


async def reserve_ai_call(database: Database, user_id: UUID, zone: ZoneInfo) -> Reservation:
    """Reserve one of today's calls, or raise `QuotaExceededError`."""
    async with database.begin() as session:
        return Reservation(database, user_id, await insert_reservation(session, user_id, zone))


async def insert_reservation(session: AsyncSession, user_id: UUID, zone: ZoneInfo) -> UUID:
    """Like `reserve_ai_call`, in the caller's transaction. Return the reservation's id."""
    now = datetime.now(UTC)
    day = await lock_current_day(session, user_id, zone, now)
    used_count = day.ai_calls + await count_reservations(session, user_id, now)
    # Below the free limit, a subscription makes no difference.
    if used_count >= FREE_DAILY_LIMIT:
        usage = describe_usage(day, await has_active_subscription(session, user_id, now))
        if used_count >= usage.daily_limit:
            raise QuotaExceededError(usage)
    row = QuotaReservation(id=uuid4(), user_id=user_id, expires_at=now + RESERVATION_LIFETIME)
    session.add(row)
    return row.id
