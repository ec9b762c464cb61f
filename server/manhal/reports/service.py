from datetime import UTC, datetime
from uuid import UUID

from manhal.dependencies import Dependencies
from manhal.errors import InvalidRequestError
from manhal.reports.delivery import MAIL_REPORT_JOB
from manhal.reports.models import Report
from manhal.reports.schemas import ReportForm
from manhal.reports.settings import ReportSettings

IMAGE_SIGNATURES = {"png": b"\x89PNG\r\n\x1a\n", "jpeg": b"\xff\xd8\xff"}


def detect_image_format(content: bytes) -> str:
    """The client's file name and content type are ignored, because support opens the file."""
    for image_format, signature in IMAGE_SIGNATURES.items():
        if content.startswith(signature):
            return image_format
    raise InvalidRequestError("body.screenshot: not a PNG or JPEG image")


async def submit_report(
    dependencies: Dependencies, settings: ReportSettings, user_id: UUID, form: ReportForm
) -> None:
    await dependencies.rate_limiter.count_request(settings.rate_per_user, "report", str(user_id))
    screenshot = await form.screenshot.read() if form.screenshot else None
    report = Report(
        user_id=user_id,
        reason=form.reason,
        source=form.source,
        text=form.text,
        comment=form.comment,
        screenshot=screenshot,
        screenshot_format=None if screenshot is None else detect_image_format(screenshot),
        created_at=datetime.now(UTC),
    )
    async with dependencies.database.begin() as session:
        session.add(report)
    await dependencies.job_queue.enqueue(MAIL_REPORT_JOB.name, report.id)
