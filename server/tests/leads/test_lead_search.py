import pytest

from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory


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
def test_search_matches(owner, list_lead_names, field_name, value, search):
    lead = LeadFactory(assignee=owner, **{field_name: value})
    LeadFactory(assignee=owner, name="Tom Okafor", email="tom@example.com", phone="555-777-8888")

    assert list_lead_names(search=search) == [lead.name]


def test_search_combines_name_and_phone(owner, list_lead_names):
    LeadFactory(assignee=owner, name="Priya Raman", phone="(555) 010-0142")
    LeadFactory(assignee=owner, name="Priya Shah", phone="(555) 010-0199")

    assert list_lead_names(search="priya 010-0142") == ["Priya Raman"]


@pytest.mark.parametrize("search", ["%", "_", "pr_ya", "p%a", "\\", "\uff05"])
def test_search_treats_wildcards_as_text(lead, list_lead_names, search):
    assert list_lead_names(search=search) == []


def test_search_includes_archived_leads(owner, list_lead_names):
    LeadFactory(assignee=owner, name="Tom Okafor", archived_at=FROZEN_TIME)

    assert list_lead_names(search="okafor") == ["Tom Okafor"]


def test_search_excludes_deleted_leads(owner, list_lead_names):
    LeadFactory(assignee=owner, name="Tom Okafor", deleted_at=FROZEN_TIME)

    assert list_lead_names(search="okafor") == []


def test_staff_search_only_assigned_leads(staff_client, lead, list_lead_names):
    assert list_lead_names(staff_client, search="priya") == []
