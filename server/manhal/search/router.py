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
    # On the event loop: a thread would contend for the interpreter lock and slow every request.
    results = dependencies.search.search(request.query, request.language, request.limit)
    return SearchResponse(results=results)
