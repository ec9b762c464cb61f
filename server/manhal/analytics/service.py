from collections import Counter
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.analytics.models import EventCount, TrackedEvent
from manhal.analytics.schemas import UsageEventsRequest
from manhal.jobs.job import Job, JobContext

UNKNOWN_COUNTRY = "ZZ"
# The app's privacy page states this period.
TRACKING_RETENTION = timedelta(days=90)


async def store_events(session: AsyncSession, request: UsageEventsRequest) -> None:
    today = datetime.now(UTC).date()
    country = request.country or UNKNOWN_COUNTRY
    # A fixed order of row locks keeps concurrent requests from deadlocking.
    counts = sorted(Counter(request.events).items())
    statement = insert(EventCount).values(
        [{"date": today, "name": name, "country": country, "count": n} for name, n in counts]
    )
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_event_counts",
            set_={"count": EventCount.count + statement.excluded["count"]},
        )
    )
    if request.advertising_id:
        rows = [
            {"date": today, "advertising_id": request.advertising_id, "name": name}
            for name, _count in counts
        ]
        await session.execute(insert(TrackedEvent).values(rows).on_conflict_do_nothing())


async def purge_tracked_events(context: JobContext) -> None:
    cutoff = datetime.now(UTC).date() - TRACKING_RETENTION
    async with context.dependencies.database.begin() as session:
        await session.execute(delete(TrackedEvent).where(TrackedEvent.date <= cutoff))


PURGE_TRACKED_EVENTS_JOB = Job(
    name="analytics.purge_tracked_events", run=purge_tracked_events, interval=timedelta(days=1)
)
