import subprocess
import sys
from contextlib import contextmanager
from dataclasses import replace

import pytest

from dev.database import create_temporary_database
from manhal.dependencies import build_dependencies
from manhal.jobs.job import JobContext
from manhal.reports.delivery import queue_unmailed_reports
from manhal.reports.settings import ReportSettings
from tests.faults.waiting import wait_until
from tests.reports.mail_server import MailServer


@pytest.fixture
async def mail_server():
    async with MailServer().run() as server:
        yield server


@pytest.fixture
def mail_options(mail_server):
    return {
        "support_address": "support@example.com",
        "sender_address": "manhal@example.com",
        "smtp_host": "127.0.0.1",
        "smtp_port": mail_server.port,
        "smtp_security": "none",
    }


@pytest.fixture
def settings(settings, mail_options):
    # The broker creates its own tables, which must not appear in the shared test database.
    with create_temporary_database() as database_settings:
        yield replace(settings, database=database_settings, reports=ReportSettings(**mail_options))


@pytest.fixture
async def dependencies(settings):
    dependencies = build_dependencies(settings)
    yield dependencies
    await dependencies.database.close()


@contextmanager
def run_worker_until_killed(environment):
    command = [sys.executable, "-m", "manhal", "worker"]
    with subprocess.Popen(command, env=environment, stdout=subprocess.DEVNULL) as process:
        try:
            yield
        finally:
            process.kill()


async def test_report_of_a_killed_worker_is_mailed_by_the_next(
    client, settings, dependencies, environment, mail_options, mail_server
):
    environment |= {f"REPORTS_{name.upper()}": str(value) for name, value in mail_options.items()}
    form = {"reason": "other", "text": "An answer."}
    (await client.post("/reports", data=form)).raise_for_status()
    mail_server.is_stalling = True
    with run_worker_until_killed(environment):
        await wait_until(lambda: mail_server.connection_count)
    mail_server.is_stalling = False

    with run_worker_until_killed(environment):
        await queue_unmailed_reports(JobContext(settings, dependencies))
        await wait_until(lambda: mail_server.messages)

    assert len(mail_server.messages) == 1
