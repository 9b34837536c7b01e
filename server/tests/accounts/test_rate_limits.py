import pytest
from flask import current_app

from tests.accounts.support import log_in, request_magic_link, sign_up


def create_client_at_ip(host_number):
    client = current_app.test_client()
    client.environ_base["HTTP_X_FORWARDED_FOR"] = f"203.0.113.{host_number}"
    return client


def list_statuses(responses):
    return [response.status_code for response in responses]


@pytest.mark.parametrize("email", ["dana@example.com", "unknown@example.com"])
def test_logins_are_limited_per_email(owner, email):
    responses = [log_in(create_client_at_ip(index), email, "incorrect") for index in range(11)]

    assert list_statuses(responses) == [401] * 10 + [429]


@pytest.mark.parametrize("email", ["dana@example.com", "unknown@example.com"])
def test_magic_links_are_limited_per_email(owner, email):
    responses = [request_magic_link(create_client_at_ip(index), email) for index in range(6)]

    assert list_statuses(responses) == [204] * 5 + [429]


def test_email_limit_uses_normalized_address(client):
    for _ in range(5):
        request_magic_link(client, "dana@example.com")

    response = request_magic_link(client, " DANA@example.com")

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("send_request", "expected_status"), [(sign_up, 201), (log_in, 401), (request_magic_link, 204)]
)
def test_requests_are_limited_per_ip(client, send_request, expected_status):
    responses = [send_request(client, f"user{index}@example.com") for index in range(31)]

    assert list_statuses(responses) == [expected_status] * 30 + [429]


def test_login_limit_does_not_block_magic_link(client, owner):
    for _ in range(11):
        log_in(client, password="incorrect")

    response = request_magic_link(client)

    assert response.status_code == 204


def test_verification_emails_are_limited_per_user(new_user_client):
    responses = [new_user_client.post("/me/email/verification") for _ in range(6)]

    assert list_statuses(responses) == [204] * 5 + [429]


def test_current_password_attempts_are_limited_per_user(owner_client):
    body = {"password": "a brand new password", "currentPassword": "incorrect"}

    responses = [owner_client.put("/me/password", json=body) for _ in range(11)]

    assert list_statuses(responses) == [422] * 10 + [429]


def test_deletion_links_are_limited_per_email(client):
    form = {"email": "dana@example.com"}

    responses = [client.post("/account/delete", data=form) for _ in range(6)]

    assert list_statuses(responses) == [200] * 5 + [429]
