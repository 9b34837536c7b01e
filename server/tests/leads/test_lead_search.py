from datetime import timedelta

import pytest

from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory

LAST_WEEK = FROZEN_TIME - timedelta(days=7)


def list_related_names(client, lead):
    return [item["name"] for item in client.get(f"/leads/{lead.id}/related").json["items"]]


@pytest.mark.parametrize(
    ("field_name", "value", "search"),
    [
        ("name", "Priya Raman", "  PRIY "),
        ("name", "Priya Raman", "raman, priya"),
        ("name", "José Núñez", "jose nunez"),
        ("name", "Jose Nunez", "NÚÑEZ"),
        ("name", "Søren Weiß", "soren weiss"),
        ("name", "Pat O'Brien", "o’brien"),
        ("name", "Pat O’Brien", "obrien"),
        ("name", "李明", "李"),
        ("name", "100% Clean", "100%"),
        ("email", "p_raman+home@example.com", "P_Raman+home@"),
        ("address", "41 Birch Avenue", "birch 41"),
        ("address", "12-14 Mill Lane", "12-14"),
        ("phone", "(555) 010-0142", "0142"),
        ("phone", "(555) 010-0142", "555.010.0142"),
        ("phone", "(555) 010-0142", "555·010·0142"),
        ("phone", "(555) 010-0142", "+1 555 010 0142"),
        ("phone", "(555) 010-0142", "1-555-010-0142"),
        ("phone", "(555) 010-0142", "\u202a+1 (555) 010\u20110142\u202c"),
        ("phone", "+15550100142", "(555) 010"),
        ("phone", "+44 20 7946 0958", "020 7946 0958"),
        ("phone", "020 7946 0958", "+44 20 7946 0958"),
        ("phone", "20 12 34 56", "0045 2012 3456"),
    ],
)
def test_search_matches(owner, list_names, field_name, value, search):
    lead = LeadFactory(assignee=owner, **{field_name: value})
    LeadFactory(assignee=owner, name="Tom Okafor", email="tom@example.com", phone="555-777-8888")

    assert list_names(search=search) == [lead.name]


def test_search_combines_name_and_phone(owner, list_names):
    LeadFactory(assignee=owner, name="Priya Raman", phone="(555) 010-0142")
    LeadFactory(assignee=owner, name="Priya Shah", phone="(555) 010-0199")

    assert list_names(search="priya 010-0142") == ["Priya Raman"]


@pytest.mark.parametrize("search", ["%", "_", "pr_ya", "p%a", "\\", "\uff05"])
def test_search_treats_wildcards_as_text(lead, list_names, search):
    assert list_names(search=search) == []


def test_search_includes_archived_leads(owner, list_names):
    LeadFactory(assignee=owner, name="Tom Okafor", archived_at=FROZEN_TIME)

    assert list_names(search="okafor") == ["Tom Okafor"]


def test_search_excludes_deleted_leads(owner, list_names):
    LeadFactory(assignee=owner, name="Tom Okafor", deleted_at=FROZEN_TIME)

    assert list_names(search="okafor") == []


def test_staff_search_only_assigned_leads(staff_client, lead, list_names):
    assert list_names(staff_client, search="priya") == []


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
