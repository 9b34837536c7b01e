import pytest

from porchlight.extensions import limiter
from tests.support.client import create_client
from tests.support.factories import UserFactory


@pytest.mark.parametrize(
    ("url", "body"),
    [
        ("/members/invitations", {"email": "mina@example.com"}),
        ("/subscription/purchases", {"store": "google", "purchaseToken": "play-token"}),
    ],
)
def test_request_without_a_business_leaves_the_limits_in_redis(url, body):
    create_client(UserFactory()).post(url, json=body)

    assert limiter.limiter.storage is limiter.storage
