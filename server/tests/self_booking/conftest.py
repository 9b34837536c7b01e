"""With the frozen clock and the default 24 hours of notice, the first slot is Tuesday at 9:00."""

import pytest

from porchlight.models import Stage, db
from porchlight.operations.scheduling.scheduling_links import create_booking_management_url
from tests.self_booking.pages import create_link_url
from tests.support.factories import BookingFactory


@pytest.fixture
def link_url(owner_client, lead):
    return create_link_url(owner_client, lead)


@pytest.fixture
def booking(lead):
    """Tuesday 2027-01-12, 10:00 to 11:00."""
    lead.stage = Stage.BOOKED
    return BookingFactory(lead=lead)


@pytest.fixture
def management_url(booking):
    url = create_booking_management_url(booking)
    db.session.commit()
    return url
