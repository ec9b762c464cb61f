"""Lets end-to-end tests and the dev menu set the caller's usage."""

from dataclasses import replace
from datetime import UTC, datetime

from fastapi import APIRouter
from pydantic import Field

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies
from manhal.http.timezone import ClientTimezone
from manhal.quota.day import SUBSCRIBER_DAILY_LIMIT
from manhal.quota.repository import lock_current_day, save_day
from manhal.quota.schemas import Usage
from manhal.quota.service import load_usage
from manhal.schemas import ApiModel

router = APIRouter(prefix="/dev", tags=["dev"])


class SetUsageRequest(ApiModel):
    ai_calls: int = Field(ge=0, le=SUBSCRIBER_DAILY_LIMIT)


@router.post("/usage")
async def set_usage(
    request: SetUsageRequest, user: CurrentUser, zone: ClientTimezone, dependencies: AppDependencies
) -> Usage:
    async with dependencies.database.begin() as session:
        day = await lock_current_day(session, user.id, zone, datetime.now(UTC))
        await save_day(session, user.id, replace(day, ai_calls=request.ai_calls))
    return await load_usage(dependencies.database, user.id, zone)
