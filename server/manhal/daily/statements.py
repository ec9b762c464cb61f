"""Frequent statements, built once because building one takes longer than running it."""

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from manhal.daily.models import DailyGeneration, DailySelection
from manhal.daily.schemas import DailyStatus

RECENT_TEXT_COUNT = 40
SELECTIONS = DailySelection.metadata.tables[DailySelection.__tablename__]
GENERATIONS = DailyGeneration.metadata.tables[DailyGeneration.__tablename__]

ENTRY_QUERY = (
    select(SELECTIONS, GENERATIONS)
    .outerjoin(
        GENERATIONS,
        and_(
            GENERATIONS.c.user_id == SELECTIONS.c.user_id,
            GENERATIONS.c.date == SELECTIONS.c.date,
            GENERATIONS.c.language == bindparam("language"),
        ),
    )
    .where(SELECTIONS.c.user_id == bindparam("user_id"), SELECTIONS.c.date == bindparam("date"))
)
HISTORY_QUERY = (
    select(*SELECTIONS.c["date", "verse_key", "reason", "related_verse_key", "quranic_dua_id"])
    .where(
        SELECTIONS.c.user_id == bindparam("user_id"),
        SELECTIONS.c.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(SELECTIONS.c.date)
)
RECENT_TEXTS_QUERY = (
    select(*GENERATIONS.c["reflection", "journal_prompt", "practice", "dua"])
    .where(
        GENERATIONS.c.user_id == bindparam("user_id"),
        GENERATIONS.c.date < bindparam("date"),
        GENERATIONS.c.language == bindparam("language"),
        GENERATIONS.c.status == DailyStatus.READY,
    )
    .order_by(GENERATIONS.c.date.desc())
    .limit(RECENT_TEXT_COUNT)
)
INSERT_SELECTION_STATEMENT = insert(SELECTIONS)

_INSERT_LEASE = insert(GENERATIONS).values(status=DailyStatus.PENDING)
START_LEASE_STATEMENT = _INSERT_LEASE.on_conflict_do_update(
    constraint=GENERATIONS.primary_key,
    set_={name: _INSERT_LEASE.excluded[name] for name in ("status", "lease_expires_at")},
)
# In an UPDATE, a parameter that is named after a column sets that column.
_IS_OWN_LEASE = and_(
    GENERATIONS.c.user_id == bindparam("key_user_id"),
    GENERATIONS.c.date == bindparam("key_date"),
    GENERATIONS.c.language == bindparam("key_language"),
    GENERATIONS.c.status == DailyStatus.PENDING,
    GENERATIONS.c.lease_expires_at == bindparam("expires_at"),
)
FINISH_LEASE_STATEMENT = update(GENERATIONS).where(_IS_OWN_LEASE).returning(GENERATIONS.c.status)
