"""Verification of the App Store's JWS values."""

import base64
import hashlib
from dataclasses import dataclass

import jwt
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


@dataclass(frozen=True)
class AppleApp:
    bundle_id: str
    app_apple_id: int
    root_sha256: str = APPLE_ROOT_CA_G3_SHA256


def create_verifier(app: AppleApp, signed_data: str) -> SignedDataVerifier:
    """Return the verifier for the environment that `signed_data` claims.

    App Review buys in Sandbox against the production server, so both signed environments are
    accepted. The library skips signature checks in the other environments, so any other claim gets
    the Production verifier, which rejects it.
    """
    try:
        token = jwt.decode_complete(signed_data, options={"verify_signature": False})
        root_certificate = base64.b64decode(token["header"]["x5c"][2], validate=True)
        claimed_environment = token["payload"].get("data", token["payload"]).get("environment")
    except (jwt.InvalidTokenError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise VerificationException(VerificationStatus.VERIFICATION_FAILURE) from error
    if hashlib.sha256(root_certificate).hexdigest() != app.root_sha256:
        raise VerificationException(VerificationStatus.INVALID_CERTIFICATE)
    is_sandbox = claimed_environment == Environment.SANDBOX.value
    return SignedDataVerifier(
        root_certificates=[root_certificate],
        enable_online_checks=False,
        environment=Environment.SANDBOX if is_sandbox else Environment.PRODUCTION,
        bundle_id=app.bundle_id,
        app_apple_id=app.app_apple_id,
    )
