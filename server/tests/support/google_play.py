"""A local mock of the Google Play Developer API and its OAuth token endpoint."""

import re
from functools import cache

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Response, json

PURCHASES_PATH = "/androidpublisher/v3/applications/com.porchlight.app/purchases"
ACCESS_TOKEN = "play-access-token"


@cache
def generate_private_key_pem():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


class GooglePlayMock:
    """Set `read_error_status` or `acknowledge_error_status` to make those requests fail."""

    def __init__(self, httpserver):
        self.url = httpserver.url_for("/")
        self.subscriptions = {}
        self.acknowledged_tokens = []
        self.read_count = 0
        self.read_error_status = None
        self.acknowledge_error_status = None

        headers = {"Authorization": f"Bearer {ACCESS_TOKEN}"}
        httpserver.expect_request("/token").respond_with_json({"access_token": ACCESS_TOKEN})
        httpserver.expect_request(
            re.compile(f"{PURCHASES_PATH}/subscriptionsv2/tokens/"), "GET", headers=headers
        ).respond_with_handler(self._read_subscription)
        httpserver.expect_request(
            re.compile(f"{PURCHASES_PATH}/subscriptions/pro_monthly/tokens/.+:acknowledge"),
            "POST",
            headers=headers,
        ).respond_with_handler(self._acknowledge_subscription)

    def build_credentials_json(self):
        return json.dumps(
            {
                "client_email": "billing@example.com",
                "private_key": generate_private_key_pem(),
                "token_uri": f"{self.url}token",
            }
        )

    def set_subscription(
        self,
        token="play-token",
        *,
        state="ACTIVE",
        expiry_time="2027-02-10T12:00:00.000Z",
        product_id="pro_monthly",
        **fields,
    ):
        line_item = {
            "productId": product_id,
            "autoRenewingPlan": {"autoRenewEnabled": state not in ("CANCELED", "EXPIRED")},
        }
        if expiry_time:
            line_item["expiryTime"] = expiry_time
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [line_item],
            **fields,
        }

    def _read_subscription(self, request):
        self.read_count += 1
        token = request.path.rpartition("/")[2]
        if self.read_error_status or token not in self.subscriptions:
            return Response(status=self.read_error_status or 400)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        acknowledgement = {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}
        return Response(json.dumps(self.subscriptions[token] | acknowledgement))

    def _acknowledge_subscription(self, request):
        if self.acknowledge_error_status:
            return Response(status=self.acknowledge_error_status)
        token = request.path.rpartition("/")[2].removesuffix(":acknowledge")
        self.acknowledged_tokens.append(token)
        return Response(status=204)
