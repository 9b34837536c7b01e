from datetime import timedelta

import pytest

from tests.accounts.support import get_latest_token, redeem_token
from tests.support.client import create_token_client


def test_signup_link_verifies_address(new_user_client, verification_token):
    redeem_token(new_user_client, verification_token)

    assert new_user_client.get("/me").json["user"]["isEmailVerified"] is True


def test_link_is_refused_when_signed_out(client, verification_token):
    response = redeem_token(client, verification_token)

    assert (response.status_code, response.json["code"]) == (403, "sign_in_required")


def test_link_is_refused_in_session_of_another_account(owner_client, verification_token):
    response = redeem_token(owner_client, verification_token)

    assert (response.status_code, response.json["code"]) == (403, "account_mismatch")


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (24, 404)])
def test_link_expires_after_one_day(
    new_user_client, verification_token, clock, age_hours, expected_status
):
    clock.shift(timedelta(hours=age_hours))

    assert redeem_token(new_user_client, verification_token).status_code == expected_status


def test_verification_does_not_count_as_reauthentication(new_user_client, verification_token):
    token = redeem_token(new_user_client, verification_token).json["token"]

    response = create_token_client(token).put("/me/password", json={"password": "new password"})

    assert response.json["fields"] == {"currentPassword": "Enter your current password."}


def test_resent_link_works_after_first_link_expires(new_user_client, smtp_sink, clock):
    clock.shift(timedelta(days=2))

    new_user_client.post("/me/email/verification")

    token = get_latest_token(smtp_sink, "sam@example.com")
    assert redeem_token(new_user_client, token).status_code == 200


def test_resend_skips_verified_address(owner_client, smtp_sink):
    owner_client.post("/me/email/verification")

    assert smtp_sink.collect_emails("dana@example.com") == []
