import pytest

from tests.support.events import capture_events


def list_member_names(client):
    return [member["name"] for member in client.get("/members").json["items"]]


def test_owner_lists_every_member(owner_client, staff):
    assert list_member_names(owner_client) == ["Dana Reyes", "Luis Ortega"]


def test_staff_list_only_themselves(staff_client):
    assert list_member_names(staff_client) == ["Luis Ortega"]


def test_owner_renames_staff(owner_client, staff):
    owner_client.patch(f"/members/{staff.id}", json={"name": " Luis  O'Brien "})

    assert list_member_names(owner_client) == ["Dana Reyes", "Luis O'Brien"]


def test_renaming_keeps_hours(owner_client, staff):
    response = owner_client.patch(f"/members/{staff.id}", json={"name": "Luis"})

    assert response.json["hours"]["mon"] == [["09:00", "17:00"]]


def test_staff_replace_their_own_hours(staff_client, staff):
    staff_client.patch(f"/members/{staff.id}", json={"hours": {"sat": [["10:00", "14:00"]]}})

    hours = staff_client.get("/me").json["member"]["hours"]
    assert (hours["mon"], hours["sat"]) == ([], [["10:00", "14:00"]])


def test_update_is_published_to_the_member(owner_client, staff):
    with capture_events(staff) as events:
        owner_client.patch(f"/members/{staff.id}", json={"name": "Luis"})

    assert events == [{"type": "account.updated"}]


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"name": " "}, "name"),
        ({"name": None}, "name"),
        ({"name": "x" * 101}, "name"),
        ({"hours": {"mon": [["17:00", "09:00"]]}}, "hours.mon"),
    ],
)
def test_invalid_value_is_a_field_error(owner_client, owner, changes, field_name):
    response = owner_client.patch(f"/members/{owner.id}", json=changes)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])
