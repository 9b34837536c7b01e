import pytest
from sqlalchemy import select

from porchlight.models import User, db
from tests.accounts.support import log_in, sign_up
from tests.support.concurrency import run_concurrently


def test_signup_starts_session_without_business(new_user_client):
    account = new_user_client.get("/me").json

    assert account["user"]["email"] == "sam@example.com"
    assert (account["member"], account["business"]) == (None, None)


def test_new_address_is_unverified(new_user_client):
    assert new_user_client.get("/me").json["user"]["isEmailVerified"] is False


def test_password_is_stored_as_argon2_hash(new_user_client):
    assert db.session.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_registered_address_is_refused_in_any_case(client, owner):
    response = sign_up(client, " Dana@Example.COM ")

    assert response.status_code == 409
    assert response.json["fields"] == {"email": "This email already has an account."}


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("a" * 7, "Use at least 8 characters."),
        ("a" * 129, "Use 128 characters or fewer."),
        ("surrogate \ud800", "This isn't a value we can use."),
    ],
    ids=["too short", "too long", "unpaired surrogate"],
)
def test_invalid_password_is_field_error(client, password, expected_message):
    response = sign_up(client, password=password)

    assert response.json["fields"] == {"password": expected_message}


@pytest.mark.parametrize("password", ["a" * 8, "a" * 128, " pässwörd 🔑\x00 "])
def test_accepted_password_logs_in(client, password):
    sign_up(client, password=password)

    response = log_in(client, "sam@example.com", password)

    assert response.status_code == 200


def test_concurrent_signups_create_one_user(app):
    clients = [app.test_client() for _ in range(5)]

    responses = run_concurrently(sign_up, clients)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


def test_address_in_the_test_domain_is_accepted(client):
    assert sign_up(client, "sam@example.test").status_code == 201


def test_password_matches_in_another_unicode_form(client):
    sign_up(client, password="pa\u0308ssword")

    response = log_in(client, "sam@example.com", "p\u00e4ssword")

    assert response.status_code == 200
