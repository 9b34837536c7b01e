from datetime import timedelta

import pytest

from tests.accounts.support import create_magic_link_token, get_latest_token, redeem_token


@pytest.fixture
def deletion_token(client, owner, smtp_sink):
    request_deletion_link(client, "dana@example.com")
    return get_latest_token(smtp_sink, "dana@example.com")


def request_deletion_link(client, email):
    return client.post("/account/delete", data={"email": email})


def confirm_deletion(client, token, confirmation="DELETE"):
    url = f"/account/delete/confirm?token={token}"
    return client.post(url, data={"confirmation": confirmation})


def test_page_is_public(client):
    assert "What gets deleted" in client.get("/account/delete").text


def test_request_does_not_reveal_account(client, owner):
    known_response = request_deletion_link(client, "dana@example.com")
    unknown_response = request_deletion_link(client, "unknown@example.com")

    assert known_response.text == unknown_response.text


def test_unknown_address_receives_no_email(client, smtp_sink):
    request_deletion_link(client, "unknown@example.com")

    assert smtp_sink.collect_emails("unknown@example.com") == []


def test_malformed_address_is_shown_with_error(client):
    response = request_deletion_link(client, "dana@")

    assert 'value="dana@"' in response.text
    assert "Enter an email address like name@example.com." in response.text


def test_confirmation_page_names_business(client, deletion_token):
    response = client.get(f"/account/delete/confirm?token={deletion_token}")

    assert "Maple Cleaning Co." in response.text


def test_link_works_after_mail_scanner_requests_it(client, deletion_token):
    client.get(f"/account/delete/confirm?token={deletion_token}")

    assert confirm_deletion(client, deletion_token).status_code == 200


def test_confirmation_deletes_account(client, owner_client, deletion_token):
    confirm_deletion(client, deletion_token)

    assert owner_client.get("/me").status_code == 401


def test_owner_needs_typed_confirmation(client, deletion_token):
    response = confirm_deletion(client, deletion_token, confirmation="yes")

    assert response.status_code == 422


def test_link_expires_after_15_minutes(client, deletion_token, clock):
    clock.shift(timedelta(minutes=15))

    response = confirm_deletion(client, deletion_token)

    assert response.status_code == 404
    assert "This link has expired" in response.text


def test_magic_link_token_cannot_delete_account(client, owner, smtp_sink):
    response = confirm_deletion(client, create_magic_link_token(smtp_sink))

    assert response.status_code == 404


def test_deletion_token_cannot_start_session(client, deletion_token):
    assert redeem_token(client, deletion_token).status_code == 404
