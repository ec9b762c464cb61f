import asyncio

from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies
from manhal.search.schemas import SearchRequest, SearchResponse

router = APIRouter(tags=["search"])


@router.post("/search")
async def search_verses(
    request: SearchRequest, _user: CurrentUser, dependencies: AppDependencies
) -> SearchResponse:
    """Return the verses that match a query, best first. A search costs no AI call."""
    results = await asyncio.to_thread(
        dependencies.search.search, request.query, request.language, request.limit
    )
    return SearchResponse(results=results)
