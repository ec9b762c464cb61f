"""The API's one error format, and the errors that every domain shares."""

from enum import StrEnum
from typing import ClassVar

from manhal.schemas import ApiModel


class ErrorCode(StrEnum):
    """The app translates these codes; `message` is for developers."""

    ACCOUNT_DELETED = "account_deleted"
    APPLE_UNAVAILABLE = "apple_unavailable"
    AUDIO_UNAVAILABLE = "audio_unavailable"
    BODY_TOO_LARGE = "body_too_large"
    GENERATION_FAILED = "generation_failed"
    INTERNAL_ERROR = "internal_error"
    INVALID_APPLE_CREDENTIAL = "invalid_apple_credential"
    INVALID_RECEIPT = "invalid_receipt"
    INVALID_REQUEST = "invalid_request"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_FOUND = "not_found"
    QUOTA_EXCEEDED = "quota_exceeded"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    SIGN_IN_REQUIRED = "sign_in_required"
    STORE_NOT_CONFIGURED = "store_not_configured"
    STORE_UNAVAILABLE = "store_unavailable"
    UNAUTHORIZED = "unauthorized"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Base of the errors that become a response. `message` must not hold user text."""

    status_code: ClassVar[int] = 500
    code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers

    def build_body(self) -> ErrorResponse:
        """Override to add top-level fields through a subclass of `ErrorResponse`."""
        return ErrorResponse(code=self.code, message=self.message)


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
