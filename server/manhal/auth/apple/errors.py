from manhal.auth.errors import UnauthorizedError
from manhal.errors import ApiError, ErrorCode


class InvalidAppleCredentialError(UnauthorizedError):
    code = ErrorCode.INVALID_APPLE_CREDENTIAL


class AppleUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.APPLE_UNAVAILABLE
