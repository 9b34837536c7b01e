from datetime import timedelta

import pytest

from tests.support.app_store import AppStoreSigner, compute_timestamp
from tests.support.events import capture_events
from tests.support.factories import BusinessFactory
from tests.support.purchases import claim_purchase, get_subscription


@pytest.fixture(autouse=True)
def first_transaction(owner_client, app_store, clock):
    """The transaction with which the owner subscribed one day ago."""
    transaction = app_store.sign_transaction()
    claim_purchase(owner_client, "apple", transaction)
    clock.shift(timedelta(days=1))
    return transaction


@pytest.fixture
def send_notification(client, app_store):
    def post_payload(notification_type, transaction=None, *, signer=app_store, **renewal_info):
        payload = signer.sign_notification(notification_type, transaction, **renewal_info)
        return client.post("/subscription/apple-notifications", json={"signedPayload": payload})

    return post_payload


@pytest.fixture
def refunded_transaction(app_store):
    return app_store.sign_transaction(revocationDate=compute_timestamp(days=1))


def test_renewal_extends_pro(send_notification, app_store, owner_client):
    send_notification("DID_RENEW", app_store.sign_transaction(period_index=1))

    assert get_subscription(owner_client)["renewsAt"] == "2027-03-12T12:00:00Z"


def test_pro_continues_for_an_hour_while_the_renewal_is_unreported(owner_client, clock):
    clock.shift(timedelta(days=29, minutes=59))

    assert get_subscription(owner_client)["status"] == "paid"


def test_cancellation_keeps_pro_until_the_period_ends(
    send_notification, first_transaction, owner_client
):
    send_notification("DID_CHANGE_RENEWAL_STATUS", first_transaction, autoRenewStatus=0)

    subscription = get_subscription(owner_client)
    assert (subscription["willRenew"], subscription["expiresAt"]) == (False, "2027-02-10T12:00:00Z")


def test_grace_period_keeps_pro(send_notification, first_transaction, owner_client, clock):
    clock.shift(timedelta(days=30))

    send_notification(
        "DID_FAIL_TO_RENEW",
        first_transaction,
        isInBillingRetryPeriod=True,
        gracePeriodExpiresDate=compute_timestamp(days=46),
    )

    assert get_subscription(owner_client)["expiresAt"] == "2027-02-26T12:00:00Z"


def test_refund_ends_pro(send_notification, refunded_transaction, owner_client):
    send_notification("REFUND", refunded_transaction)

    assert get_subscription(owner_client)["status"] == "lapsed"


def test_claiming_the_transaction_again_does_not_undo_a_refund(
    send_notification, refunded_transaction, first_transaction, owner_client
):
    send_notification("REFUND", refunded_transaction)

    response = claim_purchase(owner_client, "apple", first_transaction)

    assert response.json["status"] == "lapsed"


def test_newly_signed_transaction_does_not_undo_a_cancellation(
    send_notification, first_transaction, app_store, owner_client, clock
):
    send_notification("DID_CHANGE_RENEWAL_STATUS", first_transaction, autoRenewStatus=0)
    clock.shift(timedelta(days=1))

    response = claim_purchase(owner_client, "apple", app_store.sign_transaction())

    assert response.json["willRenew"] is False


def test_refund_of_an_earlier_period_keeps_pro(
    send_notification, refunded_transaction, app_store, owner_client, clock
):
    send_notification("DID_RENEW", app_store.sign_transaction(period_index=1))
    clock.shift(timedelta(days=35))

    send_notification("REFUND", refunded_transaction)

    assert get_subscription(owner_client)["status"] == "paid"


def test_outdated_notification_does_not_undo_a_refund(
    send_notification, refunded_transaction, first_transaction, owner_client, clock
):
    clock.shift(timedelta(hours=1))
    send_notification("REFUND", refunded_transaction)
    clock.shift(timedelta(hours=-1))

    send_notification("SUBSCRIBED", first_transaction)

    assert get_subscription(owner_client)["status"] == "lapsed"


def test_repeated_notification_is_published_once(send_notification, refunded_transaction, owner):
    with capture_events(owner) as events:
        send_notification("REFUND", refunded_transaction)
        send_notification("REFUND", refunded_transaction)

    assert events == [{"type": "account.updated"}]


def test_purchase_that_the_app_never_reported_gives_pro(send_notification, app_store):
    business = BusinessFactory()
    transaction = app_store.sign_transaction(
        originalTransactionId="2000", appAccountToken=str(business.id)
    )

    send_notification("SUBSCRIBED", transaction)

    assert business.plan == "pro"


def test_notification_about_an_unbound_purchase_is_acknowledged(send_notification, app_store):
    transaction = app_store.sign_transaction(originalTransactionId="2000")

    assert send_notification("SUBSCRIBED", transaction).status_code == 204


def test_notification_without_a_transaction_is_acknowledged(send_notification):
    assert send_notification("TEST").status_code == 204


def test_notification_from_another_root_is_refused(send_notification, first_transaction):
    response = send_notification("DID_RENEW", first_transaction, signer=AppStoreSigner())

    assert response.status_code == 422


def test_nested_transaction_from_another_root_is_refused(send_notification):
    response = send_notification("DID_RENEW", AppStoreSigner().sign_transaction(period_index=1))

    assert response.status_code == 422
