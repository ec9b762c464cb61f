"""An App Store stand-in: signs payloads and answers the status endpoint in process."""

import time
import uuid

import httpx
from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient

from manhal.billing.apple.gateway import AppleGateway
from manhal.billing.apple.signed_data import AppleApp
from tests.billing.certificates import CertificateChain, encode_private_key

BUNDLE_ID = "app.manhal"
APP_APPLE_ID = 1234567890
DAY_MILLISECONDS = 86_400_000
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5


class AppStore:
    """Holds one subscription. Arguments named `*_day` are days relative to the current time."""

    def __init__(self):
        self.chain = CertificateChain()
        self.original_transaction_id = str(uuid.uuid4().int)[:16]
        self.current_status = None
        self.is_available = True
        self._origin_milliseconds = int(time.time()) * 1000

    def create_gateway(self):
        app = AppleApp(BUNDLE_ID, APP_APPLE_ID, self.chain.root.get_sha256())
        return AppleGateway(app, self._create_api_client)

    def get_milliseconds(self, day):
        return self._origin_milliseconds + int(day * DAY_MILLISECONDS)

    def build_transaction(self, start_day=-1, signed_day=None, **overrides):
        return {
            "originalTransactionId": self.original_transaction_id,
            "transactionId": str(self.get_milliseconds(start_day)),
            "bundleId": BUNDLE_ID,
            "productId": "manhal.plus.monthly",
            "type": "Auto-Renewable Subscription",
            "environment": "Production",
            "purchaseDate": self.get_milliseconds(start_day),
            "expiresDate": self.get_milliseconds(start_day + 30),
            "signedDate": self.get_milliseconds(start_day if signed_day is None else signed_day),
        } | overrides

    def sign_receipt(self, **arguments):
        return self.chain.sign(self.build_transaction(**arguments))

    def build_status(
        self, status, signed_day=0, will_renew=True, grace_end_day=None, **transaction
    ):
        renewal_info = {
            "environment": "Production",
            "autoRenewStatus": int(will_renew),
            "signedDate": self.get_milliseconds(signed_day),
        }
        if grace_end_day is not None:
            renewal_info["gracePeriodExpiresDate"] = self.get_milliseconds(grace_end_day)
        if status == REVOKED:
            transaction["revocationDate"] = self.get_milliseconds(signed_day)
        return {
            "status": status,
            "signedTransactionInfo": self.sign_receipt(signed_day=signed_day, **transaction),
            "signedRenewalInfo": self.chain.sign(renewal_info),
        }

    def sign_notification(self, notification_type, data):
        app = {"bundleId": BUNDLE_ID, "appAppleId": APP_APPLE_ID, "environment": "Production"}
        return self.chain.sign(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid.uuid4()),
                "signedDate": self.get_milliseconds(0),
                "data": app | data,
            }
        )

    def _create_api_client(self, environment):
        signing_key = encode_private_key(self.chain.leaf.key)
        client = AsyncAppStoreServerAPIClient(signing_key, "key", "issuer", BUNDLE_ID, environment)
        client.http_client = httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))
        return client

    def _handle_request(self, request):
        if not self.is_available:
            return httpx.Response(500)
        path = f"/inApps/v1/subscriptions/{self.original_transaction_id}"
        if self.current_status is None or request.url.path != path:
            return httpx.Response(404, json={"errorCode": 4040010, "errorMessage": "Not found."})
        item = self.current_status | {"originalTransactionId": self.original_transaction_id}
        return httpx.Response(200, json={"data": [{"lastTransactions": [item]}]})
