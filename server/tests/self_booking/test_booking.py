from datetime import timedelta

import pytest

from porchlight.models import BookingStatus
from tests.self_booking.support import TUESDAY_2_PM, TUESDAY_10_AM, create_link_url, list_bookings
from tests.support.clock import FROZEN_TIME
from tests.support.concurrency import run_concurrently
from tests.support.factories import BookingFactory, LeadFactory
from tests.support.notifications import list_notification_titles
from tests.support.pages import get_text, list_texts


def post_concurrently(app, urls_and_starts):
    """Post each (url, start) pair from its own thread, and return the sorted statuses."""

    def post_start(url_and_start):
        url, start = url_and_start
        return app.test_client().post(url, data={"start": start}).status_code

    return sorted(run_concurrently(post_start, urls_and_starts))


def test_booking_shows_confirmation(client, link_url):
    response = client.post(link_url, data={"start": TUESDAY_10_AM}, follow_redirects=True)

    assert list_texts(response, "h1, h2") == ["You're booked", "Tue, Jan 12 at 10:00 AM"]


def test_booking_moves_lead_to_booked(client, owner_client, link_url, lead):
    client.post(link_url, data={"start": TUESDAY_10_AM})

    assert owner_client.get(f"/leads/{lead.id}").json["stage"] == "booked"


def test_booking_notifies_assignee(client, link_url, owner):
    client.post(link_url, data={"start": TUESDAY_10_AM})

    assert list_notification_titles(owner) == ["New booking"]


@pytest.mark.parametrize(
    "start",
    [
        pytest.param("2027-01-11T15:00:00+00:00", id="inside minimum notice"),
        pytest.param("2027-02-09T15:00:00+00:00", id="after booking window"),
        pytest.param("2027-01-12T15:10:00+00:00", id="between slots"),
        pytest.param("2027-01-16T15:00:00+00:00", id="outside working hours"),
    ],
)
def test_start_that_is_not_offered_is_refused(client, owner_client, link_url, start):
    response = client.post(link_url, data={"start": start})

    assert (response.status_code, list_bookings(owner_client)) == (409, [])


@pytest.mark.parametrize("form", [{}, {"start": "soon"}, {"start": "2027-01-12T15:00:00"}])
def test_malformed_start_answers_422(client, link_url, form):
    response = client.post(link_url, data=form)

    assert response.status_code == 422


def test_taken_slot_shows_notice_and_remaining_slots(client, link_url, owner):
    BookingFactory(lead=LeadFactory(assignee=owner))

    response = client.post(link_url, data={"start": TUESDAY_10_AM})

    assert "no longer available" in get_text(response, "[role=alert]")
    assert list_texts(response, ".slot")[:2] == ["9:00 AM", "11:00 AM"]


def test_repeated_post_creates_one_booking(client, owner_client, link_url):
    client.post(link_url, data={"start": TUESDAY_10_AM})

    response = client.post(link_url, data={"start": TUESDAY_10_AM})

    assert (response.status_code, len(list_bookings(owner_client))) == (303, 1)


@pytest.mark.usefixtures("booking")
def test_second_upcoming_booking_is_refused(client, link_url):
    response = client.post(link_url, data={"start": TUESDAY_2_PM})

    assert response.status_code == 409
    assert list_texts(response, "h1, h2") == ["You're already booked", "Tue, Jan 12 at 10:00 AM"]


@pytest.mark.parametrize(
    "booking_values",
    [{"status": BookingStatus.DISMISSED}, {"start": FROZEN_TIME - timedelta(days=3)}],
)
def test_dismissed_or_past_booking_allows_new_booking(client, link_url, lead, booking_values):
    BookingFactory(lead=lead, **booking_values)

    response = client.post(link_url, data={"start": TUESDAY_2_PM})

    assert response.status_code == 303


def test_concurrent_posts_for_one_lead_create_one_booking(app, owner_client, lead, owner, staff):
    urls = [create_link_url(owner_client, lead, memberId=member.id) for member in (owner, staff)]
    posts = [(urls[hour % 2], f"2027-01-12T{hour}:00:00+00:00") for hour in range(14, 22)]

    statuses = post_concurrently(app, posts)

    assert statuses == [303] + [409] * 7


def test_concurrent_posts_for_one_slot_create_one_booking(app, owner_client, owner):
    leads = LeadFactory.create_batch(8, assignee=owner)
    posts = [(create_link_url(owner_client, lead), TUESDAY_10_AM) for lead in leads]

    statuses = post_concurrently(app, posts)

    assert statuses == [303] + [409] * 7


def test_posts_are_limited_to_20_per_lead_per_day(client, link_url):
    responses = [client.post(link_url, data={"start": TUESDAY_10_AM}) for _ in range(21)]

    assert [response.status_code for response in responses] == [303] * 20 + [429]
