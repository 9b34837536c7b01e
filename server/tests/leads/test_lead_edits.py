import pytest

from tests.support.events import capture_events
from tests.support.factories import LeadFactory
from tests.support.plans import expire_pro


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("name", " Priya  Shah ", "Priya Shah"),
        ("email", "Shah@Example.com", "shah@example.com"),
        ("phone", "555 010 0199", "555 010 0199"),
        ("address", "4 Mill Lane", "4 Mill Lane"),
        ("address", "", None),
        ("notes", "Two dogs\r\nGate code 1234", "Two dogs\nGate code 1234"),
    ],
)
def test_updates_field(owner_client, lead, field_name, value, expected):
    owner_client.patch(f"/leads/{lead.id}", json={field_name: value})

    assert owner_client.get(f"/leads/{lead.id}").json[field_name] == expected


def test_omitted_fields_are_unchanged(owner_client, lead):
    response = owner_client.patch(f"/leads/{lead.id}", json={"notes": "Two dogs"})

    assert (response.json["name"], response.json["email"]) == ("Priya Raman", "priya@example.com")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", ""), ("name", None), ("email", "priya@"), ("phone", "12"), ("stage", None)],
)
def test_refuses_invalid_field(owner_client, lead, field_name, value):
    response = owner_client.patch(f"/leads/{lead.id}", json={field_name: value})

    assert list(response.json["fields"]) == [field_name]


def test_refuses_to_remove_last_contact(owner_client, lead):
    response = owner_client.patch(f"/leads/{lead.id}", json={"email": ""})

    assert response.status_code == 422
    assert lead.email == "priya@example.com"


def test_search_finds_edited_address(owner_client, lead, list_lead_names):
    owner_client.patch(f"/leads/{lead.id}", json={"address": "4 Mill Lane"})

    assert list_lead_names(search="mill lane") == ["Priya Raman"]


def test_address_edit_corrects_the_answer_that_filled_it(owner, owner_client):
    answer = {"label": "Address", "type": "text", "value": "4 Mil Lane"}
    lead = LeadFactory(assignee=owner, address="4 Mil Lane", answers=[answer])

    response = owner_client.patch(f"/leads/{lead.id}", json={"address": "4 Mill Lane"})

    assert response.json["answers"] == [{**answer, "value": "4 Mill Lane"}]


def test_edit_publishes_event(owner, owner_client, lead):
    with capture_events(owner) as events:
        owner_client.patch(f"/leads/{lead.id}", json={"notes": "Two dogs"})

    assert events == [{"type": "lead.updated", "leadId": str(lead.id)}]


def test_read_only_staff_cannot_edit(business, staff, staff_client):
    lead = LeadFactory(assignee=staff)
    expire_pro(business)

    assert staff_client.patch(f"/leads/{lead.id}", json={"notes": "Hi"}).status_code == 402
