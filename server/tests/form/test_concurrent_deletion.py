"""Deletes the business while a post of its form is in progress."""

from contextlib import contextmanager
from functools import partial
from operator import call

import pytest
from sqlalchemy import delete, event
from sqlalchemy.orm import Session

from porchlight.models import Business, db
from tests.support.concurrency import run_concurrently
from tests.support.factories import update_row


@contextmanager
def delete_business_on_event(target, event_name):
    """Delete the business on another connection at the SQLAlchemy event `event_name`."""

    def delete_business(*_):
        with db.engine.begin() as connection:
            connection.execute(delete(Business))

    event.listen(target, event_name, delete_business)
    try:
        yield
    finally:
        event.remove(target, event_name, delete_business)


@pytest.fixture(params=["submit_form", "submit_json"])
def submit_request(request):
    return request.getfixturevalue(request.param)


def test_deletion_before_the_lead_is_inserted_is_404(submit_request):
    with delete_business_on_event(Business, "load"):
        response = submit_request()

    assert response.status_code == 404


def test_deletion_before_the_scheduling_offer_is_404(submit_form, business):
    update_row(business, is_self_booking_enabled=True)

    with delete_business_on_event(Session, "after_commit"):
        response = submit_form()

    assert response.status_code == 404


def test_posts_concurrent_with_deletion_cause_no_server_error(submit_form, business, owner_client):
    update_row(business, is_self_booking_enabled=True)
    delete_account = partial(owner_client.post, "/me/delete", json={"confirmation": "DELETE"})
    submit_without_email = partial(submit_form, email="", phone="555 010 0142")

    responses = run_concurrently(call, [delete_account, *[submit_form, submit_without_email] * 2])

    assert {response.status_code for response in responses} <= {200, 204, 404}
