from datetime import timedelta

import pytest

from porchlight.models import BookingStatus
from tests.self_booking.support import TUESDAY_2_PM, TUESDAY_10_AM
from tests.support.clock import FROZEN_TIME
from tests.support.factories import BookingFactory, LeadFactory, update_row
from tests.support.notifications import list_notification_titles
from tests.support.pages import get_text, list_texts
from tests.support.plans import grant_pro
from tests.support.smtp_sink import extract_link_token


@pytest.fixture
def cancel_url(management_url):
    return management_url.replace("?", "/cancel?")


@pytest.fixture
def move_url(management_url):
    return management_url.replace("?", "/move?")


def test_confirmation_email_links_to_appointment(client, link_url, smtp_sink):
    client.post(link_url, data={"start": TUESDAY_10_AM})
    [email] = smtp_sink.collect_emails("priya@example.com")

    response = client.get("/appointment", query_string={"token": extract_link_token(email)})

    assert get_text(response, "h2") == "Tue, Jan 12 at 10:00 AM"


def test_free_plan_offers_only_cancellation(client, management_url):
    response = client.get(management_url)

    assert list_texts(response, ".button") == ["Cancel appointment"]


def test_pro_plan_offers_move(client, management_url, business):
    grant_pro(business)

    response = client.get(management_url)

    assert list_texts(response, ".button") == ["Change the time", "Cancel appointment"]


def test_page_omits_booking_notes(client, management_url, booking):
    update_row(booking, notes="Late payer")

    response = client.get(management_url)

    assert "Late payer" not in response.text


def test_link_expires_when_booking_ends(client, management_url, clock):
    clock.shift(timedelta(hours=28))

    response = client.get(management_url)

    assert response.status_code == 410


def test_get_request_cancels_nothing(client, cancel_url, booking):
    client.get(cancel_url)

    assert booking.status == "scheduled"


def test_cancellation_dismisses_booking(client, cancel_url, booking):
    client.post(cancel_url)

    assert booking.status == "dismissed"


def test_cancellation_moves_lead_to_followup(client, cancel_url, lead):
    client.post(cancel_url)

    assert lead.stage == "followup"


def test_canceled_page_links_to_quote_form(client, cancel_url):
    response = client.post(cancel_url, follow_redirects=True)

    assert 'href="/f/maple-cleaning"' in response.text


def test_repeated_cancellation_shows_canceled_page(client, cancel_url):
    client.post(cancel_url)

    response = client.post(cancel_url, follow_redirects=True)

    assert get_text(response, "h1") == "Appointment canceled"


def test_repeated_cancellation_notifies_assignee_once(client, cancel_url, owner):
    client.post(cancel_url)

    client.post(cancel_url, follow_redirects=True)

    assert list_notification_titles(owner) == ["Booking canceled"]


def test_cancellation_inside_minimum_notice_is_refused(client, cancel_url, booking, clock):
    clock.shift(timedelta(hours=3, minutes=1))

    response = client.post(cancel_url)

    assert (response.status_code, booking.status) == (409, "scheduled")


def test_page_inside_minimum_notice_shows_phone_and_no_actions(client, management_url, business):
    update_row(business, phone="555 010 0100", minimum_notice_hours=48)

    response = client.get(management_url)

    assert list_texts(response, "main a") == ["555 010 0100"]


def test_move_changes_start(client, move_url, business):
    grant_pro(business)

    response = client.post(move_url, data={"start": TUESDAY_2_PM}, follow_redirects=True)

    assert get_text(response, "h2") == "Tue, Jan 12 at 2:00 PM"


def test_repeated_move_notifies_assignee_once(client, move_url, business, owner):
    grant_pro(business)
    client.post(move_url, data={"start": TUESDAY_2_PM})

    response = client.post(move_url, data={"start": TUESDAY_2_PM})

    assert (response.status_code, list_notification_titles(owner)) == (303, ["Booking moved"])


def test_booking_does_not_block_its_own_move(client, move_url, business, booking):
    grant_pro(business)
    update_row(booking, end=booking.start + timedelta(hours=2))

    response = client.get(move_url)

    assert list_texts(response, ".slot")[:2] == ["9:00 AM", "11:00 AM"]


def test_move_on_free_plan_is_refused(client, move_url):
    response = client.post(move_url, data={"start": TUESDAY_2_PM})

    assert (response.status_code, get_text(response, "h2")) == (409, "Tue, Jan 12 at 10:00 AM")


def test_move_inside_minimum_notice_is_refused(client, move_url, business, clock):
    grant_pro(business)
    clock.shift(timedelta(hours=4))

    response = client.post(move_url, data={"start": TUESDAY_2_PM})

    assert (response.status_code, get_text(response, "h2")) == (409, "Tue, Jan 12 at 10:00 AM")


def test_move_of_dismissed_booking_is_refused(client, move_url, business, booking):
    grant_pro(business)
    update_row(booking, status=BookingStatus.DISMISSED)

    response = client.post(move_url, data={"start": TUESDAY_2_PM})

    assert (response.status_code, get_text(response, "h1")) == (409, "Appointment canceled")


def test_move_to_taken_slot_shows_notice(client, move_url, business, owner):
    grant_pro(business)
    BookingFactory(lead=LeadFactory(assignee=owner), start=FROZEN_TIME + timedelta(hours=31))

    response = client.post(move_url, data={"start": TUESDAY_2_PM})

    assert response.status_code == 409
    assert "no longer available" in get_text(response, "[role=alert]")


@pytest.mark.parametrize(
    ("email", "expected_status"), [("priya@example.com", 200), ("priya.raman@example.com", 410)]
)
def test_changing_the_email_revokes_the_link(
    client, owner_client, lead, management_url, email, expected_status
):
    owner_client.patch(f"/leads/{lead.id}", json={"email": email})

    assert client.get(management_url).status_code == expected_status
