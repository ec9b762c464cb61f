"""The three requests that cost an AI call."""

from datetime import UTC, datetime

PROFILE = {"language": "en", "knowledgeLevel": "beginner"}
AI_CALL_BODIES = {
    "/daily": {**PROFILE, "date": str(datetime.now(UTC).date()), "topics": []},
    "/commentary": {"verseKey": "2:153", "level": "beginner", "language": "en"},
    "/chat": {**PROFILE, "message": "What does the Quran say about patience?"},
}
SUCCESS_MARKERS = {
    "/daily": '"status":"ready"',
    "/commentary": '"isCached":false',
    "/chat": '"type":"done"',
}


async def post_ai_call(client, path):
    return await client.post(path, json=AI_CALL_BODIES[path])


async def is_ai_call_answered(client, path):
    return SUCCESS_MARKERS[path] in (await post_ai_call(client, path)).text


async def get_ai_call_count(client):
    return (await client.get("/usage")).raise_for_status().json()["aiCalls"]
