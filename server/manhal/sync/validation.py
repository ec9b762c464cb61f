"""Which records the server stores."""

from pydantic_core import from_json, to_json

from manhal.sync.schemas import SyncChange

# `worries` is absent on purpose: the server never stores them.
SYNCED_COLLECTIONS = frozenset(
    {
        "activeDates",
        "bookmarks",
        "challenges",
        "conversations",
        "dailyEntries",
        "journal",
        "messages",
        "profile",
    }
)
MAX_RECORD_BYTES = 64 * 1024


class RejectedChangeError(Exception):
    """The message must not hold user text."""


def serialize_change(change: SyncChange) -> str | None:
    """Return the JSON to store, None for a deletion, or raise `RejectedChangeError`."""
    if change.collection not in SYNCED_COLLECTIONS:
        raise RejectedChangeError("collection: not a synced collection")
    if change.data is None:
        return None
    if "worries" in change.data:
        raise RejectedChangeError("data.worries: worries are never stored")
    try:
        serialized_data = to_json(change.data)
        # A record that cannot be read back would fail every later sync of the account.
        from_json(serialized_data, allow_inf_nan=False)
    except ValueError as error:
        message = "data: holds a lone surrogate or a non-finite number, or is nested too deeply"
        raise RejectedChangeError(message) from error
    if len(serialized_data) > MAX_RECORD_BYTES:
        raise RejectedChangeError(f"data: larger than {MAX_RECORD_BYTES} bytes")
    return serialized_data.decode()
