from dataclasses import replace

import pytest
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import func, select

from manhal.jobs.job import JobContext
from manhal.reports.delivery import mail_report, queue_unmailed_reports
from manhal.reports.models import Report
from manhal.reports.settings import ReportSettings
from tests.reports.mail_server import MailServer

PNG = b"\x89PNG\r\n\x1a\n-image-"


class RecordingQueue:
    def __init__(self):
        self.report_ids = []

    async def enqueue(self, _job_name, report_id):
        self.report_ids.append(report_id)


@pytest.fixture
async def mail_server():
    async with MailServer().run() as server:
        yield server


@pytest.fixture
def settings(settings, mail_server):
    reports = ReportSettings(
        support_address="support@example.com",
        sender_address="manhal@example.com",
        smtp_host="127.0.0.1",
        smtp_port=mail_server.port,
        smtp_security="none",
        rate_per_user="2/day",
    )
    return replace(settings, reports=reports)


@pytest.fixture
def queue():
    return RecordingQueue()


@pytest.fixture
def dependencies(dependencies, queue):
    return replace(dependencies, job_queue=queue)


@pytest.fixture
def job_context(settings, dependencies):
    return JobContext(settings, dependencies)


@pytest.fixture
def post_report(client):
    async def post_report(screenshot=None, **fields):
        values = {"reason": "inaccurate", "text": "An answer.", "source": "chat"} | fields
        parts = {name: (None, value.encode()) for name, value in values.items()}
        if screenshot:
            parts["screenshot"] = ("../screen.exe", screenshot)
        return await client.post("/reports", files=parts)

    return post_report


async def test_report_is_mailed_as_plain_text(post_report, job_context, queue, mail_server):
    text = "<b>الصبر</b>\nBcc: other@example.com"
    response = await post_report(text=text)

    await mail_report(job_context, *queue.report_ids)

    [message] = mail_server.messages
    assert response.status_code == 202
    assert ("support@example.com" in message["To"], message["Bcc"]) == (True, None)
    assert text in message.get_body("plain").get_content()


async def test_screenshot_is_attached_by_its_content(post_report, job_context, queue, mail_server):
    await post_report(screenshot=PNG)

    await mail_report(job_context, *queue.report_ids)

    [attachment] = mail_server.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("screenshot.png", PNG)


async def test_repeated_job_mails_once(post_report, job_context, queue, mail_server):
    await post_report()

    await mail_report(job_context, *queue.report_ids)
    await mail_report(job_context, *queue.report_ids)

    assert len(mail_server.messages) == 1


async def test_report_is_queued_again_after_an_outage(post_report, job_context, queue, mail_server):
    await post_report()
    [report_id] = queue.report_ids
    mail_server.is_refusing = True
    with pytest.raises(ConnectionErrors):
        await mail_report(job_context, report_id)

    await queue_unmailed_reports(job_context)

    assert queue.report_ids == [report_id, report_id]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"screenshot": b"<script>"}, 422),
        ({"screenshot": PNG + bytes(5 * 1024 * 1024)}, 413),
        ({"reason": "boring"}, 422),
        ({"text": "a\x00"}, 422),
    ],
)
async def test_invalid_report_is_refused(post_report, fields, expected_status):
    assert (await post_report(**fields)).status_code == expected_status


async def test_reports_are_rate_limited(post_report):
    statuses = [(await post_report()).status_code for _ in range(3)]

    assert statuses == [202, 202, 429]


async def test_deleting_the_account_deletes_its_reports(post_report, client, database):
    await post_report()

    await client.delete("/account")

    async with database.begin() as session:
        assert await session.scalar(select(func.count()).select_from(Report)) == 0
