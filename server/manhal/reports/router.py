from typing import Annotated

from fastapi import APIRouter, Form, Response

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies, AppSettings
from manhal.reports.schemas import ReportForm
from manhal.reports.service import submit_report

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=202, response_class=Response)
async def create_report(
    form: Annotated[ReportForm, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    settings: AppSettings,
    dependencies: AppDependencies,
) -> None:
    """Store a report on generated text, and queue its mail to support."""
    await submit_report(dependencies, settings.reports, user.id, form)
