import pytest

from porchlight.models import BookingStatus, MemberStatus
from tests.support.bookings import build_instant, get_slots, list_local_times
from tests.support.factories import BookingFactory, update_row


def test_slot_has_start_and_end_in_utc(owner_client, owner):
    response = get_slots(owner_client, owner)

    assert response.json["items"][0] == {
        "start": "2027-01-12T14:00:00Z",
        "end": "2027-01-12T15:00:00Z",
    }


def test_scheduled_booking_hides_only_its_slot(owner_client, owner, booking):
    response = get_slots(owner_client, owner)

    assert list_local_times(response)[:3] == ["09:00", "11:00", "12:00"]


def test_dismissed_booking_hides_no_slot(owner_client, owner, lead):
    BookingFactory(lead=lead, status=BookingStatus.DISMISSED)

    assert "10:00" in list_local_times(get_slots(owner_client, owner))


def test_booking_of_another_member_hides_no_slot(owner_client, staff, booking):
    assert "10:00" in list_local_times(get_slots(owner_client, staff))


def test_excluded_booking_hides_no_slot(owner_client, owner, booking):
    assert "10:00" in list_local_times(get_slots(owner_client, owner, excludeBookingId=booking.id))


def test_buffer_delays_the_slot_after_a_booking(owner_client, owner, business, lead):
    update_row(business, buffer_minutes=15)
    BookingFactory(lead=lead, start=build_instant("09:00"))

    assert list_local_times(get_slots(owner_client, owner))[0] == "10:15"


def test_buffer_hides_the_slot_before_a_booking(owner_client, owner, business, booking):
    update_row(business, buffer_minutes=15)

    assert list_local_times(get_slots(owner_client, owner))[0] == "11:15"


def test_overnight_booking_hides_slots_on_the_next_day(owner_client, owner, lead):
    BookingFactory(
        lead=lead, start=build_instant("22:00", "2027-01-11"), end=build_instant("10:00")
    )

    assert list_local_times(get_slots(owner_client, owner))[0] == "10:00"


def test_longer_duration_keeps_the_step(owner_client, owner):
    response = get_slots(owner_client, owner, durationMinutes=360)

    assert list_local_times(response) == ["09:00", "10:00", "11:00"]


def test_past_slots_are_hidden_without_shifting_the_rest(owner_client, owner, clock):
    clock.move_to(build_instant("14:20").timestamp())

    assert list_local_times(get_slots(owner_client, owner)) == ["15:00", "16:00"]


def test_removed_member_has_no_slots(owner_client, staff):
    update_row(staff, status=MemberStatus.REMOVED)

    assert get_slots(owner_client, staff).json["items"] == []


@pytest.mark.parametrize(
    ("end_date", "expected_status"), [("2027-01-11", 422), ("2027-03-14", 200), ("2027-03-15", 422)]
)
def test_range_covers_1_to_62_days(owner_client, owner, end_date, expected_status):
    assert get_slots(owner_client, owner, endDate=end_date).status_code == expected_status
