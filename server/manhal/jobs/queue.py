import asyncio
from uuid import UUID

import structlog
from celery import Celery

ENQUEUE_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class JobQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    async def enqueue(self, job_name: str, *ids: UUID) -> bool:
        """Queue a job and return whether the broker confirmed it. An outage never raises.

        Arguments are ids only, because the broker stores messages. Call this after the transaction
        that wrote those rows has committed. Work that must not be lost also needs a periodic job.
        """
        try:
            async with asyncio.timeout(ENQUEUE_TIMEOUT_SECONDS):
                await asyncio.to_thread(self._send_task, job_name, ids)
        except Exception as error:  # Each broker transport raises its own types.
            logger.warning("job_enqueue_failed", job_name=job_name, exc_info=error)
            return False
        return True

    def _send_task(self, job_name: str, ids: tuple[UUID, ...]) -> None:
        # Without max_retries, connecting to a stopped broker would occupy the thread indefinitely.
        with self._celery_app.connection_for_write(
            transport_options={"max_retries": 0}
        ) as connection:
            self._celery_app.send_task(
                job_name, ids, connection=connection, retry=False, ignore_result=True
            )
