from datetime import timedelta

import pytest

from tests.staff.support import preview_invitation
from tests.support.client import create_client
from tests.support.factories import OwnerFactory, UserFactory, update_row
from tests.support.smtp_sink import get_text_body


@pytest.fixture
def invitee():
    return UserFactory(email="mina@example.com")


@pytest.fixture
def invitee_client(invitee):
    return create_client(invitee)


def list_inviting_businesses(client):
    return [invitation["businessName"] for invitation in client.get("/invitations").json["items"]]


def join_business(client, invitation):
    return client.post(f"/invitations/{invitation['id']}/accept", json={"name": "Mina Park"})


def test_verified_user_sees_their_invitation(invitee_client, invitation):
    assert list_inviting_businesses(invitee_client) == ["Maple Cleaning Co."]


def test_unverified_user_sees_no_invitation(invitee, invitee_client, invitation):
    update_row(invitee, is_email_verified=False)

    assert list_inviting_businesses(invitee_client) == []


def test_expired_invitation_is_not_listed(invitee_client, invitation, clock):
    clock.shift(timedelta(days=7))

    assert list_inviting_businesses(invitee_client) == []


def test_verified_user_joins(invitee_client, invitation):
    join_business(invitee_client, invitation)

    assert invitee_client.get("/me").json["business"]["name"] == "Maple Cleaning Co."


def test_joining_invalidates_the_link(client, invitee_client, invitation, invitation_token):
    join_business(invitee_client, invitation)

    response = preview_invitation(client, invitation_token)
    assert response.status_code == 404


def test_unverified_user_cannot_join(invitee, invitee_client, invitation):
    update_row(invitee, is_email_verified=False)

    assert join_business(invitee_client, invitation).status_code == 404


def test_user_with_another_address_cannot_join(invitation):
    assert join_business(create_client(UserFactory()), invitation).status_code == 404


def test_user_with_a_business_cannot_join(invitee, invitee_client, invitation):
    OwnerFactory(user=invitee, email=invitee.email)

    assert join_business(invitee_client, invitation).json["code"] == "already_in_business"


def test_declined_invitation_is_not_listed(invitee_client, invitation):
    invitee_client.post(f"/invitations/{invitation['id']}/decline")

    assert list_inviting_businesses(invitee_client) == []


def test_declining_emails_the_owner(invitee_client, invitation, smtp_sink):
    invitee_client.post(f"/invitations/{invitation['id']}/decline")

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "mina@example.com chose not to join your team." in get_text_body(email)
