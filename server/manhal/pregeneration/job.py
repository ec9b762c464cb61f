"""Writes the next day's text ahead of time, so that the morning does not wait for the model."""

from datetime import UTC, datetime
from uuid import UUID

from manhal.auth.models import User
from manhal.daily import repository
from manhal.daily.entries import build_daily_context
from manhal.daily.lease import Lease
from manhal.daily.models import DailySelection
from manhal.daily.repository import EntryKey
from manhal.daily.selection.pool import load_pool
from manhal.daily.selection.preferences import resolve_preferences
from manhal.daily.selection.select import select_daily_verse
from manhal.dependencies import Dependencies
from manhal.generation.daily_text import DailyContext
from manhal.jobs.job import Job, JobContext
from manhal.pregeneration.planned_request import load_planned_request
from manhal.pregeneration.repository import load_pregenerated_text, save_pregenerated_text


async def pregenerate_text(job_context: JobContext, user_id: UUID) -> None:
    dependencies = job_context.dependencies
    context = await _build_planned_context(dependencies, user_id)
    if context and not await load_pregenerated_text(dependencies.database, user_id, context):
        text = await dependencies.generator.generate_daily(context)
        await save_pregenerated_text(dependencies.database, user_id, context, text)


async def _build_planned_context(dependencies: Dependencies, user_id: UUID) -> DailyContext | None:
    """Nothing is selected for good: the morning's request can still choose another verse."""
    async with dependencies.database.begin() as session:
        user = await session.get(User, user_id)
        request = await load_planned_request(session, user_id)
        if user is None or request is None:
            return None
        key = EntryKey(user_id, request.date, request.language)
        history = await repository.load_history(session, key)
        recent_texts = await repository.load_recent_texts(session, key)
    pool = load_pool(dependencies.corpus)
    preferences = resolve_preferences(
        pool, request, history, worry_situations=[], account_date=user.created_at.date()
    )
    selection = select_daily_verse(pool, preferences, history, seed=str(user_id))
    unsaved_lease = Lease(
        key=key,
        expires_at=datetime.now(UTC),
        selection=DailySelection(
            verse_key=selection.verse_key, reason=selection.reason.model_dump(mode="json")
        ),
        recent_texts=recent_texts,
    )
    return build_daily_context(dependencies.corpus, request, unsaved_lease, worry_situations=[])


PREGENERATE_TEXT_JOB = Job(name="daily.pregenerate_text", run=pregenerate_text, max_retries=3)
