import pytest

from porchlight.models import MemberStatus
from porchlight.operations.bookings.booking_cancellation import cancel_booking
from porchlight.services import get_services
from tests.support.bookings import list_local_times, post_booking, post_reschedule
from tests.support.events import capture_events
from tests.support.factories import BookingFactory, update_row
from tests.support.notifications import list_notification_titles
from tests.support.plans import expire_pro


@pytest.fixture
def staff_booking(lead, staff):
    """The staff member's booking of a lead that the owner holds."""
    return BookingFactory(lead=lead, member=staff)


def test_staff_book_themselves(staff_client, staff, lead):
    update_row(lead, assignee=staff)

    assert post_booking(staff_client, lead).status_code == 201


def test_staff_cannot_book_another_member(staff_client, staff, owner, lead):
    update_row(lead, assignee=staff)

    assert post_booking(staff_client, lead, memberId=owner.id).status_code == 404


def test_staff_cannot_book_an_unassigned_lead(staff_client, staff, lead):
    assert post_booking(staff_client, lead, memberId=staff.id).status_code == 404


def test_staff_cannot_move_the_booking_of_another_member(staff_client, staff, lead, booking):
    update_row(lead, assignee=staff)

    assert post_reschedule(staff_client, booking.id, "14:00").status_code == 403


def test_staff_do_not_see_unrelated_bookings(staff_client, booking):
    assert staff_client.get("/bookings").json["items"] == []


def test_own_booking_shows_the_contact_of_an_unassigned_lead(staff_client, lead, staff_booking):
    update_row(lead, phone="555 010 0142", address="41 Birch Avenue")

    customer = staff_client.get(f"/bookings/{staff_booking.id}").json["lead"]

    assert customer == {
        "name": "Priya Raman",
        "phone": "555 010 0142",
        "address": "41 Birch Avenue",
        "hasEmail": True,
        "assigneeId": str(lead.assignee_id),
    }


@pytest.mark.parametrize(
    ("should_assign_lead", "expected_name"), [(True, "Luis Ortega"), (False, "Dana Reyes")]
)
def test_booking_assigns_the_lead_on_request(
    owner_client, staff, lead, should_assign_lead, expected_name
):
    post_booking(owner_client, lead, memberId=staff.id, shouldAssignLead=should_assign_lead)

    assert lead.assignee.name == expected_name


def test_member_is_notified_of_a_booking_by_someone_else(owner_client, staff, lead):
    post_booking(owner_client, lead, memberId=staff.id)

    assert list_notification_titles(staff) == ["New booking"]


def test_member_is_not_notified_of_their_own_action(owner_client, owner, lead):
    post_booking(owner_client, lead)

    assert list_notification_titles(owner) == []


def test_member_is_notified_of_a_move(owner_client, staff, staff_booking):
    post_reschedule(owner_client, staff_booking.id, "14:00")

    assert list_notification_titles(staff) == ["Booking moved"]


def test_member_is_notified_of_a_dismissal(owner_client, staff, staff_booking):
    owner_client.post(f"/bookings/{staff_booking.id}/dismiss")

    assert list_notification_titles(staff) == ["Booking canceled"]


def test_member_and_assignee_are_notified_when_the_customer_cancels(owner, staff, staff_booking):
    cancel_booking(get_services().push, staff_booking, actor=None)

    assert list_notification_titles(staff) == ["Booking canceled"]
    assert list_notification_titles(owner) == ["Booking canceled"]


def test_previous_member_is_notified_of_a_member_change(owner_client, owner, staff, staff_booking):
    post_reschedule(owner_client, staff_booking.id, "10:00", memberId=owner.id)

    assert list_notification_titles(staff) == ["Booking given to Dana Reyes"]


def test_previous_member_receives_the_change_event(owner_client, owner, staff, staff_booking):
    with capture_events(staff) as events:
        post_reschedule(owner_client, staff_booking.id, "10:00", memberId=owner.id)

    assert {"type": "booking.changed", "bookingId": str(staff_booking.id)} in events


def test_booking_of_a_removed_member_stays_listed(owner_client, staff, staff_booking):
    update_row(staff, status=MemberStatus.REMOVED)

    response = owner_client.get("/bookings")

    assert list_local_times(response) == ["10:00"]
    assert response.json["items"][0]["member"]["status"] == "removed"


def test_read_only_staff_annotate_their_own_booking(staff_client, business, staff_booking):
    expire_pro(business)

    response = staff_client.patch(f"/bookings/{staff_booking.id}", json={"notes": "Side door"})

    assert response.json["notes"] == "Side door"


def test_read_only_staff_dismiss_their_own_booking(staff_client, business, staff_booking):
    expire_pro(business)

    assert staff_client.post(f"/bookings/{staff_booking.id}/dismiss").json["status"] == "dismissed"


def test_read_only_staff_cannot_dismiss_other_bookings(staff_client, staff, lead, booking):
    update_row(lead, assignee=staff)
    expire_pro(staff.business)

    assert staff_client.post(f"/bookings/{booking.id}/dismiss").status_code == 402
