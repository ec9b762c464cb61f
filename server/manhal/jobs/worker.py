"""Runs jobs in a Celery worker."""

import asyncio
import threading
from collections.abc import Sequence
from uuid import UUID

from celery import Celery
from celery.beat import Service

from manhal.jobs.broker import create_celery_app
from manhal.jobs.job import Job, JobContext

JOB_TIMEOUT_SECONDS = 600
FIRST_RETRY_DELAY_SECONDS = 30
# Below the Redis transport's visibility timeout of one hour, after which it redelivers.
MAX_RETRY_DELAY_SECONDS = 1800


def create_worker_app(
    context: JobContext, jobs: Sequence[Job], loop: asyncio.AbstractEventLoop
) -> Celery:
    """Return an app whose tasks run on `loop`, to which the context's connections are bound."""
    app = create_celery_app(context.settings.jobs, context.settings.database)
    for job in jobs:
        _register_task(app, job, context, loop)
    app.conf.beat_schedule = {
        job.name: {
            "task": job.name,
            "schedule": job.interval,
            # A worker that was down runs only the latest occurrence.
            "options": {"expires": job.interval.total_seconds()},
        }
        for job in jobs
        if job.interval
    }
    return app


def run_worker(context: JobContext, jobs: Sequence[Job], schedule_path: str | None) -> None:
    """Run until terminated. With `schedule_path`, also schedule the periodic jobs."""
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, daemon=True).start()
    app = create_worker_app(context, jobs, loop)
    app.conf.update(worker_hijack_root_logger=False, beat_schedule_filename=schedule_path)
    if schedule_path:
        # A thread, because forking a process that has threads is unsafe.
        threading.Thread(target=Service(app).start, daemon=True).start()
    app.Worker(
        pool="threads",
        concurrency=context.settings.jobs.concurrency,
        quiet=True,
        redirect_stdouts=False,
        without_gossip=True,
        without_mingle=True,
    ).start()


def _register_task(
    app: Celery, job: Job, context: JobContext, loop: asyncio.AbstractEventLoop
) -> None:
    def run_task(*ids: UUID) -> None:
        coroutine = asyncio.wait_for(job.run(context, *ids), JOB_TIMEOUT_SECONDS)
        asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    app.task(
        name=job.name,
        shared=False,
        autoretry_for=(Exception,),
        max_retries=job.max_retries,
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    )(run_task)
