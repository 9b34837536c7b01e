from uuid import uuid4

import pytest

from porchlight.models import ArchiveReason, MemberStatus, Stage
from tests.support.bookings import list_local_times, post_booking
from tests.support.clock import FROZEN_TIME
from tests.support.events import capture_events
from tests.support.factories import BookingFactory, ReminderFactory, update_row


def test_booking_lasts_the_slot_duration_by_default(owner_client, lead):
    response = post_booking(owner_client, lead, "10:00")

    assert (response.status_code, response.json["end"]) == (201, "2027-01-12T16:00:00Z")


def test_booking_takes_the_given_duration(owner_client, lead):
    response = post_booking(owner_client, lead, "10:00", durationMinutes=150)

    assert response.json["end"] == "2027-01-12T17:30:00Z"


@pytest.mark.parametrize(
    ("duration_minutes", "expected_status"), [(0, 422), (720, 201), (721, 422)]
)
def test_duration_is_at_most_12_hours(owner_client, lead, duration_minutes, expected_status):
    response = post_booking(
        owner_client, lead, durationMinutes=duration_minutes, allowOutsideHours=True
    )

    assert response.status_code == expected_status


def test_booking_moves_lead_to_booked(owner_client, lead):
    post_booking(owner_client, lead)

    assert owner_client.get(f"/leads/{lead.id}").json["stage"] == "booked"


@pytest.mark.parametrize(("is_default", "is_cleared"), [(True, True), (False, False)])
def test_booking_clears_only_a_default_reminder(owner_client, lead, is_default, is_cleared):
    ReminderFactory(lead=lead, is_default=is_default)

    post_booking(owner_client, lead)

    assert (owner_client.get(f"/leads/{lead.id}").json["openReminder"] is None) is is_cleared


def test_booking_unarchives_lead(owner_client, lead):
    update_row(lead, stage=Stage.BOOKED, archived_at=FROZEN_TIME, archive_reason=ArchiveReason.DONE)

    post_booking(owner_client, lead)

    assert owner_client.get(f"/leads/{lead.id}").json["archivedAt"] is None


def test_booking_publishes_an_event(owner_client, owner, lead):
    with capture_events(owner) as events:
        booking_id = post_booking(owner_client, lead).json["id"]

    assert {"type": "booking.changed", "leadId": str(lead.id), "bookingId": booking_id} in events


@pytest.mark.parametrize(
    ("local_time", "duration_minutes"),
    [("10:00", 60), ("09:30", 60), ("10:30", 60), ("10:15", 15), ("09:00", 180)],
)
def test_overlap_is_refused(owner_client, lead, booking, local_time, duration_minutes):
    response = post_booking(owner_client, lead, local_time, durationMinutes=duration_minutes)

    assert response.status_code == 409
    assert response.json == {"code": "slot_taken", "message": "Slot just taken"}


@pytest.mark.parametrize("local_time", ["09:00", "11:00"])
def test_adjacent_booking_is_accepted(owner_client, lead, booking, local_time):
    assert post_booking(owner_client, lead, local_time).status_code == 201


def test_booking_inside_the_buffer_is_refused(owner_client, business, lead, booking):
    update_row(business, buffer_minutes=15)

    assert post_booking(owner_client, lead, "11:00").status_code == 409


@pytest.mark.parametrize(
    ("day", "local_time", "expected_message"),
    [
        ("2027-01-12", "16:30", "That time is outside working hours."),
        ("2027-01-16", "10:00", "That time is outside working hours."),
        ("2027-01-08", "10:00", "That time has passed."),
    ],
)
def test_time_that_is_not_offered_is_refused(owner_client, lead, day, local_time, expected_message):
    response = post_booking(owner_client, lead, local_time, day)

    assert (response.status_code, response.json["fields"]) == (422, {"start": expected_message})


def test_booking_can_cross_midnight_within_hours(owner_client, owner, lead):
    update_row(
        owner, hours=owner.hours | {"tue": [["22:00", "24:00"]], "wed": [["00:00", "02:00"]]}
    )

    assert post_booking(owner_client, lead, "23:00", durationMinutes=120).status_code == 201


def test_allow_outside_hours_ignores_working_hours(owner_client, lead):
    assert post_booking(owner_client, lead, "22:30", allowOutsideHours=True).status_code == 201


def test_allow_outside_hours_ignores_the_buffer(owner_client, business, lead, booking):
    update_row(business, buffer_minutes=15)

    assert post_booking(owner_client, lead, "11:00", allowOutsideHours=True).status_code == 201


def test_allow_outside_hours_refuses_an_overlap(owner_client, lead, booking):
    assert post_booking(owner_client, lead, "10:30", allowOutsideHours=True).status_code == 409


@pytest.mark.parametrize("status", [MemberStatus.INVITED, MemberStatus.REMOVED])
def test_inactive_member_cannot_be_booked(owner_client, lead, staff, status):
    update_row(staff, status=status)

    response = post_booking(owner_client, lead, memberId=staff.id)

    assert response.json["fields"] == {"memberId": "Choose someone who is on the team."}


def test_repeated_id_returns_the_first_booking(owner_client, lead):
    booking_id = uuid4()
    first_response = post_booking(owner_client, lead, "10:00", id=booking_id)

    second_response = post_booking(owner_client, lead, "14:00", id=booking_id)

    assert second_response.json == first_response.json
    assert list_local_times(owner_client.get("/bookings")) == ["10:00"]


def test_id_from_another_business_is_a_conflict(owner_client, lead):
    response = post_booking(owner_client, lead, id=BookingFactory().id)

    assert (response.status_code, response.json["code"]) == (409, "conflict")
