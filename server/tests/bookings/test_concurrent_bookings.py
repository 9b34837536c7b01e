"""Sends concurrent requests from threads, each on its own database connection."""

from collections import Counter

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.bookings import build_booking_request, build_instant, list_local_times
from tests.support.concurrency import run_concurrently
from tests.support.factories import BookingFactory, LeadFactory


@pytest.fixture
def post_concurrently(owner_client):
    """Return a function that posts (path, body) pairs as the owner and counts the statuses."""

    def post_request(request):
        path, body = request
        return owner_client.post(path, json=body).status_code

    return lambda requests: Counter(run_concurrently(post_request, requests))


def test_one_of_20_requests_gets_the_slot(post_concurrently, owner):
    leads = LeadFactory.create_batch(20, assignee=owner)

    statuses = post_concurrently([("/bookings", build_booking_request(lead)) for lead in leads])

    assert statuses == {201: 1, 409: 19}


def test_repeats_of_one_request_all_succeed_with_one_booking(post_concurrently, owner_client, lead):
    statuses = post_concurrently([("/bookings", build_booking_request(lead))] * 10)

    assert statuses == {201: 10}
    assert list_local_times(owner_client.get("/bookings")) == ["10:00"]


def test_one_of_several_moves_gets_the_slot(post_concurrently, owner, staff):
    bookings = [
        BookingFactory(lead__assignee=member, start=build_instant(local_time))
        for member in (owner, staff)
        for local_time in ("09:00", "10:00", "11:00")
    ]
    body = {"start": build_instant("15:00").isoformat(), "memberId": staff.id}

    statuses = post_concurrently(
        [(f"/bookings/{booking.id}/reschedule", body) for booking in bookings]
    )

    assert statuses == {200: 1, 409: 5}


def test_dismissing_both_bookings_at_once_moves_lead_to_followup(
    post_concurrently, owner_client, lead, booking
):
    booking_ids = [booking.id, BookingFactory(lead=lead, start=build_instant("14:00")).id]

    post_concurrently([(f"/bookings/{booking_id}/dismiss", {}) for booking_id in booking_ids])

    assert owner_client.get(f"/leads/{lead.id}").json["stage"] == "followup"


def test_database_refuses_an_overlap(lead, booking):
    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        BookingFactory(lead=lead, start=build_instant("10:30"))
