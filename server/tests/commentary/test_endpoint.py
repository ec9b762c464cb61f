import asyncio
import json
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from manhal.commentary.repository import CacheKey, acquire_lease
from manhal.corpus.identifiers import Language
from manhal.generation.factory import build_generator
from tests.generation.model_server import build_completion_reply
from tests.quota.calls import count_ai_calls, spend_calls

MODEL_ANSWER = {
    "meaning": "Help is sought through holding steady and through prayer.",
    "context": "It opens a passage on fear and loss (2:155).",
    "practical_advice": "Pause to pray before you act on a worry.",
}


@pytest.fixture
def post_commentary(client):
    async def post_commentary(**fields):
        body = {"verseKey": "2:153", "level": "beginner", "language": "en"}
        return await client.post("/commentary", json=body | fields)

    return post_commentary


async def test_second_request_is_cached_and_free(post_commentary, client):
    first = (await post_commentary()).json()

    second = (await post_commentary()).json()

    assert (first["isCached"], second) == (False, first | {"isCached": True})
    assert await count_ai_calls(client) == 1


async def test_cached_commentary_is_served_over_quota(post_commentary, database, guest):
    await post_commentary()
    await spend_calls(database, guest.user_id, 10)

    assert (await post_commentary()).status_code == 200


async def test_uncached_commentary_over_quota_is_refused(post_commentary, database, guest):
    await spend_calls(database, guest.user_id, 10)

    response = await post_commentary()

    assert (response.status_code, response.json()["quota"]) == (429, True)


async def test_simultaneous_requests_generate_once(post_commentary, client):
    responses = await asyncio.gather(*(post_commentary() for _ in range(12)))

    assert [response.json()["isCached"] for response in responses].count(False) == 1
    assert await count_ai_calls(client) == 1


async def test_lease_of_a_killed_process_is_taken_over(post_commentary, dependencies, database):
    key = CacheKey("2:153", "beginner", "en", dependencies.generator.version)
    async with database.begin() as session:
        await acquire_lease(session, key, expires_at=datetime.now(UTC))

    assert (await post_commentary()).status_code == 200


async def test_arabic_meaning_is_credited_to_al_muyassar(post_commentary, corpus):
    body = (await post_commentary(language="ar")).json()

    assert body["meaning"] == corpus.quran.get_translation("2:153", Language.AR)
    assert body["meaningSource"]["id"] == "ar/muyassar"


async def test_verse_without_a_note_offers_the_english_one(post_commentary, corpus):
    body = (await post_commentary(verseKey="18:65", language="fr")).json()

    assert body["scope"] == "passage"
    assert body["englishNote"] == corpus.texts[Language.EN].verse_notes["18:65"]


async def test_advanced_level_has_related_verses_renderings_and_tafsir(post_commentary):
    body = (await post_commentary(level="advanced")).json()

    assert len(body["relatedVerseKeys"]) == 3
    assert {item["source"]["kind"] for item in body["quotations"]} == {"translation", "tafsir"}


async def test_related_verses_are_free(client):
    response = await client.get("/related-verses", params={"verseKey": "2:153"})

    assert "2:45" in response.json()["verseKeys"]
    assert await count_ai_calls(client) == 0


class TestLanguageModel:
    @pytest.fixture
    def dependencies(self, dependencies, model_server):
        generator = build_generator(model_server.build_settings(), dependencies.corpus)
        return replace(dependencies, generator=generator)

    async def test_model_writes_under_the_rules_and_level(self, post_commentary, model_server):
        model_server.reply = build_completion_reply(json.dumps(MODEL_ANSWER))

        body = (await post_commentary(level="advanced")).json()

        system_prompt = model_server.requests[0]["messages"][0]["content"]
        assert body["meaning"] == MODEL_ANSWER["meaning"]
        assert "Give no ruling" in system_prompt
        assert "knowledge level is advanced" in system_prompt

    @pytest.mark.parametrize(
        "content",
        [
            json.dumps(MODEL_ANSWER)[:-20],
            json.dumps(MODEL_ANSWER | {"context": "The same is said again in 2:999."}),
            json.dumps(MODEL_ANSWER | {"meaning": "إِنَّ الصَّابِرِينَ لَهُمْ بُيُوتٌ مِنْ ذَهَبٍ"}),
        ],
    )
    async def test_unfit_answer_fails_for_free(
        self, post_commentary, model_server, client, content
    ):
        model_server.reply = build_completion_reply(content)

        response = await post_commentary()

        assert (response.status_code, response.json()["code"]) == (503, "generation_failed")
        assert await count_ai_calls(client) == 0

    async def test_failure_is_not_cached(self, post_commentary, model_server):
        await post_commentary()
        model_server.reply = build_completion_reply(json.dumps(MODEL_ANSWER))

        assert (await post_commentary()).json()["isCached"] is False
