"""Queries on daily entries. Each reads a bounded range of the primary key."""

from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.corpus.identifiers import Language, Topic
from manhal.daily.models import DailyGeneration, DailySelection
from manhal.daily.schemas import DailyStatus, SelectionReasonKind
from manhal.daily.selection.history import NO_REPEAT_DAYS, ShownVerse
from manhal.daily.selection.select import PLAN_DAYS, Selection
from manhal.generation.daily_text import DailyText

RECENT_TEXT_COUNT = 40


@dataclass(frozen=True)
class EntryKey:
    user_id: UUID
    date: date
    language: Language


@dataclass(frozen=True)
class StoredEntry:
    selection: DailySelection
    generation: DailyGeneration | None


def match_selection(key: EntryKey) -> ColumnElement[bool]:
    return and_(DailySelection.user_id == key.user_id, DailySelection.date == key.date)


def match_generation(key: EntryKey) -> ColumnElement[bool]:
    return and_(
        DailyGeneration.user_id == key.user_id,
        DailyGeneration.date == key.date,
        DailyGeneration.language == key.language,
    )


def match_lease(key: EntryKey, lease_expires_at: datetime) -> ColumnElement[bool]:
    return and_(
        match_generation(key),
        DailyGeneration.status == DailyStatus.PENDING,
        DailyGeneration.lease_expires_at == lease_expires_at,
    )


async def load_entry(session: AsyncSession, key: EntryKey) -> StoredEntry | None:
    query = (
        select(DailySelection, DailyGeneration)
        .outerjoin(DailyGeneration, match_generation(key))
        .where(match_selection(key))
    )
    row = (await session.execute(query)).first()
    return StoredEntry(*row) if row else None


async def load_history(session: AsyncSession, key: EntryKey) -> list[ShownVerse]:
    first_date = key.date - timedelta(days=NO_REPEAT_DAYS)
    last_date = key.date + timedelta(days=NO_REPEAT_DAYS + PLAN_DAYS)
    rows = await session.execute(
        select(
            DailySelection.date,
            DailySelection.verse_key,
            DailySelection.reason,
            DailySelection.related_verse_key,
            DailySelection.quranic_dua_id,
        )
        .where(
            DailySelection.user_id == key.user_id,
            DailySelection.date.between(first_date, last_date),
        )
        .order_by(DailySelection.date)
    )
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
    rows = await session.execute(
        select(
            DailyGeneration.reflection,
            DailyGeneration.journal_prompt,
            DailyGeneration.practice,
            DailyGeneration.dua,
        )
        .where(
            DailyGeneration.user_id == key.user_id,
            DailyGeneration.date < key.date,
            DailyGeneration.language == key.language,
            DailyGeneration.status == DailyStatus.READY,
        )
        .order_by(DailyGeneration.date.desc())
        .limit(RECENT_TEXT_COUNT)
    )
    return [DailyText(**row) for row in rows.mappings()]


async def insert_selection(
    session: AsyncSession, key: EntryKey, selection: Selection
) -> DailySelection:
    row = DailySelection(
        user_id=key.user_id,
        date=key.date,
        verse_key=selection.verse_key,
        reason=selection.reason.model_dump(mode="json", exclude_none=True),
        related_verse_key=selection.related_verse_key,
        quranic_dua_id=selection.quranic_dua_id,
        upcoming_verse_keys=selection.upcoming_verse_keys,
    )
    session.add(row)
    await session.flush()
    return row


async def start_lease(session: AsyncSession, key: EntryKey, expires_at: datetime) -> None:
    lease = {"status": DailyStatus.PENDING, "lease_expires_at": expires_at}
    await session.execute(
        insert(DailyGeneration)
        .values(**asdict(key), **lease)
        .on_conflict_do_update(index_elements=list(asdict(key)), set_=lease)
    )


async def finish_lease(
    session: AsyncSession, key: EntryKey, expires_at: datetime, text: DailyText | None
) -> bool:
    """Store `text`, or a failure when it is None. Return False if the lease was taken over."""
    values = (
        {"status": DailyStatus.READY, **asdict(text)} if text else {"status": DailyStatus.FAILED}
    )
    updated_status = await session.scalar(
        update(DailyGeneration)
        .where(match_lease(key, expires_at))
        .values(values)
        .returning(DailyGeneration.status)
    )
    return updated_status is not None


async def delete_lease(session: AsyncSession, key: EntryKey, expires_at: datetime) -> None:
    await session.execute(delete(DailyGeneration).where(match_lease(key, expires_at)))


async def delete_unused_selection(session: AsyncSession, key: EntryKey) -> None:
    has_generation = exists().where(
        DailyGeneration.user_id == key.user_id, DailyGeneration.date == key.date
    )
    await session.execute(delete(DailySelection).where(match_selection(key), ~has_generation))
