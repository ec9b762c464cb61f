from manhal.errors import ApiError, ErrorCode


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self) -> None:
        super().__init__("The token's account was deleted.")
