import pytest

from porchlight.models import MessageTemplate, db
from porchlight.operations.messages.message_templates import add_default_message_templates

TEMPLATE = {"title": "Prices", "body": "Hi {first name}, a deep clean is $240."}


@pytest.fixture
def template_path(owner_client):
    return f"/message-templates/{owner_client.post('/message-templates', json=TEMPLATE).json['id']}"


def list_titles(client):
    return [template["title"] for template in client.get("/message-templates").json["items"]]


def test_three_defaults_are_listed_by_title(business, owner_client):
    add_default_message_templates(business)
    db.session.commit()

    assert list_titles(owner_client) == ["Ask for details", "Find a time", "Follow up"]


def test_template_is_shared_with_staff(staff_client, template_path):
    assert list_titles(staff_client) == ["Prices"]


def test_update_replaces_template(owner_client, template_path):
    owner_client.put(template_path, json={**TEMPLATE, "title": "Deep clean"})

    assert list_titles(owner_client) == ["Deep clean"]


def test_delete_removes_template(owner_client, template_path):
    owner_client.delete(template_path)

    assert list_titles(owner_client) == []


def test_blank_fields_are_field_errors(owner_client):
    response = owner_client.post("/message-templates", json={"title": " ", "body": ""})

    assert sorted(response.json["fields"]) == ["body", "title"]


def test_fifty_first_template_is_409(business, owner_client):
    db.session.add_all(MessageTemplate(business=business, **TEMPLATE) for _ in range(50))
    db.session.commit()

    assert owner_client.post("/message-templates", json=TEMPLATE).status_code == 409
