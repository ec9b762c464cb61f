from typing import Annotated, Any

from fastapi import APIRouter, Header, Request, Response

from manhal.audio.responses import build_audio_response
from manhal.auth.current_user import CurrentUser
from manhal.corpus.verse_keys import is_verse_key
from manhal.dependencies import AppDependencies
from manhal.errors import NotFoundError

router = APIRouter(tags=["audio"])

AUDIO_CONTENT = {
    "content": {"audio/mpeg": {"schema": {"type": "string", "format": "binary"}}},
    "headers": {
        "X-Audio-Source": {
            "description": "`recitation` is the named reciter. Any other value is test audio.",
            "schema": {"type": "string"},
        }
    },
}
RESPONSES: dict[int | str, dict[str, Any]] = {
    200: AUDIO_CONTENT,
    206: AUDIO_CONTENT,
    304: {"description": "`If-None-Match` names the current file."},
}


@router.get("/audio/{surah}/{ayah}.mp3", response_class=Response, responses=RESPONSES)
async def get_verse_audio(
    surah: int,
    ayah: int,
    request: Request,
    _user: CurrentUser,
    dependencies: AppDependencies,
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    """Return one verse recited by Mishary Rashid Alafasy. Supports `Range`."""
    verse_key = f"{surah}:{ayah}"
    if not is_verse_key(verse_key):
        raise NotFoundError("No verse has this surah and ayah.")
    file = await dependencies.audio_library.get_file(verse_key)
    return await build_audio_response(file, if_none_match, "range" in request.headers)
