import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from unittest.mock import create_autospec

import pytest

from manhal.daily.selection.pool import load_pool
from manhal.generation.extractive.generator import ExtractiveGenerator
from manhal.jobs.queue import JobQueue


class ControlledGenerator(ExtractiveGenerator):
    """The embedded generator, which a test can observe, pause or make fail."""

    def __init__(self, corpus):
        super().__init__(corpus)
        self.contexts = []
        self.error = None
        self.started = asyncio.Event()
        self.resumed = asyncio.Event()
        self.resumed.set()

    async def generate_daily(self, context):
        self.contexts.append(context)
        self.started.set()
        await self.resumed.wait()
        if self.error:
            raise self.error
        return await super().generate_daily(context)


@pytest.fixture(scope="session")
def pool(corpus):
    return load_pool(corpus)


@pytest.fixture
def generator(corpus):
    return ControlledGenerator(corpus)


@pytest.fixture
def job_queue():
    return create_autospec(JobQueue, instance=True)


@pytest.fixture
def dependencies(dependencies, generator, job_queue):
    return replace(dependencies, generator=generator, job_queue=job_queue)


@pytest.fixture
def post_daily(client):
    today = datetime.now(UTC).date()

    async def post_daily(day_offset=0, headers=None, **fields):
        body = {
            "date": str(today + timedelta(days=day_offset)),
            "language": "en",
            "knowledgeLevel": "beginner",
            "topics": ["patience"],
        }
        return await client.post("/daily", json=body | fields, headers=headers)

    return post_daily


@pytest.fixture
def get_ai_call_count(client):
    async def get_ai_call_count():
        return (await client.get("/usage")).json()["aiCalls"]

    return get_ai_call_count
