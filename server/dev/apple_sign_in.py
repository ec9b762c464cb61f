"""A stand-in for Sign in with Apple, which accepts any token."""

from manhal.auth.apple.gateway import AppleGrant
from manhal.auth.apple.schemas import AppleSignInRequest

FIXED_SUBJECT = "dev-user"
SUBJECT_PREFIX = "dev:"


class DevAppleSignIn:
    async def verify_credential(self, credential: AppleSignInRequest) -> AppleGrant:
        """Return the fixed user. Tests that need their own send `dev:<name>` as the token."""
        token = credential.identity_token
        subject = token if token.startswith(SUBJECT_PREFIX) else FIXED_SUBJECT
        return AppleGrant(subject, refresh_token=f"refresh-{subject}")

    async def revoke_grant(self, refresh_token: str) -> None:
        """Do nothing: Apple never issued the grant."""
