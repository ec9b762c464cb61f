import datetime
from typing import Literal

from manhal.errors import ErrorResponse
from manhal.schemas import ApiModel


class Usage(ApiModel):
    date: datetime.date
    ai_calls: int
    daily_limit: int
    is_subscriber: bool
    resets_at: datetime.datetime


class QuotaExceededResponse(ErrorResponse):
    quota: Literal[True] = True
    daily_limit: int
    resets_at: datetime.datetime
    is_subscriber: bool
