"""A real worker process on the PostgreSQL broker."""

import asyncio
import multiprocessing
import socket
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.database import create_temporary_database
from manhal.database.settings import DatabaseSettings
from manhal.dependencies import build_dependencies
from manhal.jobs import worker
from manhal.jobs.broker import create_celery_app
from manhal.jobs.cleanup import purge_delivered_messages
from manhal.jobs.job import Job, JobContext
from manhal.jobs.queue import JobQueue
from manhal.jobs.settings import JobSettings

RESULT_TIMEOUT_SECONDS = 60


def run_test_worker(settings, results, schedule_path):
    failures = [RuntimeError("first attempt fails")]

    async def report_ids(context, *ids):
        async with context.dependencies.database.begin() as session:
            results["ids"].put([await session.scalar(text("SELECT 1")), *ids])

    async def report_after_failure(_context):
        if failures:
            raise failures.pop()
        results["retry"].put("succeeded")

    async def report_tick(_context):
        results["periodic"].put("tick")

    jobs = [
        Job(name="ids", run=report_ids),
        Job(name="retry", run=report_after_failure, max_retries=1),
        Job(name="periodic", run=report_tick, interval=timedelta(seconds=2)),
    ]
    worker.FIRST_RETRY_DELAY_SECONDS = 1
    worker.run_worker(JobContext(settings, build_dependencies(settings)), jobs, schedule_path)


@pytest.fixture(scope="module")
async def context(base_settings):
    # The broker creates its own tables, which must not appear in the shared test database.
    with create_temporary_database() as database_settings:
        settings = replace(base_settings, database=database_settings)
        dependencies = build_dependencies(settings)
        yield JobContext(settings, dependencies)
        await dependencies.database.close()


@pytest.fixture(scope="module")
async def early_id(context):
    """The argument of a job queued while no worker was running."""
    early_id = uuid4()
    await context.dependencies.job_queue.enqueue("ids", early_id)
    return early_id


@pytest.fixture(scope="module")
def get_result(context, early_id, tmp_path_factory):
    spawn = multiprocessing.get_context("spawn")
    results = {name: spawn.Queue() for name in ("ids", "retry", "periodic")}
    schedule_path = str(tmp_path_factory.mktemp("jobs") / "schedule")
    process = spawn.Process(target=run_test_worker, args=(context.settings, results, schedule_path))
    process.start()
    yield lambda name: asyncio.to_thread(results[name].get, timeout=RESULT_TIMEOUT_SECONDS)
    process.kill()
    process.join()


async def test_job_queued_while_the_worker_was_down_runs_with_its_ids(get_result, early_id):
    assert await get_result("ids") == [1, early_id]


async def test_failed_job_is_retried(context, get_result):
    await context.dependencies.job_queue.enqueue("retry")

    assert await get_result("retry") == "succeeded"


async def test_periodic_job_is_scheduled(get_result):
    assert await get_result("periodic") == "tick"


async def test_cleanup_deletes_only_delivered_messages(context, early_id):
    async with context.dependencies.database.begin() as session:
        await session.execute(
            text(
                "INSERT INTO kombu_message (id, visible, payload, version) "
                "VALUES (-1, true, '', 1), (-2, false, '', 1)"
            )
        )

    await purge_delivered_messages(context)

    async with context.dependencies.database.begin() as session:
        ids = await session.scalars(text("SELECT id FROM kombu_message WHERE id < 0"))
        assert list(ids) == [-1]


@pytest.mark.parametrize("uses_redis", [False, True])
async def test_enqueue_reports_a_broker_outage_without_raising(uses_redis):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_socket.getsockname()[1]}"
        settings = JobSettings(broker_url=f"redis://{address}" if uses_redis else None)
        app = create_celery_app(settings, DatabaseSettings(url=f"postgresql://{address}/manhal"))

        assert await JobQueue(app).enqueue("ids", uuid4()) is False
