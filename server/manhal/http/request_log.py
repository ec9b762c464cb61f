import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from manhal.errors import ApiError
from manhal.http.error_handlers import build_error_response

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs one line per request, and answers an unhandled exception with a 500.

    The line holds the route's template, because a path or query can reveal what a user reads.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.error("unhandled_exception", exc_info=error)
            if status_code is None:
                response = build_error_response(ApiError("Internal server error."))
                await response(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
