from functools import partial

from appstoreserverlibrary.api_client import AsyncAppStoreServerAPIClient

from manhal.billing.apple.gateway import AppleGateway
from manhal.billing.apple.signed_data import AppleApp
from manhal.billing.gateway import StoreGateway, StoreGateways
from manhal.billing.google.api import PlayDeveloperApi, ServiceAccount
from manhal.billing.google.gateway import GoogleGateway
from manhal.billing.google.push import PushAuthenticator
from manhal.billing.settings import APPLICATION_ID, AppStoreSettings, GooglePlaySettings
from manhal.billing.subscription import Store


def build_store_gateways(apple: AppStoreSettings, google: GooglePlaySettings) -> StoreGateways:
    """Return the gateways of the configured stores only."""
    gateways: dict[Store, StoreGateway] = {}
    if apple.app_apple_id and apple.issuer_id and apple.key_id and apple.private_key:
        create_api_client = partial(
            AsyncAppStoreServerAPIClient,
            apple.private_key.get_secret_value().encode(),
            apple.key_id,
            apple.issuer_id,
            APPLICATION_ID,
        )
        app = AppleApp(APPLICATION_ID, apple.app_apple_id)
        gateways[Store.APPLE] = AppleGateway(app, create_api_client)
    if (
        google.service_account_email
        and google.private_key
        and google.push_audience
        and google.push_email
    ):
        account = ServiceAccount(
            google.service_account_email, google.private_key.get_secret_value()
        )
        gateways[Store.GOOGLE] = GoogleGateway(
            PlayDeveloperApi(APPLICATION_ID, account),
            PushAuthenticator(google.push_audience, google.push_email),
        )
    return gateways
