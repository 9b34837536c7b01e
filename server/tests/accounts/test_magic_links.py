from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.models import EmailToken, db
from tests.accounts.support import create_magic_link_token, log_in, redeem_token, request_magic_link
from tests.support.client import create_token_client
from tests.support.concurrency import run_concurrently
from tests.support.smtp_sink import extract_link_token, get_text_body


@pytest.fixture
def magic_link_token(owner, smtp_sink):
    return create_magic_link_token(smtp_sink)


def fetch_user(session_response):
    return create_token_client(session_response.json["token"]).get("/me").json["user"]


def test_magic_link_starts_session(client, magic_link_token):
    response = redeem_token(client, magic_link_token)

    assert fetch_user(response)["email"] == "dana@example.com"


@pytest.mark.parametrize("purpose", ["signIn", "passwordReset"])
def test_email_links_to_web_page_with_purpose(client, smtp_sink, purpose):
    request_magic_link(client, purpose=purpose)

    [email] = smtp_sink.collect_emails("dana@example.com")
    query = f"token={extract_link_token(email)}&purpose={purpose}"
    assert f"https://book.example.com/open/email-link?{query}" in get_text_body(email)


@pytest.mark.parametrize("email", ["dana@example.com", "unknown@example.com"])
def test_request_does_not_reveal_account(client, owner, email):
    response = request_magic_link(client, email)

    assert (response.status_code, response.data) == (204, b"")


def test_link_for_unknown_address_creates_verified_user_without_password(client, smtp_sink):
    token = create_magic_link_token(smtp_sink, "sam@example.com")

    user = fetch_user(redeem_token(client, token))

    assert (user["isEmailVerified"], user["hasPassword"]) == (True, False)


def test_token_is_stored_hashed(magic_link_token):
    assert magic_link_token not in db.session.scalar(select(EmailToken.token_hash))


def test_link_is_single_use(client, magic_link_token):
    redeem_token(client, magic_link_token)

    response = redeem_token(client, magic_link_token)

    assert (response.status_code, response.json["code"]) == (404, "invalid_link")


@pytest.mark.parametrize("email", ["dana@example.com", "unknown@example.com"])
def test_concurrent_redemptions_start_one_session(app, owner, smtp_sink, email):
    token = create_magic_link_token(smtp_sink, email)
    clients = [app.test_client() for _ in range(5)]

    responses = run_concurrently(lambda client: redeem_token(client, token), clients)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404, 404]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 404)])
def test_link_expires_after_15_minutes(
    client, magic_link_token, clock, age_minutes, expected_status
):
    clock.shift(timedelta(minutes=age_minutes))

    assert redeem_token(client, magic_link_token).status_code == expected_status


def test_link_works_after_mail_scanner_requests_it(client, magic_link_token):
    client.get(f"/open/email-link?token={magic_link_token}&purpose=signIn")

    assert redeem_token(client, magic_link_token).status_code == 200


def test_link_works_with_revoked_bearer_token(magic_link_token):
    response = redeem_token(create_token_client("revoked"), magic_link_token)

    assert response.status_code == 200


def test_link_is_refused_in_session_of_another_account(staff_client, magic_link_token):
    response = redeem_token(staff_client, magic_link_token)

    assert (response.status_code, response.json["code"]) == (403, "account_mismatch")


def test_refused_link_is_not_consumed(client, staff_client, magic_link_token):
    redeem_token(staff_client, magic_link_token)

    assert redeem_token(client, magic_link_token).status_code == 200


def test_verified_account_keeps_its_sessions(client, owner_client, magic_link_token):
    redeem_token(client, magic_link_token)

    assert owner_client.get("/me").status_code == 200


def test_verified_account_keeps_its_password(client, magic_link_token):
    redeem_token(client, magic_link_token)

    assert log_in(client).status_code == 200


def test_signed_out_first_verification_revokes_sessions(client, new_user_client, smtp_sink):
    redeem_token(client, create_magic_link_token(smtp_sink, "sam@example.com"))

    assert new_user_client.get("/me").status_code == 401


def test_signed_out_first_verification_revokes_password(client, new_user_client, smtp_sink):
    redeem_token(client, create_magic_link_token(smtp_sink, "sam@example.com"))

    assert log_in(client, "sam@example.com").status_code == 401


def test_signed_in_first_verification_keeps_password(new_user_client, smtp_sink):
    token = create_magic_link_token(smtp_sink, "sam@example.com")

    user = fetch_user(redeem_token(new_user_client, token))

    assert (user["isEmailVerified"], user["hasPassword"]) == (True, True)
