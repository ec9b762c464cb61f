from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.sse import EventSourceResponse

from manhal.auth.current_user import CurrentUser
from manhal.chat.schemas import ChatEvent, ChatRequest
from manhal.chat.service import open_answer
from manhal.dependencies import AppDependencies
from manhal.http.timezone import ClientTimezone
from manhal.quota.errors import QUOTA_RESPONSES

router = APIRouter(tags=["chat"])


async def prepare_answer(
    request: ChatRequest, user: CurrentUser, zone: ClientTimezone, dependencies: AppDependencies
) -> AsyncIterator[AsyncIterator[ChatEvent]]:
    async with open_answer(dependencies, user.id, zone, request) as events:
        yield events


@router.post("/chat", response_class=EventSourceResponse, responses=QUOTA_RESPONSES)
async def stream_chat(
    events: Annotated[AsyncIterator[ChatEvent], Depends(prepare_answer)],
) -> AsyncIterator[ChatEvent]:
    """Stream `token` events, then `cited` and `done`, or `error`."""
    async for event in events:
        yield event
