from datetime import timedelta

import pytest

from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory

LAST_WEEK = FROZEN_TIME - timedelta(days=7)


def list_related_names(client, lead):
    return [item["name"] for item in client.get(f"/leads/{lead.id}/related").json["items"]]


def test_earlier_lead_with_same_email_is_related(owner, owner_client, lead):
    LeadFactory(assignee=owner, name="P. Raman", email=lead.email, created_at=LAST_WEEK)
    LeadFactory(assignee=owner, name="Tom Okafor", created_at=LAST_WEEK)

    assert list_related_names(owner_client, lead) == ["P. Raman"]


@pytest.mark.parametrize(
    ("earlier_phone", "phone"),
    [
        ("(555) 010-0142", "+1 555 010 0142"),
        ("+44 20 7946 0958", "020 7946 0958"),
        ("555-010-0142 ext. 12", "555.010.0142 x3"),
    ],
)
def test_earlier_lead_with_same_phone_is_related(owner, owner_client, earlier_phone, phone):
    LeadFactory(assignee=owner, name="P. Raman", phone=earlier_phone, created_at=LAST_WEEK)
    lead = LeadFactory(assignee=owner, phone=phone)

    assert list_related_names(owner_client, lead) == ["P. Raman"]


def test_later_lead_is_not_related(owner, owner_client, lead):
    earlier_lead = LeadFactory(assignee=owner, email=lead.email, created_at=LAST_WEEK)

    assert list_related_names(owner_client, earlier_lead) == []


def test_missing_emails_do_not_relate_leads(owner, owner_client):
    LeadFactory(assignee=owner, email=None, phone="555-010-0111", created_at=LAST_WEEK)
    lead = LeadFactory(assignee=owner, email=None, phone="555-010-0122")

    assert list_related_names(owner_client, lead) == []


def test_staff_see_only_assigned_related_leads(owner, staff, staff_client):
    LeadFactory(assignee=owner, email="tom@example.com", created_at=LAST_WEEK)
    lead = LeadFactory(assignee=staff, email="tom@example.com")

    assert list_related_names(staff_client, lead) == []
