from datetime import datetime
from typing import Annotated

from pydantic import Field

from manhal.billing.subscription import Store, SubscriptionState
from manhal.schemas import ApiModel, SafeText

# An App Store notification nests three JWS values, each with a certificate chain of about 4 KB.
StorePayload = Annotated[SafeText, Field(min_length=1, max_length=65_536)]


class VerifyPurchaseRequest(ApiModel):
    store: Store
    receipt: StorePayload = Field(description="Apple's signed transaction or Google's token.")


class Entitlement(ApiModel):
    is_subscriber: bool
    product_id: str | None
    store: Store | None
    expires_at: datetime | None = Field(description="When access renews, ends or ended.")
    will_renew: bool
    state: SubscriptionState


class AppleNotificationRequest(ApiModel):
    signed_payload: StorePayload


class PubSubMessage(ApiModel):
    data: StorePayload


class GoogleNotificationRequest(ApiModel):
    message: PubSubMessage
