import asyncio
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import cached_property
from zoneinfo import ZoneInfo

import structlog

from manhal.auth.service import AuthenticatedUser
from manhal.corpus.schemas import Situation
from manhal.daily import repository
from manhal.daily.entries import build_daily_context, build_entry, read_text
from manhal.daily.lease import Lease, acquire_lease, is_leased, is_ready
from manhal.daily.repository import EntryKey, StoredEntry
from manhal.daily.schemas import DailyEntry, DailyRequest
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.pool import load_pool
from manhal.daily.selection.preferences import resolve_preferences
from manhal.daily.selection.select import Selection, select_daily_verse
from manhal.dependencies import Dependencies
from manhal.errors import InvalidRequestError
from manhal.generation.daily_text import DailyText
from manhal.generation.errors import GenerationError
from manhal.generation.leases import compute_lease_duration, iterate_poll_delays
from manhal.pregeneration.job import PREGENERATE_TEXT_JOB
from manhal.pregeneration.repository import load_pregenerated_text
from manhal.quota.reservation import Reservation, insert_reservation

# Phone clocks err, and the quota bounds what a wrong date can cost.
MAX_DATE_OFFSET_DAYS = 366
# A match further below the best one usually rests on an incidental word.
MAX_CONFIDENCE_GAP = 0.15

logger = structlog.get_logger()


@dataclass(kw_only=True)
class DailyEntryService:
    """Answers one `POST /daily`."""

    dependencies: Dependencies
    generation_timeout_seconds: float
    uses_pregeneration: bool
    user: AuthenticatedUser
    zone: ZoneInfo
    request: DailyRequest

    @cached_property
    def _key(self) -> EntryKey:
        return EntryKey(self.user.id, self.request.date, self.request.language)

    @cached_property
    def _worry_situations(self) -> list[Situation]:
        """The only use of the worries: nothing past this point sees their text."""
        if not self.request.worries:
            return []
        matches = self.dependencies.situation_matcher.match_situations(
            self.request.worries, self.request.language
        )
        situations = self.dependencies.corpus.library.situations
        return [
            situations[match.situation_id]
            for match in matches
            if matches[0].confidence - match.confidence < MAX_CONFIDENCE_GAP
        ]

    async def get_or_generate_entry(self) -> DailyEntry:
        check_date(self.request.date)
        database = self.dependencies.database
        lease_duration = compute_lease_duration(self.generation_timeout_seconds)
        while True:
            stored = await self._load_entry_when_not_leased()
            if stored and is_ready(stored.generation):
                return build_entry(
                    stored.selection, self._key.language, read_text(stored.generation)
                )
            # Over quota this rolls back, so an unseen verse does not displace the planned one.
            async with database.begin() as session:
                lease = await acquire_lease(session, self._key, lease_duration, self._select_verse)
                if lease is None:
                    continue
                reservation_id = await insert_reservation(session, self.user.id, self.zone)
            reservation = Reservation(database, self.user.id, reservation_id)
            if entry := await self._generate_entry(lease, reservation):
                return entry

    async def _load_entry_when_not_leased(self) -> StoredEntry | None:
        poll_delays = iterate_poll_delays()
        while True:
            stored = await repository.fetch_entry(self.dependencies.database, self._key)
            if stored is None or not is_leased(stored.generation):
                return stored
            await asyncio.sleep(next(poll_delays))

    def _select_verse(self, history: list[ShownVerse]) -> Selection:
        pool = load_pool(self.dependencies.corpus)
        preferences = resolve_preferences(
            pool,
            self.request,
            history,
            worry_situations=self._worry_situations,
            account_date=self.user.created_at.astimezone(self.zone).date(),
        )
        return select_daily_verse(pool, preferences, history, seed=str(self.user.id))

    async def _generate_entry(self, lease: Lease, reservation: Reservation) -> DailyEntry | None:
        """Return None if another request took over the lease, whose result then stands."""
        database = self.dependencies.database
        async with reservation:
            text = await self._generate_text(lease)
            async with database.begin() as session:
                if not await repository.finish_lease(session, lease.key, lease.expires_at, text):
                    return None
                if text:
                    await reservation.confirm_in_transaction(session)
        if text and self.uses_pregeneration:
            await self.dependencies.job_queue.enqueue(PREGENERATE_TEXT_JOB.name, self.user.id)
        return build_entry(lease.selection, self._key.language, text)

    async def _generate_text(self, lease: Lease) -> DailyText | None:
        try:
            context = build_daily_context(
                self.dependencies.corpus, self.request, lease, self._worry_situations
            )
            if self.uses_pregeneration:
                database = self.dependencies.database
                if text := await load_pregenerated_text(database, self.user.id, context):
                    return text
            return await self.dependencies.generator.generate_daily(context)
        except GenerationError as error:
            logger.warning("daily_generation_failed", reason=error.message)
        except Exception as error:
            # The user still gets the verse, and the lease ends instead of blocking a retry.
            logger.error("daily_generation_crashed", exc_info=error)
        return None


def check_date(day: date) -> None:
    if abs((day - datetime.now(UTC).date()).days) > MAX_DATE_OFFSET_DAYS:
        raise InvalidRequestError(
            f"body.date: more than {MAX_DATE_OFFSET_DAYS} days from the server's date"
        )
