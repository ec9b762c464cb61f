import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
import structlog

from manhal.database.settings import CONNECT_TIMEOUT_SECONDS, DatabaseSettings
from manhal.realtime.events import CHANNEL

MAX_QUEUED_EVENT_COUNT = 100
KEEPALIVE_IDLE_SECONDS = 30

EventQueue = asyncio.Queue[str | None]
"""Serialized events. None means that events were missed, and the socket must close."""

logger = structlog.get_logger()


class EventHub:
    """Fans events out to this process's sockets from one connection, opened on first use."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._url = settings.driver_url
        self._queues_by_user: dict[str, set[EventQueue]] = {}
        self._listener: asyncio.Task[None] | None = None
        self._start_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe(self, user_id: UUID) -> AsyncIterator[EventQueue]:
        """Raise `psycopg.OperationalError` if the database is unreachable."""
        await self._start_listener()
        queue: EventQueue = asyncio.Queue()
        queues = self._queues_by_user.setdefault(str(user_id), set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user[str(user_id)]

    async def close(self) -> None:
        if self._listener:
            self._listener.cancel()
            await asyncio.wait([self._listener])

    async def _start_listener(self) -> None:
        async with self._start_lock:
            if self._listener is None:
                connection = await psycopg.AsyncConnection.connect(
                    self._url,
                    autocommit=True,
                    connect_timeout=CONNECT_TIMEOUT_SECONDS,
                    keepalives_idle=KEEPALIVE_IDLE_SECONDS,
                )
                await connection.execute(f"LISTEN {CHANNEL}")
                self._listener = asyncio.create_task(self._dispatch_events(connection))

    async def _dispatch_events(self, connection: psycopg.AsyncConnection) -> None:
        try:
            async for notification in connection.notifies():
                user_id, _, event = notification.payload.partition(" ")
                for queue in self._queues_by_user.get(user_id, ()):
                    if queue.qsize() <= MAX_QUEUED_EVENT_COUNT:
                        queue.put_nowait(event if queue.qsize() < MAX_QUEUED_EVENT_COUNT else None)
        except psycopg.OperationalError as error:
            logger.warning("realtime_listener_lost", exc_info=error)
        finally:
            # Devices reconnect, which starts a new listener, and fetch what they missed.
            self._listener = None
            for queues in self._queues_by_user.values():
                for queue in queues:
                    queue.put_nowait(None)
            await connection.close()
