import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

import anyio

from manhal.commentary import repository
from manhal.commentary.content import generate_content
from manhal.commentary.repository import CacheKey
from manhal.commentary.schemas import Commentary, CommentaryContent, CommentaryRequest
from manhal.dependencies import Dependencies
from manhal.generation.leases import compute_lease_duration, iterate_poll_delays
from manhal.quota.reservation import reserve_ai_call


@dataclass(kw_only=True)
class CommentaryService:
    """Answers one `POST /commentary`. Of simultaneous requests, one generates and pays."""

    dependencies: Dependencies
    generation_timeout_seconds: float
    user_id: UUID
    zone: ZoneInfo
    request: CommentaryRequest

    @cached_property
    def _key(self) -> CacheKey:
        return CacheKey(
            **self.request.model_dump(by_alias=False),
            generator_version=self.dependencies.generator.version,
        )

    async def get_or_generate_commentary(self) -> Commentary:
        lease_duration = compute_lease_duration(self.generation_timeout_seconds)
        poll_delays = iterate_poll_delays()
        while True:
            expires_at = datetime.now(UTC) + lease_duration
            async with self.dependencies.database.begin() as session:
                cached = await repository.load_commentary(session, self._key)
                if cached and cached.content:
                    return Commentary(**cached.content, is_cached=True)
                has_lease = await repository.acquire_lease(session, self._key, expires_at)
            if has_lease:
                content = await self._generate_under_lease(expires_at)
                return Commentary(**dict(content), is_cached=False)
            await asyncio.sleep(next(poll_delays))

    async def _generate_under_lease(self, expires_at: datetime) -> CommentaryContent:
        database = self.dependencies.database
        try:
            async with await reserve_ai_call(database, self.user_id, self.zone) as reservation:
                content = await generate_content(self.dependencies, self.request)
                async with database.begin() as session:
                    await repository.save_commentary(session, self._key, content)
                    await reservation.confirm_in_transaction(session)
                return content
        except BaseException:
            with anyio.CancelScope(shield=True):
                async with database.begin() as session:
                    await repository.cancel_lease(session, self._key, expires_at)
            raise
