def claim_purchase(client, store, purchase_token):
    return client.post(
        "/subscription/purchases", json={"store": store, "purchaseToken": purchase_token}
    )


def get_subscription(client):
    return client.get("/subscription").json
