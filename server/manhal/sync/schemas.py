from enum import StrEnum
from typing import Annotated, Any

from pydantic import Field

from manhal.schemas import ApiModel, SafeText

MAX_CHANGE_COUNT = 500

Revision = Annotated[int, Field(ge=0, lt=2**53)]


class SyncChange(ApiModel):
    collection: Annotated[SafeText, Field(max_length=64)]
    id: Annotated[SafeText, Field(max_length=200)]
    change_id: Annotated[SafeText, Field(max_length=64)] = Field(
        description="Random. It stays the same until the phone has nothing pending for the record."
    )
    edit_count: int = Field(ge=1, lt=2**31, description="Edits made under `changeId` so far.")
    base_revision: Revision = Field(description="The revision that was edited, or 0 if none.")
    schema_version: int = Field(ge=1, lt=2**31)
    data: dict[str, Any] | None = Field(repr=False, description="Null deletes the record.")


class SyncRequest(ApiModel):
    cursor: Revision = Field(description="The previous response's cursor, or 0.")
    changes: list[SyncChange] = Field(max_length=MAX_CHANGE_COUNT)


class SyncedRecord(ApiModel):
    collection: str
    id: str
    revision: int
    schema_version: int
    data: dict[str, Any] | None = Field(description="Null for a deleted record.")


class ChangeStatus(StrEnum):
    """`superseded`: applied by an earlier request, and changed by another device since."""

    ACCEPTED = "accepted"
    SUPERSEDED = "superseded"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class ChangeResult(ApiModel):
    status: ChangeStatus
    revision: int | None = Field(default=None, description="Set when `accepted`.")
    current: SyncedRecord | None = Field(
        default=None, description="Set when `superseded` or `conflict`."
    )
    message: str | None = Field(default=None, description="Set when `rejected`.")


class SyncResponse(ApiModel):
    cursor: int
    changes: list[SyncedRecord] = Field(description="Records changed after the request's cursor.")
    has_more: bool
    results: list[ChangeResult] = Field(description="One per requested change, in order.")
