"""The parts of Google's payloads that the server reads."""

from pydantic import AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class GoogleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class AutoRenewingPlan(GoogleModel):
    auto_renew_enabled: bool = False


class LineItem(GoogleModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class ExternalAccountIdentifiers(GoogleModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(GoogleModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = []
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: ExternalAccountIdentifiers = ExternalAccountIdentifiers()


class PurchaseReference(GoogleModel):
    purchase_token: str


class DeveloperNotification(GoogleModel):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


class AccessToken(BaseModel):
    access_token: str
    expires_in: int
