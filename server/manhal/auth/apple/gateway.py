from dataclasses import dataclass, field
from typing import Protocol

from manhal.auth.apple.errors import AppleUnavailableError
from manhal.auth.apple.schemas import AppleSignInRequest


@dataclass(frozen=True)
class AppleGrant:
    subject: str
    # Needed only to revoke the grant when the account is deleted.
    refresh_token: str = field(repr=False)


class AppleSignInGateway(Protocol):
    """Both methods raise `AppleUnavailableError` during an outage."""

    async def verify_credential(self, credential: AppleSignInRequest) -> AppleGrant:
        """Raise `InvalidAppleCredentialError` unless Apple issued `credential` for this app."""

    async def revoke_grant(self, refresh_token: str) -> None: ...


class UnconfiguredAppleSignIn:
    async def verify_credential(self, credential: AppleSignInRequest) -> AppleGrant:
        raise AppleUnavailableError("APPLE_SIGN_IN_PRIVATE_KEY is not set")

    async def revoke_grant(self, refresh_token: str) -> None:
        raise AppleUnavailableError("APPLE_SIGN_IN_PRIVATE_KEY is not set")
