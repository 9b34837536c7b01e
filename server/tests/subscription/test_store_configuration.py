import pytest

from dev.fake_purchases import FakePurchaseVerifier
from tests.support.app_store import compute_timestamp
from tests.support.purchases import claim_purchase
from tests.support.services import override_services


@pytest.fixture
def fake_token(business):
    return f"fake.{business.id}.{compute_timestamp(days=0)}"


def test_configuration_lists_no_store_by_default(owner_client):
    assert owner_client.get("/subscription/configuration").json["stores"] == []


def test_configuration_lists_a_store_with_credentials(owner_client, app_store):
    assert owner_client.get("/subscription/configuration").json["stores"] == ["apple"]


def test_development_verifier_accepts_the_fake_token(owner_client, fake_token, monkeypatch):
    override_services(monkeypatch, purchases=FakePurchaseVerifier())

    assert claim_purchase(owner_client, "apple", fake_token).json["status"] == "paid"


@pytest.mark.parametrize("store", ["apple", "google"])
def test_production_without_stores_refuses_the_fake_token(owner_client, fake_token, store):
    response = claim_purchase(owner_client, store, fake_token)

    assert response.json["fields"] == {"store": "Purchases aren't set up on this server."}


def test_production_with_app_store_refuses_the_fake_token(owner_client, fake_token, app_store):
    assert claim_purchase(owner_client, "apple", fake_token).status_code == 422


def test_production_with_google_play_refuses_the_fake_token(owner_client, fake_token, google_play):
    assert claim_purchase(owner_client, "google", fake_token).status_code == 422
