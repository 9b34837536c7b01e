from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from tests.support.client import create_client
from tests.support.factories import BusinessFactory, OwnerFactory
from tests.support.purchases import claim_purchase, get_subscription
from tests.support.tasks import run_periodic_task


@pytest.fixture
def active_purchase(owner_client, google_play):
    google_play.set_subscription()
    claim_purchase(owner_client, "google", "play-token")


@pytest.fixture
def run_refresh_after(clock):
    def refresh_subscriptions(**duration):
        clock.shift(timedelta(**duration))
        run_periodic_task(TaskName.REFRESH_SUBSCRIPTIONS)

    return refresh_subscriptions


@pytest.mark.parametrize(
    ("state", "is_active"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
        ("PENDING_PURCHASE_CANCELED", False),
    ],
)
def test_subscription_state_decides_pro(owner_client, google_play, state, is_active):
    google_play.set_subscription(state=state)

    assert claim_purchase(owner_client, "google", "play-token").json["active"] is is_active


def test_unknown_token_is_refused(owner_client, google_play):
    assert claim_purchase(owner_client, "google", "unknown-token").status_code == 422


def test_purchase_of_another_product_is_refused(owner_client, google_play):
    google_play.set_subscription(product_id="other_product")

    assert claim_purchase(owner_client, "google", "play-token").status_code == 422


def test_purchase_made_for_another_business_is_refused(owner_client, google_play):
    account_ids = {"obfuscatedExternalAccountId": str(BusinessFactory().id)}
    google_play.set_subscription(externalAccountIdentifiers=account_ids)

    assert claim_purchase(owner_client, "google", "play-token").status_code == 409


def test_replacement_purchase_stays_bound_to_the_business(active_purchase, google_play):
    google_play.set_subscription("replacement-token", linkedPurchaseToken="play-token")

    response = claim_purchase(create_client(OwnerFactory().user), "google", "replacement-token")

    assert response.status_code == 409


def test_superseded_purchase_no_longer_gives_pro(active_purchase, owner_client, google_play):
    google_play.set_subscription("new-token", state="EXPIRED", linkedPurchaseToken="play-token")

    assert claim_purchase(owner_client, "google", "new-token").json["active"] is False


def test_store_outage_answers_503(owner_client, google_play):
    google_play.read_error_status = 500

    assert claim_purchase(owner_client, "google", "play-token").status_code == 503


def test_claims_are_rate_limited_before_the_store_is_called(owner_client, google_play):
    responses = [claim_purchase(owner_client, "google", "unknown-token") for _ in range(31)]

    assert (responses[-1].status_code, google_play.read_count) == (429, 30)


def test_purchase_is_acknowledged_once(active_purchase, owner_client, google_play):
    claim_purchase(owner_client, "google", "play-token")

    assert google_play.acknowledged_tokens == ["play-token"]


def test_pending_purchase_is_not_acknowledged(owner_client, google_play):
    google_play.set_subscription(state="PENDING", expiry_time=None)

    claim_purchase(owner_client, "google", "play-token")

    assert google_play.acknowledged_tokens == []


def test_refresh_retries_a_failed_acknowledgement(owner_client, google_play, run_refresh_after):
    google_play.set_subscription()
    google_play.acknowledge_error_status = 500
    claim_purchase(owner_client, "google", "play-token")
    google_play.acknowledge_error_status = None

    run_refresh_after(hours=6)

    assert google_play.acknowledged_tokens == ["play-token"]


def test_refresh_follows_a_renewal(active_purchase, owner_client, google_play, run_refresh_after):
    run_refresh_after(days=29, hours=23)
    google_play.set_subscription(expiry_time="2027-03-12T12:00:00.000Z")

    run_refresh_after(hours=1)

    assert get_subscription(owner_client)["renewsAt"] == "2027-03-12T12:00:00Z"


def test_refresh_follows_a_refund(active_purchase, owner_client, google_play, run_refresh_after):
    google_play.set_subscription(state="EXPIRED")

    run_refresh_after(hours=6)

    assert get_subscription(owner_client)["status"] == "lapsed"


def test_refresh_skips_a_purchase_that_is_not_due(active_purchase, google_play, run_refresh_after):
    run_refresh_after(hours=5)

    assert google_play.read_count == 1


def test_refresh_resumes_after_an_outage(
    active_purchase, owner_client, google_play, run_refresh_after
):
    google_play.set_subscription(state="CANCELED")
    google_play.read_error_status = 503
    run_refresh_after(hours=6)
    google_play.read_error_status = None

    run_refresh_after(minutes=15)

    assert get_subscription(owner_client)["willRenew"] is False


def test_refresh_stops_polling_an_invalidated_token(
    active_purchase, google_play, run_refresh_after
):
    google_play.read_error_status = 410
    run_refresh_after(days=91)

    run_refresh_after(days=1)

    assert google_play.read_count == 2
