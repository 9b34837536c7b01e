import pytest

from tests.accounts.support import create_business
from tests.support.client import create_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory


def test_setup_creates_business_on_free_plan(new_user_client):
    create_business(new_user_client)

    business = new_user_client.get("/me").json["business"]
    assert (business["name"], business["plan"]) == ("Birch Gardens", "free")


def test_setup_makes_user_the_owner(new_user_client):
    create_business(new_user_client)

    member = new_user_client.get("/me").json["member"]
    assert (member["name"], member["role"]) == ("Sam Whitlock", "owner")


def test_setup_stores_hours_on_owner(new_user_client):
    create_business(new_user_client)

    hours = new_user_client.get("/me").json["member"]["hours"]
    assert (hours["mon"], hours["tue"]) == ([["08:00", "16:00"]], [])


def test_setup_adds_two_optional_form_fields(new_user_client):
    create_business(new_user_client)

    fields = new_user_client.get("/form").json["fields"]
    assert [(field["label"], field["required"]) for field in fields] == [
        ("What do you need done?", False),
        ("Address", False),
    ]


def test_setup_adds_message_templates(new_user_client):
    create_business(new_user_client)

    assert len(new_user_client.get("/message-templates").json["items"]) == 3


@pytest.mark.parametrize(
    ("name", "expected_slug"),
    [
        ("Birch Gardens Co.", "birch-gardens-co"),
        ("O'Brien & Søn <b>", "obrien-and-son-b"),
        ("Dana’s Café", "danas-cafe"),
        ("李", "li"),
        ("🧹✨", "business"),
        ("gardens " * 12, "gardens-gardens-gardens-gardens-gardens"),
        ("a" * 100, "a" * 40),
    ],
)
def test_slug_is_readable_ascii(new_user_client, name, expected_slug):
    response = create_business(new_user_client, name=name)

    assert response.json["slug"] == expected_slug


def test_duplicate_name_gets_numbered_slug(new_user_client, business):
    response = create_business(new_user_client, name="Maple Cleaning")

    assert response.json["slug"] == "maple-cleaning-2"


def test_concurrent_setups_get_distinct_slugs():
    clients = [create_client(UserFactory()) for _ in range(4)]

    responses = run_concurrently(lambda client: create_business(client, name="Oak"), clients)

    assert {response.json["slug"] for response in responses} == {"oak", "oak-2", "oak-3", "oak-4"}


def test_concurrent_setups_by_one_user_create_one_business():
    user = UserFactory()
    clients = [create_client(user) for _ in range(4)]

    responses = run_concurrently(create_business, clients)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_member_cannot_set_up_second_business(staff_client):
    response = create_business(staff_client)

    assert (response.status_code, response.json["code"]) == (409, "already_member")


@pytest.mark.parametrize(
    ("slot_minutes", "expected_status"), [(14, 422), (15, 201), (240, 201), (241, 422)]
)
def test_slot_duration_is_15_to_240_minutes(new_user_client, slot_minutes, expected_status):
    response = create_business(new_user_client, slotMinutes=slot_minutes)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"ownerName": ""}, "ownerName"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
        ({"hours": {"mon": [["17:00", "09:00"]]}}, "hours.mon"),
    ],
)
def test_invalid_value_is_field_error(new_user_client, overrides, expected_field):
    response = create_business(new_user_client, **overrides)

    assert list(response.json["fields"]) == [expected_field]
