from manhal.errors import ApiError, ErrorCode


class InvalidReceiptError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_RECEIPT


class StoreNotConfiguredError(ApiError):
    status_code = 422
    code = ErrorCode.STORE_NOT_CONFIGURED


class StoreUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.STORE_UNAVAILABLE


class InvalidNotificationError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED
