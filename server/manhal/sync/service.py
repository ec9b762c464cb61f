from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.service import AuthenticatedUser, lock_user
from manhal.database.engine import Database
from manhal.errors import ApiError, ErrorCode
from manhal.realtime.events import EventType, publish_event
from manhal.sync import repository
from manhal.sync.repository import Page, RecordKey
from manhal.sync.schemas import ChangeResult, ChangeStatus, SyncChange, SyncRequest, SyncResponse
from manhal.sync.storage_limit import AccountStorage
from manhal.sync.validation import RejectedChangeError, serialize_change
from manhal.sync.versions import Version, build_version, describe_version, find_result_without_write


class SignInRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.SIGN_IN_REQUIRED


async def exchange_changes(
    database: Database, user: AuthenticatedUser, request: SyncRequest
) -> SyncResponse:
    if user.auth_provider == "guest":
        raise SignInRequiredError("A guest's records stay on the phone.")
    if request.changes:
        async with database.begin() as session:
            return await _write_and_read(session, user, request)
    page = await repository.fetch_page(database, user.id, request.cursor)
    return _build_response(page, _get_page_cursor(page, request.cursor), [])


async def _write_and_read(
    session: AsyncSession, user: AuthenticatedUser, request: SyncRequest
) -> SyncResponse:
    # Revisions then commit in order, so a cursor never passes one that is yet to appear.
    await lock_user(session, user.id)
    previous_revision = await repository.load_latest_revision(session, user.id)
    results, revision = await _apply_changes(session, user.id, request.changes, previous_revision)
    # The caller already holds what it has just written, so the page ends before that.
    page = await repository.load_page(session, user.id, request.cursor, previous_revision)
    cursor = _get_page_cursor(page, request.cursor) if page.has_more else revision
    return _build_response(page, cursor, results)


async def _apply_changes(
    session: AsyncSession, user_id: UUID, changes: list[SyncChange], revision: int
) -> tuple[list[ChangeResult], int]:
    """Return each change's result, and the user's revision after the writes."""
    keys = [(change.collection, change.id) for change in changes]
    stored_versions = await repository.load_versions(session, user_id, keys)
    storage = AccountStorage(await repository.load_byte_count(session, user_id))
    new_versions: dict[RecordKey, Version] = {}
    results = []
    for key, change in zip(keys, changes, strict=True):
        stored = new_versions.get(key) or stored_versions.get(key)
        try:
            data = serialize_change(change)
            result = find_result_without_write(change, stored)
            if result is None:
                version = build_version(change, data, stored, revision + 1)
                storage.replace_version(stored, version)
                new_versions[key], revision = version, version.revision
                result = ChangeResult(status=ChangeStatus.ACCEPTED, revision=revision)
        except RejectedChangeError as error:
            result = ChangeResult(status=ChangeStatus.REJECTED, message=str(error))
        results.append(result)
    if new_versions:
        await repository.save_versions(session, user_id, new_versions.values())
        await repository.save_byte_count(session, user_id, storage.byte_count)
        await publish_event(session, user_id, EventType.SYNC, revision)
    return results, revision


def _get_page_cursor(page: Page, request_cursor: int) -> int:
    return page.versions[-1].revision if page.versions else request_cursor


def _build_response(page: Page, cursor: int, results: list[ChangeResult]) -> SyncResponse:
    changes = [describe_version(version) for version in page.versions]
    return SyncResponse(cursor=cursor, changes=changes, has_more=page.has_more, results=results)
