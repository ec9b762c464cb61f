from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.sync.models import SyncRecord
from manhal.sync.versions import Version

PAGE_RECORD_COUNT = 1000
PAGE_BYTES = 1024 * 1024
MAX_REVISION = 2**53

RecordKey = tuple[str, str]
VERSION_COLUMNS = [SyncRecord.__table__.c[name] for name in Version._fields]

# Built once, because most requests run this query and nothing else.
PAGE_QUERY = (
    select(*VERSION_COLUMNS)
    .where(
        SyncRecord.user_id == bindparam("user_id"),
        SyncRecord.revision > bindparam("cursor"),
        SyncRecord.revision <= bindparam("last_revision"),
    )
    .order_by(SyncRecord.revision)
    .limit(PAGE_RECORD_COUNT + 1)
)


@dataclass(frozen=True)
class Page:
    versions: list[Version]
    has_more: bool


async def load_page(
    session: AsyncSession, user_id: UUID, cursor: int, last_revision: int = MAX_REVISION
) -> Page:
    """Return the first versions with `cursor < revision <= last_revision`."""
    parameters = {"user_id": user_id, "cursor": cursor, "last_revision": last_revision}
    versions: list[Version] = []
    byte_count = 0
    for row in await session.execute(PAGE_QUERY, parameters):
        if len(versions) == PAGE_RECORD_COUNT or byte_count >= PAGE_BYTES:
            return Page(versions, has_more=True)
        versions.append(Version(*row))
        byte_count += len((row.data or "").encode())
    return Page(versions, has_more=False)


async def load_latest_revision(session: AsyncSession, user_id: UUID) -> int:
    query = select(func.max(SyncRecord.revision)).where(SyncRecord.user_id == user_id)
    return await session.scalar(query) or 0


async def load_versions(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, Version]:
    query = select(*VERSION_COLUMNS).where(
        SyncRecord.user_id == user_id,
        SyncRecord.collection.in_({collection for collection, _ in keys}),
        SyncRecord.id.in_({record_id for _, record_id in keys}),
    )
    return {(row.collection, row.id): Version(*row) for row in await session.execute(query)}


async def save_versions(
    session: AsyncSession, user_id: UUID, versions: Collection[Version]
) -> None:
    statement = insert(SyncRecord)
    statement = statement.on_conflict_do_update(
        constraint="pk_sync_records",
        set_={name: statement.excluded[name] for name in Version._fields},
    )
    rows = [{"user_id": user_id, **version._asdict()} for version in versions]
    await (await session.connection()).execute(statement, rows)
