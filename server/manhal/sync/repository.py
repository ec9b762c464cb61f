from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.models import User
from manhal.database.engine import Database
from manhal.database.query_pool import AnyRow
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

# LIMIT forces one index lookup per key. Otherwise the planner, which expects few rows per user,
# scans all of a large account's rows for each batch.
VERSIONS_QUERY = text(f"""
    SELECT stored.* FROM jsonb_array_elements(CAST(:keys AS jsonb)) AS key, LATERAL (
        SELECT {", ".join(Version._fields)} FROM sync_records
        WHERE user_id = :user_id AND collection = key ->> 0 AND id = key ->> 1 LIMIT 1
    ) AS stored
""")
# A batch is one statement with one parameter, several times faster than a statement per row.
UPSERT_STATEMENT = text("""
    INSERT INTO sync_records
    SELECT * FROM jsonb_populate_recordset(NULL::sync_records, CAST(:rows AS jsonb))
    ON CONFLICT (user_id, collection, id) DO UPDATE SET
        revision = excluded.revision,
        schema_version = excluded.schema_version,
        data = excluded.data,
        applied_changes = excluded.applied_changes
""")


@dataclass(frozen=True)
class Page:
    versions: list[Version]
    has_more: bool


async def fetch_page(database: Database, user_id: UUID, cursor: int) -> Page:
    """Return the first versions after `cursor`, outside a transaction."""
    parameters = {"user_id": user_id, "cursor": cursor, "last_revision": MAX_REVISION}
    return _build_page(await database.queries.fetch_rows(PAGE_QUERY, parameters))


async def load_page(session: AsyncSession, user_id: UUID, cursor: int, last_revision: int) -> Page:
    """Return the first versions with `cursor < revision <= last_revision`."""
    parameters = {"user_id": user_id, "cursor": cursor, "last_revision": last_revision}
    return _build_page(await session.execute(PAGE_QUERY, parameters))


def _build_page(rows: Iterable[AnyRow]) -> Page:
    versions: list[Version] = []
    byte_count = 0
    for row in rows:
        if len(versions) == PAGE_RECORD_COUNT or byte_count >= PAGE_BYTES:
            return Page(versions, has_more=True)
        versions.append(Version(*row))
        byte_count += len((row.data or "").encode())
    return Page(versions, has_more=False)


async def load_latest_revision(session: AsyncSession, user_id: UUID) -> int:
    query = select(func.max(SyncRecord.revision)).where(SyncRecord.user_id == user_id)
    return await session.scalar(query) or 0


async def load_byte_count(session: AsyncSession, user_id: UUID) -> int:
    return await session.scalar(select(User.synced_byte_count).filter_by(id=user_id)) or 0


async def save_byte_count(session: AsyncSession, user_id: UUID, byte_count: int) -> None:
    await session.execute(update(User).filter_by(id=user_id).values(synced_byte_count=byte_count))


async def load_versions(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, Version]:
    parameters = {"user_id": user_id, "keys": to_json(keys).decode()}
    rows = await session.execute(VERSIONS_QUERY, parameters)
    return {(row.collection, row.id): Version(*row) for row in rows}


async def save_versions(
    session: AsyncSession, user_id: UUID, versions: Collection[Version]
) -> None:
    rows = [{"user_id": user_id, **version._asdict()} for version in versions]
    await session.execute(UPSERT_STATEMENT, {"rows": to_json(rows).decode()})
