"""Serves one device's socket."""

import asyncio
from contextlib import suppress

import psycopg
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from manhal.auth.errors import UnauthorizedError
from manhal.auth.service import AuthenticatedUser, authenticate_token
from manhal.dependencies import Dependencies
from manhal.errors import ErrorCode
from manhal.http.rate_limiter import RateLimitedError
from manhal.http.rate_limits import limit_address_rate
from manhal.realtime.events import Event, EventType
from manhal.realtime.hub import EventQueue
from manhal.schemas import ApiModel
from manhal.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
# The token is checked only when a socket opens, so this bounds how long it outlives its expiry.
MAX_CONNECTION_SECONDS = 3600
CLOSE_UNAUTHORIZED = 4401
READY_MESSAGE = Event(type=EventType.READY).model_dump_json(exclude_none=True)


class AuthenticationMessage(ApiModel):
    """The first message. A token in the URL would reach the logs of proxies."""

    access_token: str = Field(repr=False)


async def serve_socket(socket: WebSocket, settings: Settings, dependencies: Dependencies) -> None:
    await socket.accept()
    code, reason = status.WS_1013_TRY_AGAIN_LATER, ""
    try:
        await limit_address_rate(socket, settings, dependencies)
        user = await _authenticate_socket(socket, settings, dependencies)
        async with dependencies.event_hub.subscribe(user.id) as queue:
            await socket.send_text(READY_MESSAGE)
            await _forward_events(socket, queue)
    except UnauthorizedError as error:
        code, reason = CLOSE_UNAUTHORIZED, error.code
    except RateLimitedError:
        reason = ErrorCode.RATE_LIMITED
    except (SQLAlchemyError, psycopg.OperationalError):
        reason = ErrorCode.SERVICE_UNAVAILABLE
    except WebSocketDisconnect:
        return
    # Closing raises when the device has closed the socket first.
    with suppress(WebSocketDisconnect, RuntimeError):
        await socket.close(code, reason)


async def _authenticate_socket(
    socket: WebSocket, settings: Settings, dependencies: Dependencies
) -> AuthenticatedUser:
    try:
        frame = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        message = AuthenticationMessage.model_validate_json(frame.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("The first message must hold accessToken.") from error
    return await authenticate_token(dependencies.database, message.access_token, settings.auth)


async def _forward_events(socket: WebSocket, queue: EventQueue) -> None:
    # A device sends nothing after its token, so the next frame is its disconnection.
    disconnection = asyncio.create_task(socket.receive())
    disconnection.add_done_callback(lambda _task: queue.put_nowait(None))
    try:
        with suppress(TimeoutError):
            async with asyncio.timeout(MAX_CONNECTION_SECONDS):
                while (event := await queue.get()) and not disconnection.done():
                    await socket.send_text(event)
    finally:
        disconnection.cancel()
