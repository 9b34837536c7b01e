from datetime import timedelta

import pytest

from porchlight.models import Stage
from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory, ReminderFactory


def test_lists_newest_lead_first(owner, list_lead_names):
    LeadFactory(assignee=owner, name="Older", created_at=FROZEN_TIME - timedelta(hours=1))
    LeadFactory(assignee=owner, name="Newer")

    assert list_lead_names() == ["Newer", "Older"]


def test_filters_by_stage(owner, lead, list_lead_names):
    LeadFactory(assignee=owner, name="Tom Okafor", stage=Stage.BOOKED)

    assert list_lead_names(stage="booked") == ["Tom Okafor"]


def test_excludes_leads_of_another_business(list_lead_names):
    LeadFactory()

    assert list_lead_names() == []


def test_staff_list_only_assigned_leads(staff, staff_client, lead, list_lead_names):
    LeadFactory(assignee=staff, name="Tom Okafor")

    assert list_lead_names(staff_client) == ["Tom Okafor"]


def test_pages_cover_leads_with_equal_creation_times(owner, owner_client):
    LeadFactory.create_batch(3, assignee=owner)

    first_page = owner_client.get("/leads?limit=2").json
    last_page = owner_client.get(f"/leads?limit=2&cursor={first_page['nextCursor']}").json

    assert len({lead["id"] for lead in first_page["items"] + last_page["items"]}) == 3
    assert last_page["nextCursor"] is None


def test_list_includes_only_the_open_reminder(owner_client, lead):
    ReminderFactory(lead=lead, done=True, due_at=FROZEN_TIME)
    ReminderFactory(lead=lead)

    items = owner_client.get("/leads").json["items"]

    assert [item["openReminder"]["dueAt"] for item in items] == ["2027-01-12T12:00:00Z"]


@pytest.mark.parametrize("query", ["stage=won", "limit=0", "cursor=abc", "archived=maybe"])
def test_refuses_invalid_query(owner_client, query):
    assert owner_client.get(f"/leads?{query}").status_code == 422


def test_summary_joins_answers_other_than_the_address(owner, owner_client):
    answers = [
        {"label": "Job", "type": "longtext", "value": "Deep clean\n3 bedrooms"},
        {"label": "Address", "type": "text", "value": "41 Birch Avenue"},
        {"label": "When", "type": "date", "value": "2027-01-20"},
    ]
    lead = LeadFactory(assignee=owner, answers=answers, address="41 Birch Avenue")

    response = owner_client.get(f"/leads/{lead.id}")

    assert response.json["summary"] == "Deep clean 3 bedrooms · Wed, Jan 20"


def test_counts_leads_in_each_stage(owner, owner_client):
    LeadFactory.create_batch(2, assignee=owner)
    LeadFactory(assignee=owner, stage=Stage.BOOKED)

    response = owner_client.get("/leads/counts")

    assert response.json == {"new": 2, "contacted": 0, "followup": 0, "booked": 1}


def test_counts_exclude_archived_and_deleted_leads(owner, owner_client):
    LeadFactory(assignee=owner, archived_at=FROZEN_TIME)
    LeadFactory(assignee=owner, deleted_at=FROZEN_TIME)

    assert owner_client.get("/leads/counts").json["new"] == 0


def test_staff_count_only_assigned_leads(staff, staff_client, lead):
    LeadFactory(assignee=staff)

    assert staff_client.get("/leads/counts").json["new"] == 1


def test_empty_query_values_are_ignored(owner_client, lead):
    response = owner_client.get("/leads?stage=&search=&cursor=&limit=")

    assert [item["name"] for item in response.json["items"]] == ["Priya Raman"]
