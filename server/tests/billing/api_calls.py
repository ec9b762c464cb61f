async def verify_receipt(client, store, receipt):
    return await client.post("/purchase/verify", json={"store": store, "receipt": receipt})


async def get_entitlement(client):
    return (await client.get("/purchase/entitlement")).raise_for_status().json()


async def get_daily_limit(client):
    return (await client.get("/usage")).raise_for_status().json()["dailyLimit"]


async def post_apple_notification(client, signed_payload):
    return await client.post(
        "/purchase/notifications/apple", json={"signedPayload": signed_payload}
    )


async def notify_apple_status(client, app_store, notification_type, status, **arguments):
    data = app_store.build_status(status, **arguments)
    payload = app_store.sign_notification(notification_type, data)
    (await post_apple_notification(client, payload)).raise_for_status()


async def post_google_notification(client, play_store, purchase_token, **arguments):
    notification = {"subscriptionNotification": {"purchaseToken": purchase_token}}
    request = play_store.build_push_request(notification, **arguments)
    return await client.post("/purchase/notifications/google", **request)
