from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from manhal.jobs.job import Job, JobContext
from manhal.reports.models import Report

MAX_QUEUED_REPORT_COUNT = 200


async def mail_report(context: JobContext, report_id: UUID) -> None:
    if context.settings.reports.smtp_host is None:
        return
    # The API imports this module for the job's name, and `fastapi_mail` is slow to import.
    from manhal.reports.mail import send_report_mail

    async with context.dependencies.database.begin() as session:
        # The row lock keeps a second run of the job from sending a duplicate.
        report = await session.scalar(
            select(Report)
            .where(Report.id == report_id, Report.mailed_at.is_(None))
            .with_for_update(skip_locked=True)
        )
        if report is not None:
            await send_report_mail(context.settings.reports, report)
            report.mailed_at = datetime.now(UTC)


async def queue_unmailed_reports(context: JobContext) -> None:
    """Covers an outage of the broker, the worker or the mail server."""
    if context.settings.reports.smtp_host is None:
        return
    async with context.dependencies.database.begin() as session:
        report_ids = await session.scalars(
            select(Report.id)
            .where(Report.mailed_at.is_(None))
            .order_by(Report.created_at)
            .limit(MAX_QUEUED_REPORT_COUNT)
        )
    for report_id in report_ids:
        await context.dependencies.job_queue.enqueue(MAIL_REPORT_JOB.name, report_id)


MAIL_REPORT_JOB = Job(name="reports.mail_report", run=mail_report, max_retries=3)
QUEUE_REPORTS_JOB = Job(
    name="reports.queue_unmailed_reports", run=queue_unmailed_reports, interval=timedelta(hours=1)
)
