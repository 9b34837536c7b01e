from porchlight.models import BookingStatus
from tests.support.bookings import build_instant, list_local_times
from tests.support.factories import BookingFactory


def create_bookings(member, *local_times, day="2027-01-12"):
    for local_time in local_times:
        BookingFactory(lead__assignee=member, start=build_instant(local_time, day))


def test_bookings_are_listed_earliest_first(owner_client, owner):
    create_bookings(owner, "14:00", "09:00")

    assert list_local_times(owner_client.get("/bookings")) == ["09:00", "14:00"]


def test_list_omits_dismissed_bookings(owner_client, lead):
    BookingFactory(lead=lead, status=BookingStatus.DISMISSED)

    assert owner_client.get("/bookings").json["items"] == []


def test_list_omits_other_businesses(owner_client):
    BookingFactory()

    assert owner_client.get("/bookings").json["items"] == []


def test_date_range_matches_bookings_that_overlap_the_local_day(owner_client, owner):
    create_bookings(owner, "22:00", "23:30", day="2027-01-11")
    create_bookings(owner, "21:00", day="2027-01-12")
    create_bookings(owner, "00:00", day="2027-01-13")

    response = owner_client.get("/bookings?startDate=2027-01-12&endDate=2027-01-12")

    assert list_local_times(response) == ["23:30", "21:00"]


def test_upcoming_period_includes_a_booking_in_progress(owner_client, owner):
    create_bookings(owner, "05:00", "06:30", "09:00", day="2027-01-11")

    assert list_local_times(owner_client.get("/bookings?period=upcoming")) == ["06:30", "09:00"]


def test_past_period_is_listed_latest_first(owner_client, owner):
    create_bookings(owner, "03:00", "05:00", "06:30", day="2027-01-11")

    assert list_local_times(owner_client.get("/bookings?period=past")) == ["05:00", "03:00"]


def test_list_filters_by_member(owner_client, staff, booking):
    create_bookings(staff, "14:00")

    assert list_local_times(owner_client.get(f"/bookings?memberId={staff.id}")) == ["14:00"]


def test_list_filters_by_lead(owner_client, owner, lead, booking):
    create_bookings(owner, "14:00")

    assert list_local_times(owner_client.get(f"/bookings?leadId={lead.id}")) == ["10:00"]


def test_cursor_continues_after_the_previous_page(owner_client, owner):
    create_bookings(owner, "09:00", "10:00", "11:00")
    cursor = owner_client.get("/bookings?limit=2").json["nextCursor"]

    response = owner_client.get("/bookings", query_string={"cursor": cursor})

    assert list_local_times(response) == ["11:00"]
