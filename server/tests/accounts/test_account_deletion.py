from functools import partial
from operator import call

import pytest
from sqlalchemy import select

from porchlight.models import db
from tests.accounts.support import (
    create_business,
    create_magic_link_token,
    log_in,
    redeem_token,
    sign_up,
)
from tests.support.bookings import post_booking
from tests.support.client import create_client, create_token_client
from tests.support.concurrency import run_concurrently
from tests.support.events import capture_events
from tests.support.factories import BookingFactory, LeadFactory, MessageFactory, ReminderFactory
from tests.support.messages import deliver_reply, send_message


def delete_account(client, confirmation="DELETE"):
    return client.post("/me/delete", json={"confirmation": confirmation})


def list_nonempty_tables():
    tables = db.metadata.sorted_tables
    return [table.name for table in tables if db.session.execute(select(table)).first()]


@pytest.mark.parametrize("confirmation", ["", "yes"])
def test_owner_needs_typed_confirmation(owner_client, confirmation):
    response = delete_account(owner_client, confirmation)

    assert response.json["fields"] == {"confirmation": "Type DELETE to confirm."}


def test_confirmation_ignores_case_and_surrounding_spaces(owner_client):
    assert delete_account(owner_client, " delete ").status_code == 204


def test_owner_deletion_removes_all_business_data(owner_client, lead):
    BookingFactory(lead=lead)
    MessageFactory(lead=lead)
    ReminderFactory(lead=lead)

    delete_account(owner_client)

    assert list_nonempty_tables() == ["retired_slugs"]


def test_owner_deletion_keeps_other_businesses(owner_client):
    other_lead = LeadFactory()
    other_client = create_client(other_lead.assignee.user)

    delete_account(owner_client)

    assert other_client.get(f"/leads/{other_lead.id}").status_code == 200


def test_owner_deletion_revokes_staff_sessions(owner_client, staff_client):
    delete_account(owner_client)

    assert staff_client.get("/me").status_code == 401


def test_owner_deletion_closes_staff_sockets(owner_client, staff):
    with capture_events(staff) as events:
        delete_account(owner_client)

    assert events == [{"type": "session.revoked"}]


def test_staff_keep_their_login_without_business(client, owner_client, staff):
    delete_account(owner_client)

    token = log_in(client, "luis@example.com").json["token"]

    assert create_token_client(token).get("/me").json["business"] is None


def test_slug_of_deleted_business_is_not_reused(owner_client, new_user_client):
    delete_account(owner_client)

    response = create_business(new_user_client, name="Maple Cleaning")

    assert response.json["slug"] == "maple-cleaning-2"


def test_deletion_revokes_unused_links(client, owner_client, smtp_sink):
    token = create_magic_link_token(smtp_sink)

    delete_account(owner_client)

    assert redeem_token(client, token).status_code == 404


def test_address_can_sign_up_again(client, new_user_client):
    delete_account(new_user_client, confirmation="")

    assert sign_up(client).status_code == 201


def test_staff_deletion_removes_login(client, staff_client):
    delete_account(staff_client, confirmation="")

    assert log_in(client, "luis@example.com").status_code == 401


def test_staff_deletion_erases_member_email(staff, staff_client):
    delete_account(staff_client)

    assert staff.email == ""


def test_staff_deletion_returns_leads_to_owner(owner, owner_client, staff, staff_client):
    lead = LeadFactory(assignee=staff)

    delete_account(staff_client)

    assert owner_client.get(f"/leads/{lead.id}").json["assigneeId"] == str(owner.id)


def test_staff_deletion_keeps_bookings(owner_client, lead, staff, staff_client):
    booking = BookingFactory(lead=lead, member=staff)

    delete_account(staff_client)

    assert owner_client.get(f"/bookings/{booking.id}").json["status"] == "scheduled"


def test_deletion_concurrent_with_writes_causes_no_server_error(owner_client, lead):
    requests = [
        partial(owner_client.post, "/me/delete", json={"confirmation": "DELETE"}),
        partial(send_message, owner_client, lead),
        partial(post_booking, owner_client, lead),
        partial(deliver_reply, lead),
    ]

    responses = run_concurrently(call, requests)

    assert max(response.status_code for response in responses) < 500
