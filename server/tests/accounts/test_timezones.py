from zoneinfo import available_timezones

import pytest


def test_timezone_has_display_names_and_aliases(new_user_client):
    timezones = new_user_client.get("/timezones").json["items"]

    assert {
        "key": "Asia/Kolkata",
        "aliases": ["Asia/Calcutta"],
        "name": "India Time",
        "city": "Kolkata",
        "country": "India",
    } in timezones


def test_list_covers_every_regional_key(new_user_client):
    regional_keys = {key for key in available_timezones() if "/" in key and "Etc/" not in key}

    timezones = new_user_client.get("/timezones").json["items"]

    listed_keys = {key for item in timezones for key in [item["key"], *item["aliases"]]}
    assert regional_keys - listed_keys == set()


@pytest.mark.parametrize(
    ("key", "expected_name"),
    [
        ("Asia/Calcutta", "India Time"),
        ("US/Pacific", "Pacific Time"),
        ("UTC", "UTC"),
        ("GMT", "GMT"),
    ],
)
def test_legacy_alias_is_accepted(owner_client, key, expected_name):
    response = owner_client.patch("/business", json={"timezone": key})

    assert response.json["timezoneName"] == expected_name


@pytest.mark.parametrize("key", ["", "America", "localtime", "../UTC", "america/new_york"])
def test_unknown_key_is_field_error(owner_client, key):
    response = owner_client.patch("/business", json={"timezone": key})

    assert response.json["fields"] == {"timezone": "Choose a time zone from the list."}
