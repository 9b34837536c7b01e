"""With the frozen clock and the default 24 hours of notice, the first slot is Tuesday at 9:00."""

import pytest

from porchlight.models import db
from porchlight.operations.scheduling.scheduling_links import create_booking_management_url
from tests.self_booking.support import create_link_url


@pytest.fixture
def link_url(owner_client, lead):
    return create_link_url(owner_client, lead)


@pytest.fixture
def management_url(booking):
    url = create_booking_management_url(booking)
    db.session.commit()
    return url
