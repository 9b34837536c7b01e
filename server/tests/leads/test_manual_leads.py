from functools import partial
from operator import call
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.events import capture_events
from tests.support.factories import LeadFactory
from tests.support.plans import expire_pro

pytestmark = pytest.mark.usefixtures("pro_plan")

REQUEST = {"name": "Tom Okafor", "phone": "(555) 010-0163"}


def test_creates_new_lead_with_manual_source(owner_client):
    response = owner_client.post("/leads", json=REQUEST)

    assert response.status_code == 201
    assert (response.json["stage"], response.json["source"]) == ("new", "manual")


def test_assigns_manual_lead_to_its_creator(staff, staff_client):
    response = staff_client.post("/leads", json=REQUEST)

    assert response.json["assigneeId"] == str(staff.id)


def test_publishes_staff_lead_to_owner(owner, staff_client):
    with capture_events(owner) as events:
        staff_client.post("/leads", json=REQUEST)

    assert [event["type"] for event in events] == ["lead.created"]


def test_manual_lead_requires_pro(business, owner_client):
    expire_pro(business)

    response = owner_client.post("/leads", json=REQUEST)

    assert (response.status_code, response.json["code"]) == (402, "pro_required")


def test_manual_lead_requires_email_or_phone(owner_client):
    response = owner_client.post("/leads", json={"name": "Tom Okafor", "email": " ", "phone": ""})

    assert response.json["fields"] == {"email": "Enter an email address or a phone number."}


def test_manual_lead_requires_name(owner_client):
    response = owner_client.post("/leads", json={**REQUEST, "name": " "})

    assert response.json["fields"] == {"name": "Fill this in."}


def test_repeated_id_returns_first_lead(owner_client, list_lead_names):
    request = {**REQUEST, "id": str(uuid4())}
    first_response = owner_client.post("/leads", json=request)

    second_response = owner_client.post("/leads", json=request)

    assert second_response.json == first_response.json
    assert list_lead_names() == ["Tom Okafor"]


def test_id_from_another_business_is_not_found(owner_client):
    other_lead = LeadFactory()

    response = owner_client.post("/leads", json={**REQUEST, "id": str(other_lead.id)})

    assert response.status_code == 404


def test_concurrent_removal_leaves_no_lead_with_the_removed_member(
    owner_client, staff, staff_client
):
    create_lead = partial(staff_client.post, "/leads", json=REQUEST)
    remove_staff = partial(owner_client.delete, f"/members/{staff.id}")

    run_concurrently(call, [remove_staff, *[create_lead] * 5])

    leads = owner_client.get("/leads").json["items"]
    assert str(staff.id) not in [lead["assigneeId"] for lead in leads]
