"""The rows that access_matrix.txt names in its paths, and a client for each of its columns."""

from datetime import timedelta
from uuid import uuid4

import pytest

from porchlight import models
from porchlight.models import db
from porchlight.operations.messages.conversations import set_last_message
from tests.support import factories
from tests.support.client import create_client
from tests.support.clock import FROZEN_TIME
from tests.support.plans import expire_pro, grant_pro

NEXT_WEEK = FROZEN_TIME + timedelta(days=7)


@pytest.fixture
def row_ids(business, staff, owner_client):
    lead = factories.LeadFactory(assignee=staff, name="Priya Raman")
    rows = {
        "staff": staff,
        "lead": lead,
        "deleted_lead": factories.LeadFactory.build(assignee=staff, deleted_at=FROZEN_TIME),
        "booking": factories.BookingFactory.build(lead=lead),
        "reminder": factories.ReminderFactory.build(lead=lead),
        "message": factories.MessageFactory.build(lead=lead, status=models.MessageStatus.FAILED),
        "template": models.MessageTemplate(business=business, title="Thanks", body="Thank you."),
        "time_off": models.TimeOff(
            member=staff, start=NEXT_WEEK, end=NEXT_WEEK + timedelta(days=1)
        ),
        "attachment": factories.AttachmentFactory.build(lead_id=lead.id),
        "invitation": factories.StaffFactory.build(
            business=business,
            user=None,
            status=models.MemberStatus.INVITED,
            invitation_expires_at=NEXT_WEEK,
        ),
    }
    db.session.add_all(rows.values())
    db.session.flush()
    set_last_message(rows["message"])
    db.session.commit()

    installation_id = uuid4()
    owner_client.put(f"/devices/{installation_id}")
    return {name: row.id for name, row in rows.items()} | {"owner_device": installation_id}


@pytest.fixture
def anonymous_client(client):
    return client


@pytest.fixture
def removed_client(row_ids, staff, owner_client):
    """The lead's former assignee, who signed in again after their removal."""
    user = staff.user
    owner_client.delete(f"/members/{staff.id}")
    return create_client(user)


@pytest.fixture
def other_business_client():
    """The owner of another business on Pro."""
    other_owner = factories.OwnerFactory()
    grant_pro(other_owner.business)
    return create_client(other_owner.user)


@pytest.fixture
def unassigned_client(business):
    """A staff member of the same business, who has no leads or bookings."""
    return create_client(factories.StaffFactory(business=business).user)


@pytest.fixture
def lapsed_client(business, staff_client):
    """The lead's assignee, after Pro has lapsed."""
    expire_pro(business)
    return staff_client
