"""Queries on daily entries. Each reads a bounded range of the primary key."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from manhal.corpus.identifiers import Language, Topic
from manhal.daily.models import DailyGeneration, DailySelection
from manhal.daily.schemas import DailyStatus, SelectionReasonKind
from manhal.daily.selection.history import NO_REPEAT_DAYS, ShownVerse
from manhal.daily.selection.select import PLAN_DAYS, Selection
from manhal.daily.statements import (
    ENTRY_QUERY,
    FINISH_LEASE_STATEMENT,
    GENERATIONS,
    HISTORY_QUERY,
    INSERT_SELECTION_STATEMENT,
    RECENT_TEXTS_QUERY,
    SELECTIONS,
    START_LEASE_STATEMENT,
)
from manhal.database.engine import Database
from manhal.database.query_pool import AnyRow
from manhal.generation.daily_text import DailyText


@dataclass(frozen=True)
class EntryKey:
    user_id: UUID
    date: date
    language: Language


@dataclass(frozen=True)
class StoredEntry:
    selection: DailySelection
    generation: DailyGeneration | None


async def fetch_entry(database: Database, key: EntryKey) -> StoredEntry | None:
    return _build_stored_entry(await database.queries.fetch_rows(ENTRY_QUERY, vars(key)))


async def load_entry(session: AsyncSession, key: EntryKey) -> StoredEntry | None:
    return _build_stored_entry((await session.execute(ENTRY_QUERY, vars(key))).all())


def _build_stored_entry(rows: Sequence[AnyRow]) -> StoredEntry | None:
    if not rows:
        return None
    selection = dict(zip(SELECTIONS.c.keys(), rows[0], strict=False))
    generation = dict(zip(GENERATIONS.c.keys(), rows[0][len(selection) :], strict=True))
    return StoredEntry(
        DailySelection(**selection), DailyGeneration(**generation) if generation["status"] else None
    )


async def load_history(session: AsyncSession, key: EntryKey) -> list[ShownVerse]:
    parameters = {
        "user_id": key.user_id,
        "first_date": key.date - timedelta(days=NO_REPEAT_DAYS),
        "last_date": key.date + timedelta(days=NO_REPEAT_DAYS + PLAN_DAYS),
    }
    rows = await session.execute(HISTORY_QUERY, parameters)
    return [
        ShownVerse(
            date=day,
            verse_key=verse_key,
            topic=Topic(reason["topic"]),
            is_for_worries=reason["kind"] == SelectionReasonKind.WORRIES,
            related_verse_key=related_verse_key,
            quranic_dua_id=quranic_dua_id,
        )
        for day, verse_key, reason, related_verse_key, quranic_dua_id in rows
    ]


async def load_recent_texts(session: AsyncSession, key: EntryKey) -> list[DailyText]:
    rows = await session.execute(RECENT_TEXTS_QUERY, vars(key))
    return [DailyText(**row) for row in rows.mappings()]


async def insert_selection(
    session: AsyncSession, key: EntryKey, selection: Selection
) -> DailySelection:
    values = {
        **vars(selection),
        "user_id": key.user_id,
        "date": key.date,
        "reason": selection.reason.model_dump(mode="json", exclude_none=True),
    }
    await session.execute(INSERT_SELECTION_STATEMENT, values)
    return DailySelection(**values)


async def start_lease(session: AsyncSession, key: EntryKey, expires_at: datetime) -> None:
    await session.execute(START_LEASE_STATEMENT, {**vars(key), "lease_expires_at": expires_at})


async def finish_lease(
    session: AsyncSession, key: EntryKey, expires_at: datetime, text: DailyText | None
) -> bool:
    """Store `text`, or a failure when it is None. Return False if the lease was taken over."""
    values = (
        {"status": DailyStatus.READY, **asdict(text)} if text else {"status": DailyStatus.FAILED}
    )
    parameters = {
        "key_user_id": key.user_id,
        "key_date": key.date,
        "key_language": key.language,
        "expires_at": expires_at,
        **values,
    }
    return await session.scalar(FINISH_LEASE_STATEMENT, parameters) is not None
