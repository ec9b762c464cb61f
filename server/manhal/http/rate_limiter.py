import math
import time
from functools import cache
from typing import cast

import structlog
from limits import parse
from limits.aio.storage import Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from limits.storage import storage_from_string

from manhal.errors import ApiError, ErrorCode

logger = structlog.get_logger()
parse_rate = cache(parse)


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class RateLimiter:
    def __init__(self, storage_url: str) -> None:
        storage = storage_from_string(
            f"async+{storage_url}", implementation="redispy", wrap_exceptions=True
        )
        self._windows = FixedWindowRateLimiter(cast(Storage, storage))

    async def count_request(self, rate: str, scope: str, client_key: str) -> None:
        """Count one request, and raise `RateLimitedError` above `rate` (such as `60/hour`)."""
        limit = parse_rate(rate)
        try:
            if await self._windows.hit(limit, scope, client_key):
                return
            window = await self._windows.get_window_stats(limit, scope, client_key)
        except StorageError as error:
            # An outage of the counter store must not take the API down with it.
            logger.warning("rate_limit_storage_failed", exc_info=error)
            return
        retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(
            f"Rate limit of {rate} exceeded.", headers={"Retry-After": str(retry_seconds)}
        )
