from uuid import uuid4

import pytest

from tests.support.app_store import AppStoreSigner, compute_timestamp
from tests.support.client import create_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import BusinessFactory, OwnerFactory
from tests.support.purchases import claim_purchase, get_subscription


def test_signed_transaction_gives_pro(owner_client, business, app_store):
    transaction = app_store.sign_transaction(appAccountToken=str(business.id))

    subscription = claim_purchase(owner_client, "apple", transaction).json

    assert (subscription["status"], subscription["renewsAt"]) == ("paid", "2027-02-10T12:00:00Z")


def test_sandbox_transaction_of_app_review_gives_pro(owner_client, app_store):
    transaction = app_store.sign_transaction(environment="Sandbox")

    assert claim_purchase(owner_client, "apple", transaction).json["status"] == "paid"


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
        {"originalTransactionId": None},
    ],
    ids=str,
)
def test_transaction_with_unexpected_claim_is_refused(owner_client, app_store, claims):
    transaction = app_store.sign_transaction(**claims)

    assert claim_purchase(owner_client, "apple", transaction).status_code == 422


def test_transaction_from_another_root_is_refused(owner_client, app_store):
    transaction = AppStoreSigner().sign_transaction()

    assert claim_purchase(owner_client, "apple", transaction).status_code == 422


def test_transaction_with_altered_payload_is_refused(owner_client, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    _, altered_payload, _ = app_store.sign_transaction(period_index=5).split(".")

    response = claim_purchase(owner_client, "apple", f"{header}.{altered_payload}.{signature}")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "purchase_token", ["", "a.b.c", "../token", "a\x00", "a" * 20_001], ids=len
)
def test_malformed_token_is_refused(owner_client, app_store, purchase_token):
    assert claim_purchase(owner_client, "apple", purchase_token).status_code == 422


def test_expired_transaction_gives_no_pro(owner_client, app_store):
    transaction = app_store.sign_transaction(period_index=-1)

    assert claim_purchase(owner_client, "apple", transaction).json["active"] is False


def test_refunded_transaction_gives_no_pro(owner_client, app_store):
    transaction = app_store.sign_transaction(revocationDate=compute_timestamp(days=0))

    assert claim_purchase(owner_client, "apple", transaction).json["active"] is False


def test_repeated_claim_returns_the_same_subscription(owner_client, app_store):
    transaction = app_store.sign_transaction()
    first_response = claim_purchase(owner_client, "apple", transaction)

    assert claim_purchase(owner_client, "apple", transaction).json == first_response.json


def test_purchase_made_for_another_business_is_refused(owner_client, app_store):
    transaction = app_store.sign_transaction(appAccountToken=str(BusinessFactory().id))

    response = claim_purchase(owner_client, "apple", transaction)

    assert (response.status_code, response.json["code"]) == (409, "purchase_already_bound")


def test_purchase_made_for_a_deleted_business_can_be_restored(owner_client, app_store):
    transaction = app_store.sign_transaction(appAccountToken=str(uuid4()))

    assert claim_purchase(owner_client, "apple", transaction).json["status"] == "paid"


def test_concurrent_claims_bind_a_purchase_to_one_business(app_store):
    transaction = app_store.sign_transaction()
    clients = [create_client(owner.user) for owner in OwnerFactory.create_batch(3)]

    responses = run_concurrently(
        lambda client: claim_purchase(client, "apple", transaction), clients
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_resubscribing_for_another_business_moves_the_purchase(owner_client, app_store):
    claim_purchase(owner_client, "apple", app_store.sign_transaction(period_index=-1))
    other_owner = OwnerFactory()
    transaction = app_store.sign_transaction(appAccountToken=str(other_owner.business_id))

    response = claim_purchase(create_client(other_owner.user), "apple", transaction)

    assert (response.json["store"], get_subscription(owner_client)["store"]) == ("apple", None)
