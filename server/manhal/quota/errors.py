from typing import Any

from manhal.errors import ApiError, ErrorCode, ErrorResponse
from manhal.quota.schemas import QuotaExceededResponse, Usage

QUOTA_RESPONSES: dict[int | str, dict[str, Any]] = {
    429: {
        "model": QuotaExceededResponse | ErrorResponse,
        "description": "The daily quota is used up (`quota` is true), or the rate limit applies.",
    }
}
"""The `responses` of a route that reserves an AI call."""


class QuotaExceededError(ApiError):
    status_code = 429
    code = ErrorCode.QUOTA_EXCEEDED

    def __init__(self, usage: Usage) -> None:
        super().__init__(f"The daily limit of {usage.daily_limit} AI calls is reached.")
        self.usage = usage

    def build_body(self) -> QuotaExceededResponse:
        return QuotaExceededResponse(
            code=self.code,
            message=self.message,
            daily_limit=self.usage.daily_limit,
            resets_at=self.usage.resets_at,
            is_subscriber=self.usage.is_subscriber,
        )
