from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from manhal.generation.settings import LlmSettings
from manhal.jobs.job import JobContext
from manhal.pregeneration.job import PREGENERATE_TEXT_JOB, pregenerate_text
from tests.accounts import build_change, post_sync
from tests.daily.conftest import ControlledGenerator

ANSWERS = {"knowledgeLevel": "beginner", "topics": ["patience", "hope"], "intention": "peace"}


@pytest.fixture
def generator(corpus):
    return ControlledGenerator(corpus)


@pytest.fixture
def dependencies(dependencies, generator):
    return replace(dependencies, generator=generator)


@pytest.fixture
def settings(settings):
    """Turns pre-generation on. `generator` answers, so the address is never contacted."""
    return replace(settings, llm=LlmSettings(base_url="http://model.test", model="model"))


@pytest.fixture
def post_daily(anonymous_client, account):
    async def post_daily(day_offset, user=account, **fields):
        day = datetime.now(UTC).date() + timedelta(days=day_offset)
        body = {"date": str(day), "language": "en", **ANSWERS, **fields}
        return (await anonymous_client.post("/daily", json=body, headers=user.headers)).json()

    return post_daily


@pytest.fixture
def run_job(settings, dependencies, account):
    return lambda: pregenerate_text(JobContext(settings, dependencies), account.user_id)


@pytest.fixture
async def todays_entry(anonymous_client, account, post_daily):
    profile = {"uiLanguage": "en", "name": "Amina", "mood": None, **ANSWERS}
    change = build_change("current", profile, collection="profile")
    await post_sync(anonymous_client, account, [change])
    return await post_daily(0)


async def test_only_a_signed_in_users_new_entry_queues_the_job(
    post_daily, job_queue, account, guest
):
    await post_daily(0, guest)
    await post_daily(0)
    await post_daily(0)

    assert job_queue.jobs == [(PREGENERATE_TEXT_JOB.name, account.user_id)]


async def test_next_days_request_does_not_wait_for_the_generator(
    todays_entry, run_job, post_daily, generator
):
    await run_job()
    generator.contexts.clear()

    entry = await post_daily(1)

    assert (entry["status"], entry["verseKey"]) == ("ready", todays_entry["upcomingVerseKeys"][0])
    assert generator.contexts == []


async def test_text_is_charged_at_its_first_fetch(
    todays_entry, run_job, post_daily, anonymous_client, account
):
    async def count_ai_calls():
        return (await anonymous_client.get("/usage", headers=account.headers)).json()["aiCalls"]

    await run_job()
    count_before_fetch = await count_ai_calls()
    await post_daily(1)

    assert (count_before_fetch, await count_ai_calls()) == (1, 2)


async def test_changed_profile_gets_a_new_text(todays_entry, run_job, post_daily, generator):
    await run_job()

    await post_daily(1, knowledgeLevel="advanced")

    assert generator.contexts[-1].profile.knowledge_level == "advanced"


async def test_repeated_job_generates_once(todays_entry, run_job, generator):
    generator.contexts.clear()

    await run_job()
    await run_job()

    assert len(generator.contexts) == 1


async def test_job_does_nothing_without_a_synced_profile(post_daily, run_job, generator):
    await post_daily(0)
    generator.contexts.clear()

    await run_job()

    assert generator.contexts == []
