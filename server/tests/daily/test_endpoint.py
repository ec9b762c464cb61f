from datetime import datetime

import pytest

from manhal.corpus.identifiers import Language
from manhal.generation.errors import GenerationError
from tests.clients import sign_in_as_guest

TEXT_FIELDS = ["reflection", "journalPrompt", "practice", "dua"]


async def use_whole_quota(post_daily):
    for day_offset in range(-10, 0):
        (await post_daily(day_offset)).raise_for_status()


@pytest.mark.parametrize("language", Language)
async def test_entry_has_every_part_in_the_requested_language(post_daily, corpus, language):
    entry = (await post_daily(language=language)).json()

    assert (entry["status"], entry["topic"]) == ("ready", "patience")
    assert entry["reflection"] == corpus.texts[language].verse_notes[entry["verseKey"]]
    assert all(entry[field] for field in [*TEXT_FIELDS, "quranicDuaId", "relatedVerseKey"])
    assert len(set(entry["upcomingVerseKeys"]) - {entry["verseKey"]}) == 7


async def test_second_request_returns_the_same_entry_free(post_daily, get_ai_call_count):
    first_entry = (await post_daily()).json()

    second_entry = (await post_daily(topics=["justice"])).json()

    assert second_entry == first_entry
    assert await get_ai_call_count() == 1


async def test_changing_language_keeps_the_verse(post_daily):
    english_entry = (await post_daily()).json()

    arabic_entry = (await post_daily(language="ar", topics=["justice"])).json()

    assert arabic_entry["verseKey"] == english_entry["verseKey"]
    assert arabic_entry["reflection"] != english_entry["reflection"]


async def test_users_do_not_share_entries(post_daily, anonymous_client):
    other_guest = await sign_in_as_guest(anonymous_client)
    await post_daily()

    entry = (await post_daily(topics=["justice"], headers=other_guest.headers)).json()

    assert entry["topic"] == "justice"


async def test_stored_history_makes_the_plan_come_true(post_daily):
    entries = [(await post_daily(day, topics=["hope", "family"])).json() for day in range(8)]

    assert [entry["verseKey"] for entry in entries[1:]] == entries[0]["upcomingVerseKeys"]


async def test_stored_texts_keep_prompts_from_repeating(post_daily):
    entries = [(await post_daily(day, journalStyle="grateful")).json() for day in range(10)]

    assert len({entry["journalPrompt"] for entry in entries}) == 10


@pytest.mark.parametrize("error", [GenerationError("timed out"), KeyError("defect")])
async def test_failed_generation_returns_the_verse_free(
    post_daily, generator, get_ai_call_count, error
):
    generator.error = error

    entry = (await post_daily(verseKey="2:153")).json()

    assert (entry["status"], entry["verseKey"], entry["reflection"]) == ("failed", "2:153", "")
    assert await get_ai_call_count() == 0


async def test_retry_keeps_the_verse(post_daily, generator):
    generator.error = GenerationError("timed out")
    failed_entry = (await post_daily()).json()
    generator.error = None

    entry = (await post_daily(topics=["justice"])).json()

    assert (entry["status"], entry["verseKey"]) == ("ready", failed_entry["verseKey"])


async def test_new_entry_over_quota_is_refused(post_daily):
    await use_whole_quota(post_daily)

    response = await post_daily()

    assert (response.status_code, response.json()["quota"]) == (429, True)


async def test_cached_entry_is_served_over_quota(post_daily):
    await use_whole_quota(post_daily)

    assert (await post_daily(-1)).json()["status"] == "ready"


async def test_verse_shown_over_quota_is_kept_afterwards(post_daily, time_machine, pool):
    planned_key = next(key for key, item in pool.verses.items() if "patience" not in item.topics)
    await use_whole_quota(post_daily)
    resets_at = (await post_daily(topics=["justice"])).json()["resetsAt"]
    time_machine.move_to(datetime.fromisoformat(resets_at))

    entry = (await post_daily(verseKey=planned_key)).json()

    assert entry["verseKey"] == planned_key


@pytest.mark.parametrize("day_offset", [-365, 365])
async def test_date_within_a_year_is_accepted(post_daily, day_offset):
    assert (await post_daily(day_offset)).status_code == 200


@pytest.mark.parametrize("signal_date", ["0001-01-01", "9999-12-31"])
async def test_extreme_signal_and_mood_dates_are_accepted(post_daily, signal_date):
    signal = {"verseKey": "107:4", "signalType": "more", "date": signal_date}

    response = await post_daily(engagementSignals=[signal], mood="sad", moodDate=signal_date)

    assert response.json()["status"] == "ready"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("date", "0001-01-01"),
        ("date", "9999-12-31"),
        ("language", "de"),
        ("topics", ["patience"] * 6),
        ("verseKey", "2:287"),
        ("worries", "a" * 301),
        ("worries", "\x00"),
    ],
)
async def test_invalid_field_is_named(post_daily, field, value):
    response = await post_daily(**{field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]
