from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from manhal.dependencies import RequestSession
from manhal.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
