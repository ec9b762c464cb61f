import hashlib
import json
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from manhal.database.engine import Database
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.pregeneration.models import PregeneratedText


async def load_pregenerated_text(
    database: Database, user_id: UUID, context: DailyContext
) -> DailyText | None:
    """Return the stored text only if it was written for the same date, verse and profile."""
    query = select(PregeneratedText.text).filter_by(
        user_id=user_id, context_digest=_hash_context(context)
    )
    async with database.begin() as session:
        parts = await session.scalar(query)
    return DailyText(**parts) if parts else None


async def save_pregenerated_text(
    database: Database, user_id: UUID, context: DailyContext, text: DailyText
) -> None:
    columns = {"context_digest": _hash_context(context), "text": asdict(text)}
    statement = insert(PregeneratedText).values(user_id=user_id, **columns)
    async with database.begin() as session:
        await session.execute(
            statement.on_conflict_do_update(index_elements=["user_id"], set_=columns)
        )


def _hash_context(context: DailyContext) -> str:
    # `seed` names the user and the date.
    inputs = [
        context.seed,
        context.grounding.verse_key,
        asdict(context.profile),
        context.situation is not None,
    ]
    return hashlib.sha256(json.dumps(inputs).encode()).hexdigest()
