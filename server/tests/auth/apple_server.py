"""Apple's sign-in endpoints on the loopback interface, following their documented behaviour."""

import hashlib
import json
import threading
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from manhal.auth.apple.client import AppleSignInClient, SigningKey

APPLE_ISSUER = "https://appleid.apple.com"
RSA_KEYS = {name: rsa.generate_private_key(65537, 2048) for name in ("first", "second")}
TEAM_KEY = ec.generate_private_key(ec.SECP256R1())


class AppleHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.key_request_count += 1
        keys = [
            jwt.algorithms.RSAAlgorithm.to_jwk(RSA_KEYS[key_id].public_key(), as_dict=True)
            | {"kid": key_id, "alg": "RS256"}
            for key_id in self.server.published_key_ids
        ]
        self.send_json(200, {"keys": keys})

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        if not self.server.is_client_valid(form):
            self.send_json(400, {"error": "invalid_client"})
        elif self.path == "/auth/revoke":
            self.server.revoked_tokens.append(form["token"])
            self.send_json(200, {})
        elif subject := self.server.subjects_by_code.pop(form["code"], None):
            id_token = self.server.sign_token({"sub": subject})
            self.send_json(200, {"id_token": id_token, "refresh_token": f"refresh-{subject}"})
        else:
            self.send_json(400, {"error": "invalid_grant"})

    def send_json(self, status, body):
        outage_status = self.server.outage_statuses.get(self.path)
        self.send_response(outage_status or status)
        self.end_headers()
        self.wfile.write(b"<html>" if outage_status else json.dumps(body).encode())

    def log_message(self, *_arguments):
        """Keep the test output quiet."""


class AppleServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), AppleHandler)
        self.published_key_ids = ["first"]
        self.key_request_count = 0
        self.subjects_by_code = {}
        self.revoked_tokens = []
        self.outage_statuses = {}
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def create_client(self, team_id="TEAM"):
        private_key = TEAM_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        origin = f"http://127.0.0.1:{self.server_port}"
        return AppleSignInClient(SigningKey(team_id, "KEY", private_key.decode()), origin)

    def is_client_valid(self, form):
        secret = form["client_secret"]
        claims = jwt.decode(secret, TEAM_KEY.public_key(), ["ES256"], audience=APPLE_ISSUER)
        client = (jwt.get_unverified_header(secret)["kid"], claims["iss"], claims["sub"])
        return client == ("KEY", "TEAM", "app.manhal") and form["client_id"] == "app.manhal"

    def sign_token(self, claims, key_id="first", signing_key_id=None):
        return jwt.encode(claims, RSA_KEYS[signing_key_id or key_id], "RS256", {"kid": key_id})

    def issue_code(self, subject="subject"):
        code = uuid4().hex
        self.subjects_by_code[code] = subject
        return code

    def issue_credential(self, claims=None, **key_ids):
        nonce = uuid4().hex
        valid_claims = {
            "iss": APPLE_ISSUER,
            "aud": "app.manhal",
            "sub": "subject",
            "exp": int(time.time()) + 600,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        }
        present_claims = {
            name: value for name, value in (valid_claims | (claims or {})).items() if value
        }
        return {
            "identityToken": self.sign_token(present_claims, **key_ids),
            "authorizationCode": self.issue_code(),
            "nonce": nonce,
        }
