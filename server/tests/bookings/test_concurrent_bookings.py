"""Sends simultaneous requests from threads, each on its own database connection."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from flask.testing import FlaskClient
from sqlalchemy.exc import IntegrityError

from tests.bookings.support import build_booking_request, build_instant, list_local_times
from tests.support.client import create_session_token
from tests.support.factories import BookingFactory, LeadFactory


@pytest.fixture
def post_simultaneously(app, owner):
    """Return a function that posts (path, body) pairs as the owner and counts the statuses."""
    headers = {"Authorization": f"Bearer {create_session_token(owner.user)}"}

    def post_requests(requests):
        barrier = Barrier(len(requests))

        def post_request(request):
            path, body = request
            barrier.wait()
            return FlaskClient(app).post(path, json=body, headers=headers).status_code

        with ThreadPoolExecutor(len(requests)) as executor:
            return Counter(executor.map(post_request, requests))

    return post_requests


def test_one_of_20_requests_gets_the_slot(post_simultaneously, owner):
    leads = LeadFactory.create_batch(20, assignee=owner)

    statuses = post_simultaneously([("/bookings", build_booking_request(lead)) for lead in leads])

    assert statuses == {201: 1, 409: 19}


def test_repeats_of_one_request_all_succeed_with_one_booking(
    post_simultaneously, owner_client, lead
):
    statuses = post_simultaneously([("/bookings", build_booking_request(lead))] * 10)

    assert statuses == {201: 10}
    assert list_local_times(owner_client.get("/bookings")) == ["10:00"]


def test_one_of_several_moves_gets_the_slot(post_simultaneously, owner, staff):
    bookings = [
        BookingFactory(lead__assignee=member, start=build_instant(local_time))
        for member in (owner, staff)
        for local_time in ("09:00", "10:00", "11:00")
    ]
    body = {"start": build_instant("15:00").isoformat(), "memberId": staff.id}

    statuses = post_simultaneously(
        [(f"/bookings/{booking.id}/reschedule", body) for booking in bookings]
    )

    assert statuses == {200: 1, 409: 5}


def test_dismissing_both_bookings_at_once_moves_lead_to_followup(
    post_simultaneously, owner_client, lead, booking
):
    booking_ids = [booking.id, BookingFactory(lead=lead, start=build_instant("14:00")).id]

    post_simultaneously([(f"/bookings/{booking_id}/dismiss", {}) for booking_id in booking_ids])

    assert owner_client.get(f"/leads/{lead.id}").json["stage"] == "followup"


def test_database_refuses_an_overlap(lead, booking):
    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        BookingFactory(lead=lead, start=build_instant("10:30"))
