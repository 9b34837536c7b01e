from sqlalchemy import select

from porchlight.crypto import encrypt_text
from porchlight.models import CalendarConnection, db
from tests.support.client import create_client
from tests.support.events import capture_events
from tests.support.factories import BookingFactory, LeadFactory, ReminderFactory
from tests.support.plans import expire_pro


def test_removed_member_is_not_listed(owner_client, staff):
    owner_client.delete(f"/members/{staff.id}")

    members = owner_client.get("/members").json["items"]
    assert [member["name"] for member in members] == ["Dana Reyes"]


def test_removal_revokes_sessions(owner_client, staff, staff_client):
    owner_client.delete(f"/members/{staff.id}")

    assert staff_client.get("/me").status_code == 401


def test_removal_makes_sockets_authenticate_again(owner_client, staff):
    with capture_events(staff) as events:
        owner_client.delete(f"/members/{staff.id}")

    assert events == [{"type": "session.revoked"}]


def test_removal_returns_leads_to_owner(owner_client, owner, staff):
    lead = LeadFactory(assignee=staff)

    owner_client.delete(f"/members/{staff.id}")

    assert lead.assignee == owner


def test_removal_moves_open_reminders_to_owner(owner_client, owner, staff):
    reminder = ReminderFactory(lead__assignee=staff)

    owner_client.delete(f"/members/{staff.id}")

    assert reminder.member == owner


def test_removal_keeps_upcoming_bookings(owner_client, staff):
    booking = BookingFactory(lead__assignee=staff)

    owner_client.delete(f"/members/{staff.id}")

    assert (booking.status, booking.member) == ("scheduled", staff)


def test_removal_deletes_calendar_connection(owner_client, staff):
    db.session.add(CalendarConnection(member=staff, encrypted_refresh_token=encrypt_text("token")))
    db.session.commit()

    owner_client.delete(f"/members/{staff.id}")

    assert db.session.scalars(select(CalendarConnection)).all() == []


def test_removed_user_has_no_business_in_a_new_session(owner_client, staff):
    user = staff.user

    owner_client.delete(f"/members/{staff.id}")

    assert create_client(user).get("/me").json["business"] is None


def test_removed_member_can_be_invited_again(owner_client, staff):
    owner_client.delete(f"/members/{staff.id}")

    response = owner_client.post("/members/invitations", json={"email": "luis@example.com"})

    assert response.json["status"] == "invited"


def test_removal_needs_no_pro(owner_client, business, staff):
    expire_pro(business)

    response = owner_client.delete(f"/members/{staff.id}")

    assert response.status_code == 204


def test_owner_cannot_be_removed(owner_client, owner):
    assert owner_client.delete(f"/members/{owner.id}").status_code == 409


def test_removed_member_cannot_be_edited(owner_client, staff):
    owner_client.delete(f"/members/{staff.id}")

    response = owner_client.patch(f"/members/{staff.id}", json={"name": "Luis"})

    assert response.status_code == 404
