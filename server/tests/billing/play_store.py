"""A Google Play stand-in on a loopback port: OAuth, the Developer API and the push signing keys."""

import base64
import json
import threading
import time
import uuid
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, unquote

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from manhal.billing.google.api import PlayDeveloperApi, ServiceAccount
from manhal.billing.google.gateway import GoogleGateway
from manhal.billing.google.push import PushAuthenticator
from tests.billing.certificates import encode_private_key

PACKAGE_NAME = "app.manhal"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
PUSH_AUDIENCE = "https://manhal.test/purchase/notifications/google"
PUSH_EMAIL = "push@manhal.test"
ACCESS_TOKEN = "test-access-token"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class PlayStore(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.origin = f"http://127.0.0.1:{self.server_port}"
        self.purchases = {}
        self.is_available = True
        self.accepts_acknowledgements = True
        self.access_token_request_count = 0
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def create_gateway(self):
        private_key = encode_private_key(SIGNING_KEY)
        account = ServiceAccount("api@manhal.test", private_key.decode(), f"{self.origin}/token")
        return GoogleGateway(
            PlayDeveloperApi(PACKAGE_NAME, account, self.origin),
            PushAuthenticator(PUSH_AUDIENCE, PUSH_EMAIL, f"{self.origin}/certs"),
        )

    def add_purchase(
        self, product_id="manhal.plus.monthly", state="ACTIVE", expiry_day=30, **fields
    ):
        token = f"{uuid.uuid4().hex}.AO-J1O"
        self.purchases[token] = {
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": product_id}],
        } | fields
        self.set_state(token, state, expiry_day)
        return token

    def set_state(self, token, state, expiry_day):
        self.purchases[token]["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        item = self.purchases[token]["lineItems"][0]
        item["autoRenewingPlan"] = {} if state == "CANCELED" else {"autoRenewEnabled": True}
        if expiry_day is not None:
            item["expiryTime"] = (datetime.now(UTC) + timedelta(days=expiry_day)).isoformat()

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"].endswith("_ACKNOWLEDGED")

    def build_push_request(self, notification, key=SIGNING_KEY, **claim_overrides):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_EMAIL,
            "email_verified": True,
            "exp": int(time.time()) + 3600,
        } | claim_overrides
        token = jwt.encode(claims, key, "RS256", headers={"kid": "test"})
        data = base64.b64encode(json.dumps({"packageName": PACKAGE_NAME} | notification).encode())
        return {
            "json": {"message": {"data": data.decode(), "messageId": "1"}},
            "headers": {"Authorization": f"Bearer {token}"},
        }


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        if self.path == "/certs":
            key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return self._send_json(200, {"keys": [key | {"kid": "test", "alg": "RS256"}]})
        token = unquote(self.path.removeprefix(f"{PURCHASES_PATH}/subscriptionsv2/tokens/"))
        return self._send_json(self._get_status(token), self.server.purchases.get(token, {}))

    def do_POST(self):
        if self.path == "/token":
            return self._issue_access_token()
        prefix, _, token = unquote(self.path).removesuffix(":acknowledge").partition("/tokens/")
        status = self._get_status(token) if self.server.accepts_acknowledgements else 503
        if status == 200:
            purchase = self.server.purchases[token]
            product_id = purchase["lineItems"][0]["productId"]
            assert prefix == f"{PURCHASES_PATH}/subscriptions/{product_id}"
            purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return self._send_json(status, {})

    def log_message(self, *arguments):
        """Keep request lines out of the test output."""

    def _issue_access_token(self):
        form = parse_qs(self.rfile.read(int(self.headers["Content-Length"])).decode())
        audience = f"{self.server.origin}/token"
        jwt.decode(form["assertion"][0], SIGNING_KEY.public_key(), ["RS256"], audience=audience)
        self.server.access_token_request_count += 1
        self._send_json(200, {"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def _get_status(self, token):
        if not self.server.is_available:
            return 503
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            return 401
        return 200 if token in self.server.purchases else 404

    def _send_json(self, status, body):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
