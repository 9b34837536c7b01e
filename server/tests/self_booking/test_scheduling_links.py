from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.integrations.task_queue import TaskName
from porchlight.models import ArchiveReason, BookingManagementLink, MemberStatus, SchedulingLink, db
from tests.self_booking.support import TUESDAY_10_AM, create_link_url, list_bookings, request_link
from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory, update_row
from tests.support.pages import get_text
from tests.support.queries import count_rows
from tests.support.tasks import run_periodic_task


def test_link_books_its_own_member_and_duration(client, owner_client, lead, staff):
    link_url = create_link_url(owner_client, lead, memberId=staff.id, durationMinutes=180)

    client.post(link_url, data={"start": TUESDAY_10_AM})

    [booking] = list_bookings(owner_client)
    assert (booking["member"]["name"], booking["end"]) == ("Luis Ortega", "2027-01-12T18:00:00Z")


def test_link_of_removed_member_books_assignee(client, owner_client, lead, staff):
    link_url = create_link_url(owner_client, lead, memberId=staff.id)
    update_row(staff, status=MemberStatus.REMOVED)

    client.post(link_url, data={"start": TUESDAY_10_AM})

    assert list_bookings(owner_client)[0]["member"]["name"] == "Dana Reyes"


def test_staff_cannot_create_link_for_other_member(staff_client, staff, owner):
    response = request_link(staff_client, LeadFactory(assignee=staff), memberId=owner.id)

    assert response.status_code == 404


def test_staff_cannot_create_link_for_unassigned_lead(staff_client, staff, lead):
    response = request_link(staff_client, lead, memberId=staff.id)

    assert response.status_code == 404


def test_link_for_invited_member_is_refused(owner_client, lead, staff):
    update_row(staff, status=MemberStatus.INVITED)

    response = request_link(owner_client, lead, memberId=staff.id)

    assert list(response.json["fields"]) == ["memberId"]


def test_token_is_stored_hashed(link_url):
    token_hash = db.session.scalar(select(SchedulingLink.token_hash))

    assert token_hash not in link_url


def test_link_expires_after_14_days(client, link_url, clock):
    clock.shift(timedelta(days=14))

    response = client.post(link_url, data={"start": "2027-01-27T15:00:00+00:00"})

    assert (response.status_code, get_text(response, "h1")) == (410, "This link has expired")


def test_expired_page_shows_business_phone(client, link_url, business, clock):
    update_row(business, phone="555 010 0100")
    clock.shift(timedelta(days=14))

    response = client.get(link_url)

    assert "call Maple Cleaning Co. at 555 010 0100" in get_text(response, "main")


@pytest.mark.parametrize(
    "path", ["/schedule", "/schedule?token=%00", "/appointment?token=x", "/appointment/move"]
)
def test_unknown_token_shows_expired_page(client, path):
    response = client.get(path)

    assert (response.status_code, get_text(response, "h1")) == (410, "This link has expired")


@pytest.mark.parametrize(
    "lead_values",
    [
        {"deleted_at": FROZEN_TIME},
        {"archived_at": FROZEN_TIME, "archive_reason": ArchiveReason.SPAM},
    ],
)
def test_link_of_deleted_or_spam_lead_is_expired(client, link_url, lead, lead_values):
    update_row(lead, **lead_values)

    response = client.get(link_url)

    assert response.status_code == 410


@pytest.mark.usefixtures("link_url", "management_url")
@pytest.mark.parametrize("model", [SchedulingLink, BookingManagementLink])
@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(90, 1), (105, 0)])
def test_links_are_purged_90_days_after_expiry(clock, model, elapsed_days, expected_count):
    clock.shift(timedelta(days=elapsed_days))

    run_periodic_task(TaskName.PURGE_EXPIRED_LINKS)

    assert count_rows(model) == expected_count
