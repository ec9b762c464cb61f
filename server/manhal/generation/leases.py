"""Timing of the leases that let one request at a time generate a text."""

from collections.abc import Iterator
from datetime import timedelta

LEASE_MARGIN_SECONDS = 10
FIRST_POLL_SECONDS = 0.02
MAX_POLL_SECONDS = 0.5


def compute_lease_duration(generation_timeout_seconds: float) -> timedelta:
    return timedelta(seconds=generation_timeout_seconds + LEASE_MARGIN_SECONDS)


def iterate_poll_delays() -> Iterator[float]:
    """Yield, without end, the seconds to wait between checks of another request's lease."""
    seconds = FIRST_POLL_SECONDS
    while True:
        yield seconds
        seconds = min(2 * seconds, MAX_POLL_SECONDS)
