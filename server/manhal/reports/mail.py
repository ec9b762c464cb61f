from io import BytesIO

from fastapi import UploadFile
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from starlette.datastructures import Headers

from manhal.reports.models import Report
from manhal.reports.settings import ReportSettings

SMTP_TIMEOUT_SECONDS = 20


def build_attachments(report: Report) -> list[UploadFile]:
    if report.screenshot is None:
        return []
    return [
        UploadFile(
            BytesIO(report.screenshot),
            filename=f"screenshot.{report.screenshot_format}",
            headers=Headers({"content-type": f"image/{report.screenshot_format}"}),
        )
    ]


async def send_report_mail(settings: ReportSettings, report: Report) -> None:
    """Send plain text, with the user's words in the body only and never in a header."""
    message = MessageSchema(
        recipients=[settings.support_address],
        subject=f"Manhal report: {report.reason}",
        body=(
            f"Report: {report.id}\nSource: {report.source or 'unknown'}\n"
            f"Received: {report.created_at.isoformat()}\n\n"
            f"Comment:\n{report.comment}\n\nReported text:\n{report.text}\n"
        ),
        subtype=MessageType.plain,
        attachments=build_attachments(report),
    )
    connection = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.sender_address,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    await FastMail(connection).send_message(message)
