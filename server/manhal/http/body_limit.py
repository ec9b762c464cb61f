from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BodyLimitMiddleware:
    """Answers 413 as soon as a body's declared or received size exceeds its limit in bytes."""

    def __init__(self, app: ASGIApp, default_limit: int, limits_by_path: dict[str, int]) -> None:
        self.app = app
        self.default_limit = default_limit
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = self.limits_by_path.get(scope["path"], self.default_limit)
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            check_body_size(declared_size, limit)
            message = await receive()
            received_size += len(message.get("body", b""))
            check_body_size(received_size, limit)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(size: int, limit: int) -> None:
    if size > limit:
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(413, f"body: larger than {limit} bytes")
