"""The commentary cache. A lease is a row, so no connection is held while a model writes."""

from dataclasses import asdict, dataclass
from datetime import UTC, datetime

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.commentary.models import CachedCommentary
from manhal.commentary.schemas import CommentaryContent


@dataclass(frozen=True)
class CacheKey:
    verse_key: str
    level: str
    language: str
    generator_version: str


async def load_commentary(session: AsyncSession, key: CacheKey) -> CachedCommentary | None:
    return await session.get(CachedCommentary, asdict(key))


async def acquire_lease(session: AsyncSession, key: CacheKey, expires_at: datetime) -> bool:
    """Return False if the commentary is stored, or if another request holds a live lease."""
    leased_key = await session.scalar(
        insert(CachedCommentary)
        .values(**asdict(key), lease_expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=list(asdict(key)),
            set_={"lease_expires_at": expires_at},
            where=CachedCommentary.content.is_(None)
            & (CachedCommentary.lease_expires_at <= datetime.now(UTC)),
        )
        .returning(CachedCommentary.verse_key)
    )
    return leased_key is not None


async def save_commentary(session: AsyncSession, key: CacheKey, content: CommentaryContent) -> None:
    await session.execute(
        update(CachedCommentary)
        .filter_by(**asdict(key))
        .values(content=content.model_dump(mode="json"))
    )


async def cancel_lease(session: AsyncSession, key: CacheKey, expires_at: datetime) -> None:
    await session.execute(
        delete(CachedCommentary).filter_by(**asdict(key), lease_expires_at=expires_at, content=None)
    )
