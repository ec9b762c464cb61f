from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from manhal.dependencies import Dependencies
from manhal.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    dependencies: Dependencies


@dataclass(frozen=True, kw_only=True)
class Job:
    """Background work, listed in `registry.py`. It can run twice, so it must be idempotent."""

    name: str
    # Called as `run(context, *ids)`, with the UUIDs given to `JobQueue.enqueue`.
    run: Callable[..., Awaitable[None]]
    # Set for a periodic job, which takes no ids.
    interval: timedelta | None = None
    # Retries after an exception, with exponential backoff.
    max_retries: int = 0
