from typing import Annotated

from fastapi import APIRouter, Query

from manhal.auth.current_user import CurrentUser
from manhal.commentary.content import find_related_keys
from manhal.commentary.schemas import Commentary, CommentaryRequest, RelatedVerses
from manhal.commentary.service import CommentaryService
from manhal.corpus.verse_keys import VerseKey
from manhal.dependencies import AppDependencies, AppSettings
from manhal.http.timezone import ClientTimezone
from manhal.quota.errors import QUOTA_RESPONSES

router = APIRouter(tags=["commentary"])


@router.post("/commentary", responses=QUOTA_RESPONSES)
async def get_commentary(
    request: CommentaryRequest,
    user: CurrentUser,
    zone: ClientTimezone,
    settings: AppSettings,
    dependencies: AppDependencies,
) -> Commentary:
    """Explain a verse. A cached commentary is free, also over quota."""
    service = CommentaryService(
        dependencies=dependencies,
        generation_timeout_seconds=settings.llm.generation_timeout_seconds,
        user_id=user.id,
        zone=zone,
        request=request,
    )
    return await service.get_or_generate_commentary()


@router.get("/related-verses")
async def get_related_verses(
    verse_key: Annotated[VerseKey, Query(alias="verseKey")],
    _user: CurrentUser,
    dependencies: AppDependencies,
) -> RelatedVerses:
    """Return verses close in meaning. This is not an AI call."""
    return RelatedVerses(verse_keys=find_related_keys(dependencies, verse_key))
