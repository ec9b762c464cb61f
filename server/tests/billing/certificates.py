"""A certificate chain with the shape of the App Store's."""

import base64
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

LEAF_MARKER = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_MARKER = "1.2.840.113635.100.6.2.1"
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2099, 1, 1, tzinfo=UTC)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


class CertificateChain:
    def __init__(
        self,
        root=None,
        leaf_marker=LEAF_MARKER,
        intermediate_marker=INTERMEDIATE_MARKER,
        leaf_valid_until=VALID_UNTIL,
    ):
        self.root = root or Certificate("Root")
        intermediate = Certificate("Intermediate", self.root, intermediate_marker)
        self.leaf = Certificate("Leaf", intermediate, leaf_marker, leaf_valid_until, is_ca=False)
        self.x5c = [self.leaf.encode(), intermediate.encode(), self.root.encode()]

    def sign(self, payload):
        return jwt.encode(payload, self.leaf.key, "ES256", headers={"x5c": self.x5c})


class Certificate:
    def __init__(self, common_name, issuer=None, marker=None, valid_until=VALID_UNTIL, is_ca=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        key_usage = x509.KeyUsage(not is_ca, False, False, False, False, is_ca, is_ca, False, False)
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(VALID_FROM)
            .not_valid_after(valid_until)
            .add_extension(x509.BasicConstraints(is_ca, None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()), False)
            .add_extension(
                x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()), False
            )
        )
        if marker:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.certificate = builder.sign(issuer.key, hashes.SHA256())

    def encode(self):
        return base64.b64encode(self.certificate.public_bytes(serialization.Encoding.DER)).decode()

    def get_sha256(self):
        return self.certificate.fingerprint(hashes.SHA256()).hex()
