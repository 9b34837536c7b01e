from datetime import timedelta

from tests.support.concurrency import run_concurrently
from tests.support.events import capture_events
from tests.support.factories import StaffFactory
from tests.support.purchases import get_subscription


def test_new_business_is_free_with_the_trial_available(owner_client):
    assert get_subscription(owner_client) == {
        "entitlement": "pro",
        "status": "free",
        "active": False,
        "expiresAt": None,
        "isTrialAvailable": True,
        "trialEndsAt": None,
        "store": None,
        "renewsAt": None,
        "willRenew": False,
    }


def test_trial_gives_pro_for_seven_days(owner_client):
    owner_client.post("/subscription/trial")

    business = owner_client.get("/me").json["business"]
    assert (business["plan"], business["proExpiresAt"]) == ("pro", "2027-01-18T12:00:00Z")


def test_trial_lapses_without_a_background_job(owner_client, clock):
    owner_client.post("/subscription/trial")

    clock.shift(timedelta(days=7))

    assert get_subscription(owner_client)["status"] == "lapsed"


def test_lapsed_business_gets_no_second_trial(owner_client, clock):
    owner_client.post("/subscription/trial")
    clock.shift(timedelta(days=8))

    response = owner_client.post("/subscription/trial")

    assert (response.status_code, response.json["code"]) == (409, "trial_used")


def test_concurrent_requests_start_one_trial(owner_client):
    responses = run_concurrently(owner_client.post, ["/subscription/trial"] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_trial_is_published_to_staff(owner_client, business):
    with capture_events(StaffFactory(business=business)) as events:
        owner_client.post("/subscription/trial")

    assert events == [{"type": "account.updated"}]
