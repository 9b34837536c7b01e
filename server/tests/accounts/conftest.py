import pytest

from tests.accounts.support import get_latest_token, sign_up
from tests.support.client import create_token_client


@pytest.fixture
def new_user_client(client):
    """The client of sam@example.com, who has signed up, is unverified and has no business."""
    return create_token_client(sign_up(client).json["token"])


@pytest.fixture
def verification_token(new_user_client, smtp_sink):
    return get_latest_token(smtp_sink, "sam@example.com")
