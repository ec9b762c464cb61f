import asyncio
import hashlib
import hmac

import jwt

from manhal.auth.apple.errors import AppleUnavailableError, InvalidAppleCredentialError

APPLE_ORIGIN = "https://appleid.apple.com"
KEYS_TIMEOUT_SECONDS = 5
KEYS_LIFETIME_SECONDS = 3600
# An unknown key id refetches the keys at most this often.
KEYS_COOLDOWN_SECONDS = 30
CLOCK_SKEW_SECONDS = 30


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


class IdentityTokenVerifier:
    def __init__(self, client_id: str, origin: str) -> None:
        self._client_id = client_id
        self._key_client = jwt.PyJWKClient(
            f"{origin}/auth/keys",
            lifespan=KEYS_LIFETIME_SECONDS,
            timeout=KEYS_TIMEOUT_SECONDS,
            cooldown_duration=KEYS_COOLDOWN_SECONDS,
        )

    async def verify_token(self, token: str, nonce: str) -> str:
        """Return the token's subject. Apple was given the digest of `nonce`."""
        try:
            key_id = jwt.get_unverified_header(token).get("kid", "")
            claims = jwt.decode(
                token,
                await asyncio.to_thread(self._find_key, key_id),
                algorithms=["RS256"],
                audience=self._client_id,
                issuer=APPLE_ORIGIN,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWTError as error:
            message = f"identityToken was rejected: {type(error).__name__}"
            raise InvalidAppleCredentialError(message) from error
        if not hmac.compare_digest(str(claims["nonce"]).encode(), hash_nonce(nonce).encode()):
            raise InvalidAppleCredentialError("nonce does not match identityToken")
        return str(claims["sub"])

    def _find_key(self, key_id: str) -> jwt.PyJWK:
        try:
            # Loading the set first tells an unusable response from an unknown `key_id`.
            self._key_client.get_signing_keys()
        except (jwt.PyJWTError, ValueError, OSError) as error:
            raise AppleUnavailableError("Apple's signing keys are unavailable") from error
        try:
            return self._key_client.get_signing_key(key_id)
        except (jwt.PyJWKClientConnectionError, ValueError, OSError) as error:
            raise AppleUnavailableError("Apple's signing keys cannot be refreshed") from error
