"""Routes that spend AI calls, so that the quota is tested apart from any generator."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies
from manhal.http.timezone import ClientTimezone
from manhal.quota.errors import QUOTA_RESPONSES
from manhal.quota.reservation import Reservation, reserve_ai_call

router = APIRouter(prefix="/test", responses=QUOTA_RESPONSES)


async def reserve_call(user: CurrentUser, zone: ClientTimezone, dependencies: AppDependencies):
    async with await reserve_ai_call(dependencies.database, user.id, zone) as reservation:
        yield reservation


ReservedCall = Annotated[Reservation, Depends(reserve_call)]


@router.post("/generate")
async def generate_text(reservation: ReservedCall):
    await asyncio.sleep(0.01)
    await reservation.confirm()


@router.post("/stream")
async def stream_text(reservation: ReservedCall, token_count: int):
    async def generate_tokens():
        for _ in range(token_count):
            await reservation.confirm()
            yield "token"

    return StreamingResponse(generate_tokens())
