from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.integrations.task_queue import TaskName
from porchlight.models import EmailToken, UserSession, db
from tests.accounts.support import log_in, request_magic_link
from tests.support.client import create_client, create_token_client
from tests.support.factories import UserFactory
from tests.support.tasks import run_periodic_task


def test_login_ignores_case_and_surrounding_spaces(client, owner):
    token = log_in(client, " DANA@example.com ").json["token"]

    assert create_token_client(token).get("/me").json["member"]["name"] == "Dana Reyes"


@pytest.mark.parametrize(
    "email", ["dana@example.com", "unknown@example.com", "passwordless@example.com"]
)
def test_failed_login_does_not_reveal_account(client, owner, email):
    UserFactory(email="passwordless@example.com", password_hash=None)

    response = log_in(client, email, "incorrect password")

    assert response.status_code == 401
    assert response.json == {
        "code": "invalid_credentials",
        "message": "That email and password don't match.",
    }


def test_session_token_is_stored_hashed(client, owner):
    token = log_in(client).json["token"]

    assert token not in db.session.scalar(select(UserSession.token_hash))


def test_logout_revokes_session(owner_client):
    owner_client.post("/auth/logout")

    assert owner_client.get("/me").status_code == 401


def test_logout_keeps_other_sessions(owner, owner_client):
    create_client(owner.user).post("/auth/logout")

    assert owner_client.get("/me").status_code == 200


def test_session_expires_after_90_idle_days(owner_client, clock):
    clock.shift(timedelta(days=90))

    assert owner_client.get("/me").status_code == 401


def test_request_extends_session(owner_client, clock):
    clock.shift(timedelta(days=89))
    owner_client.get("/me")

    clock.shift(timedelta(days=89))

    assert owner_client.get("/me").status_code == 200


def test_purge_deletes_only_expired_sessions(owner_client, staff, clock):
    clock.shift(timedelta(days=1))
    create_client(staff.user)
    clock.shift(timedelta(days=89))

    run_periodic_task(TaskName.PURGE_EXPIRED_TOKENS)

    assert db.session.scalars(select(UserSession.user_id)).all() == [staff.user_id]


def test_purge_deletes_only_expired_email_tokens(client, clock):
    request_magic_link(client, "expired@example.com")
    clock.shift(timedelta(minutes=15))
    request_magic_link(client, "valid@example.com")

    run_periodic_task(TaskName.PURGE_EXPIRED_TOKENS)

    assert db.session.scalars(select(EmailToken.email)).all() == ["valid@example.com"]
