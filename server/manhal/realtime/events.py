"""Events tell a user's devices what to fetch again. They carry none of the user's data."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.schemas import ApiModel

CHANNEL = "user_events"
NOTIFY_CALL = func.pg_notify(CHANNEL, bindparam("payload"))
NOTIFY_QUERY = select(NOTIFY_CALL)


class EventType(StrEnum):
    READY = "ready"
    SYNC = "sync"
    ENTITLEMENT = "entitlement"
    USAGE = "usage"


class Event(ApiModel):
    type: EventType
    # Lets a device whose cursor has reached it skip a `sync` event.
    revision: int | None = None


def build_payload(user_id: UUID, event_type: EventType, revision: int | None = None) -> str:
    event = Event(type=event_type, revision=revision)
    return f"{user_id} {event.model_dump_json(exclude_none=True)}"


async def publish_event(
    session: AsyncSession, user_id: UUID, event_type: EventType, revision: int | None = None
) -> None:
    """PostgreSQL delivers the event to every server process when `session` commits."""
    await session.execute(NOTIFY_QUERY, {"payload": build_payload(user_id, event_type, revision)})
