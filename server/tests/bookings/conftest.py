import pytest

from porchlight.models import Stage
from tests.support.factories import BookingFactory, update_row


@pytest.fixture
def booking(lead):
    """The owner's booking of `lead`, on Tuesday from 10:00 to 11:00."""
    update_row(lead, stage=Stage.BOOKED)
    return BookingFactory(lead=lead)
