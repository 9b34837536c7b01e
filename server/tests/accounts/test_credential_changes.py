from datetime import timedelta

import pytest

from tests.accounts.support import create_magic_link_token, get_latest_token, log_in, redeem_token
from tests.support.client import create_client, create_token_client
from tests.support.factories import PASSWORD, update_row
from tests.support.smtp_sink import get_text_body

NEW_PASSWORD = "a brand new password"


def change_password(client, current_password=PASSWORD):
    body = {"password": NEW_PASSWORD, "currentPassword": current_password}
    return client.put("/me/password", json=body)


def change_email(client, current_password=PASSWORD, email="new@example.com"):
    return client.put("/me/email", json={"email": email, "currentPassword": current_password})


@pytest.fixture(params=[change_password, change_email])
def change_credential(request):
    return request.param


def test_change_refuses_incorrect_current_password(owner_client, change_credential):
    response = change_credential(owner_client, current_password="incorrect")

    assert response.status_code == 422
    assert response.json["fields"] == {"currentPassword": "That isn't your current password."}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 204), (15, 422)])
def test_magic_link_session_needs_no_password_for_15_minutes(
    client, owner, smtp_sink, clock, change_credential, age_minutes, expected_status
):
    token = redeem_token(client, create_magic_link_token(smtp_sink)).json["token"]
    clock.shift(timedelta(minutes=age_minutes))

    response = change_credential(create_token_client(token), current_password="")

    assert response.status_code == expected_status


def test_user_without_password_needs_recent_link(owner, owner_client, change_credential):
    update_row(owner.user, password_hash=None)

    response = change_credential(owner_client, current_password="")

    assert (response.status_code, response.json["code"]) == (403, "reauthentication_required")


def test_change_revokes_other_sessions(owner, owner_client, change_credential):
    other_client = create_client(owner.user)

    change_credential(owner_client)

    assert other_client.get("/me").status_code == 401


def test_change_keeps_current_session(owner_client, change_credential):
    change_credential(owner_client)

    assert owner_client.get("/me").status_code == 200


def test_change_revokes_unused_links(client, owner_client, smtp_sink, change_credential):
    token = create_magic_link_token(smtp_sink)

    change_credential(owner_client)

    assert redeem_token(client, token).status_code == 404


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_new_password_logs_in(client, owner_client, password, expected_status):
    change_password(owner_client)

    assert log_in(client, password=password).status_code == expected_status


def test_new_email_is_unverified(owner_client):
    change_email(owner_client)

    user = owner_client.get("/me").json["user"]
    assert (user["email"], user["isEmailVerified"]) == ("new@example.com", False)


def test_new_email_is_copied_to_member(owner_client):
    change_email(owner_client)

    assert owner_client.get("/me").json["member"]["email"] == "new@example.com"


def test_new_email_receives_verification_link(owner_client, smtp_sink):
    change_email(owner_client)

    response = redeem_token(owner_client, get_latest_token(smtp_sink, "new@example.com"))

    assert response.status_code == 200


def test_verified_previous_address_is_notified(owner_client, smtp_sink):
    change_email(owner_client)

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "You now sign in with new@example.com." in get_text_body(email)


def test_unverified_previous_address_is_not_notified(owner, owner_client, smtp_sink):
    update_row(owner.user, is_email_verified=False)

    change_email(owner_client)

    assert smtp_sink.collect_emails("dana@example.com") == []


def test_email_of_another_user_is_refused(owner_client, staff):
    response = change_email(owner_client, email="Luis@example.com")

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_unchanged_email_is_field_error(owner_client):
    response = change_email(owner_client, email="dana@example.com")

    assert response.json["fields"] == {"email": "This is already your email."}
