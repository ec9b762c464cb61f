import pytest

from manhal.corpus.identifiers import Language


async def post_search(client, query, **fields):
    return await client.post("/search", json={"query": query, "language": "en", **fields})


async def test_result_holds_the_translation_and_its_matched_words(client, corpus):
    response = await post_search(client, "with hardship will be ease", limit=1)

    [result] = response.json()["results"]
    assert result["snippet"] == corpus.quran.get_translation(result["verseKey"], Language.EN)
    assert {"hardship", "ease", "يسرا"} <= set(result["matchedWords"])


async def test_arabic_snippet_is_the_uthmani_text(client, corpus):
    response = await post_search(client, "اياك نعبد واياك نستعين", language="ar")

    assert response.json()["results"][0]["snippet"] == corpus.quran.get_arabic("1:5")


async def test_long_verse_is_cut_around_the_match(client):
    response = await post_search(client, "let no scribe be harmed or any witness")

    snippet = response.json()["results"][0]["snippet"]
    assert snippet.endswith("…")
    assert "scribe" in snippet


async def test_limit_bounds_the_results(client):
    response = await post_search(client, "mercy", limit=3)

    assert len(response.json()["results"]) == 3


async def test_search_costs_no_ai_call(client):
    await post_search(client, "patience")

    assert (await client.get("/usage")).json()["aiCalls"] == 0


async def test_search_needs_a_token(anonymous_client):
    assert (await post_search(anonymous_client, "patience")).status_code == 401


async def test_query_is_not_logged(client, read_logs):
    await post_search(client, "my secret worry")

    assert "secret" not in read_logs()


@pytest.mark.parametrize(
    ("field", "value"), [("query", ""), ("query", "a" * 301), ("limit", 51), ("language", "de")]
)
async def test_invalid_field_is_named(client, field, value):
    response = await client.post("/search", json={"query": "a", "language": "en", field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]
