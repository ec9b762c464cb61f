"""Decides whether a change applies to the stored version of its record. No clock takes part."""

from typing import NamedTuple

from pydantic_core import from_json

from manhal.sync.schemas import ChangeResult, ChangeStatus, SyncChange, SyncedRecord

APPLIED_CHANGE_COUNT = 16


class Version(NamedTuple):
    """A `SyncRecord` row without its user."""

    collection: str
    id: str
    revision: int
    schema_version: int
    data: str | None
    applied_changes: list[tuple[str, int]]


def describe_version(version: Version) -> SyncedRecord:
    return SyncedRecord(
        collection=version.collection,
        id=version.id,
        revision=version.revision,
        schema_version=version.schema_version,
        data=None if version.data is None else from_json(version.data),
    )


def find_result_without_write(change: SyncChange, stored: Version | None) -> ChangeResult | None:
    """Return the result of a repeated or conflicting `change`, or None if it must be written."""
    if stored is None:
        return None
    is_latest_writer = stored.applied_changes[-1][0] == change.change_id
    if change.edit_count <= dict(stored.applied_changes).get(change.change_id, 0):
        if is_latest_writer:
            return ChangeResult(status=ChangeStatus.ACCEPTED, revision=stored.revision)
        return ChangeResult(status=ChangeStatus.SUPERSEDED, current=describe_version(stored))
    # The latest writer may have missed a response, and an edit beats a concurrent delete.
    if is_latest_writer or stored.data is None or change.base_revision == stored.revision:
        return None
    return ChangeResult(status=ChangeStatus.CONFLICT, current=describe_version(stored))


def build_version(
    change: SyncChange, data: str | None, stored: Version | None, revision: int
) -> Version:
    earlier_changes = stored.applied_changes if stored else []
    applied_changes = [
        *(applied for applied in earlier_changes if applied[0] != change.change_id),
        (change.change_id, change.edit_count),
    ]
    return Version(
        collection=change.collection,
        id=change.id,
        revision=revision,
        schema_version=change.schema_version,
        data=data,
        applied_changes=applied_changes[-APPLIED_CHANGE_COUNT:],
    )
