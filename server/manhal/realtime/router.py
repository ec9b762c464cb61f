from fastapi import APIRouter, WebSocket

from manhal.dependencies import AppDependencies, AppSettings
from manhal.realtime.connection import serve_socket

router = APIRouter()


@router.websocket("/realtime")
async def stream_events(
    socket: WebSocket, settings: AppSettings, dependencies: AppDependencies
) -> None:
    await serve_socket(socket, settings, dependencies)
