from datetime import timedelta

import pytest

from tests.staff.support import preview_invitation
from tests.support.client import create_client, create_token_client
from tests.support.concurrency import run_concurrently
from tests.support.events import capture_events
from tests.support.factories import OwnerFactory, UserFactory
from tests.support.plans import expire_pro


def accept_invitation(client, token):
    return client.post("/auth/invitations/accept", json={"token": token, "name": "Mina Park"})


def get_session_account(response):
    return create_token_client(response.json["token"]).get("/me").json


def test_preview_names_the_business_and_its_owner(client, invitation, invitation_token):
    response = preview_invitation(client, invitation_token)

    assert response.json == {
        "id": invitation["id"],
        "email": "mina@example.com",
        "businessName": "Maple Cleaning Co.",
        "ownerName": "Dana Reyes",
    }


def test_opening_and_previewing_do_not_consume_the_token(client, invitation_token):
    client.get(f"/open/invitation?token={invitation_token}")
    preview_invitation(client, invitation_token)

    assert accept_invitation(client, invitation_token).status_code == 200


def test_accepting_starts_a_session_as_active_staff(client, invitation_token):
    response = accept_invitation(client, invitation_token)

    member = get_session_account(response)["member"]
    assert (member["name"], member["role"], member["status"]) == ("Mina Park", "staff", "active")


def test_accepting_verifies_the_address(client, invitation_token):
    response = accept_invitation(client, invitation_token)

    assert get_session_account(response)["user"]["isEmailVerified"] is True


def test_accepting_is_published_to_the_owner(client, owner, invitation_token):
    with capture_events(owner) as events:
        accept_invitation(client, invitation_token)

    assert events == [{"type": "account.updated"}]


def test_concurrent_requests_consume_the_token_once(client, invitation_token):
    responses = run_concurrently(
        lambda token: accept_invitation(client, token), [invitation_token] * 4
    )

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


@pytest.mark.parametrize("send_request", [preview_invitation, accept_invitation])
def test_token_expires_after_seven_days(client, invitation_token, clock, send_request):
    clock.shift(timedelta(days=7))

    response = send_request(client, invitation_token)

    assert (response.status_code, response.json["code"]) == (404, "invitation_expired")


@pytest.mark.parametrize("send_request", [preview_invitation, accept_invitation])
def test_member_of_another_business_cannot_join(client, invitation_token, send_request):
    OwnerFactory(email="mina@example.com")

    response = send_request(client, invitation_token)

    assert (response.status_code, response.json["code"]) == (409, "already_in_business")


def test_accepting_as_another_user_signs_in_the_invitee(owner_client, invitation_token):
    response = accept_invitation(owner_client, invitation_token)

    assert get_session_account(response)["user"]["email"] == "mina@example.com"


def test_accepting_signed_out_revokes_password_of_unverified_account(client, invitation_token):
    UserFactory(email="mina@example.com", is_email_verified=False)

    response = accept_invitation(client, invitation_token)

    assert get_session_account(response)["user"]["hasPassword"] is False


def test_accepting_signed_out_revokes_sessions_of_unverified_account(client, invitation_token):
    earlier_client = create_client(UserFactory(email="mina@example.com", is_email_verified=False))

    accept_invitation(client, invitation_token)

    assert earlier_client.get("/me").status_code == 401


def test_accepting_signed_in_keeps_password_of_unverified_account(invitation_token):
    user_client = create_client(UserFactory(email="mina@example.com", is_email_verified=False))

    response = accept_invitation(user_client, invitation_token)

    assert get_session_account(response)["user"]["hasPassword"] is True


def test_invitee_joins_read_only_after_pro_lapses(client, business, invitation_token):
    expire_pro(business)

    response = accept_invitation(client, invitation_token)

    assert get_session_account(response)["member"]["isReadOnly"] is True
