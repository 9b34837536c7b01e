import pytest

from tests.support.events import capture_events
from tests.support.factories import update_row


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Maple & Daughters"),
        ("timezone", "America/Toronto"),
        ("phone", "(555) 010-0100"),
        ("privacyPolicyUrl", "https://example.com/privacy"),
        ("gtmId", "GTM-AB12CD"),
        ("isAcknowledgementEnabled", False),
        ("isPhotoUploadEnabled", True),
        ("slotMinutes", 45),
        ("bufferMinutes", 15),
        ("isSelfBookingEnabled", True),
        ("selfBookingTitle", "Walk-through"),
        ("selfBookingDurationMinutes", 30),
        ("minimumNoticeHours", 0),
        ("bookingWindowDays", 14),
    ],
)
def test_patch_changes_only_given_field(owner_client, field, value):
    initial_business = owner_client.get("/me").json["business"]

    owner_client.patch("/business", json={field: value})

    assert owner_client.get("/me").json["business"] == initial_business | {field: value}


def test_slug_cannot_be_changed(owner_client):
    response = owner_client.patch("/business", json={"name": "Oak", "slug": "oak"})

    assert response.json["slug"] == "maple-cleaning"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("name", ""),
        ("phone", "12"),
        ("privacyPolicyUrl", "javascript:alert(1)"),
        ("privacyPolicyUrl", "ftp://example.com/privacy"),
        ("privacyPolicyUrl", "dana@example.com"),
        ("privacyPolicyUrl", "privacy"),
        ("slotMinutes", 241),
        ("bufferMinutes", -1),
        ("isSelfBookingEnabled", None),
        ("selfBookingDurationMinutes", 721),
        ("minimumNoticeHours", 10**12),
        ("bookingWindowDays", 0),
    ],
)
def test_invalid_value_is_field_error(owner_client, field, value):
    response = owner_client.patch("/business", json={field: value})

    assert list(response.json["fields"]) == [field]


def test_privacy_policy_url_defaults_to_https(owner_client):
    response = owner_client.patch("/business", json={"privacyPolicyUrl": "example.com/privacy"})

    assert response.json["privacyPolicyUrl"] == "https://example.com/privacy"


@pytest.mark.parametrize(
    "gtm_id", ["ABC", "GTM-ABC", "GTM-ABCDE123456", "gtm-ab12cd", "GTM-AB12CD');x//"]
)
def test_malformed_gtm_id_is_refused(owner_client, gtm_id):
    response = owner_client.patch("/business", json={"gtmId": gtm_id})

    assert response.json["fields"] == {
        "gtmId": "Use GTM- followed by 4 to 10 capital letters or digits."
    }


def test_gtm_id_is_trimmed(owner_client):
    response = owner_client.patch("/business", json={"gtmId": " GTM-AB12CD\n"})

    assert response.json["gtmId"] == "GTM-AB12CD"


@pytest.mark.parametrize("blank_value", ["", None])
def test_blank_gtm_id_clears_it(owner_client, business, blank_value):
    update_row(business, gtm_id="GTM-AB12CD")

    response = owner_client.patch("/business", json={"gtmId": blank_value})

    assert response.json["gtmId"] is None


def test_omitted_nullable_field_keeps_its_value(owner_client, business):
    update_row(business, gtm_id="GTM-AB12CD")

    response = owner_client.patch("/business", json={})

    assert response.json["gtmId"] == "GTM-AB12CD"


def test_change_is_published_to_staff(owner_client, staff):
    with capture_events(staff) as events:
        owner_client.patch("/business", json={"name": "Oak"})

    assert events == [{"type": "account.updated"}]


def test_owner_name_is_applied_to_the_owner(owner_client):
    owner_client.patch("/business", json={"ownerName": "Dana Park"})

    assert owner_client.get("/me").json["member"]["name"] == "Dana Park"


def test_hours_are_applied_to_the_owner(owner_client):
    owner_client.patch("/business", json={"hours": {"sat": [["10:00", "14:00"]]}})

    assert owner_client.get("/me").json["member"]["hours"]["sat"] == [["10:00", "14:00"]]
