from datetime import timedelta

from sqlalchemy import text

from manhal.jobs.job import Job, JobContext


async def purge_delivered_messages(context: JobContext) -> None:
    """The PostgreSQL transport hides a delivered message but never deletes it."""
    if context.settings.jobs.broker_url is None:
        async with context.dependencies.database.begin() as session:
            await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


PURGE_MESSAGES_JOB = Job(
    name="jobs.purge_delivered_messages", run=purge_delivered_messages, interval=timedelta(hours=1)
)
