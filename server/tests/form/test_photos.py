from io import BytesIO

import pytest

from tests.support.factories import update_row
from tests.support.form import get_only_lead
from tests.support.images import encode_image
from tests.support.pages import get_input_value, list_alerts, parse_page

MEGABYTE = 1024 * 1024


@pytest.fixture(autouse=True)
def enable_photo_upload(business):
    update_row(business, is_photo_upload_enabled=True)


def build_uploads(data, count=1):
    return [(BytesIO(data), "sink.jpg") for _ in range(count)]


def list_photo_filenames(client):
    response = client.get(f"/leads/{get_only_lead().id}/photos")
    return [photo["filename"] for photo in response.json["items"]]


def test_uploaded_photos_are_listed_in_order(submit_form, owner_client):
    submit_form(photos=build_uploads(encode_image(), count=2))

    assert list_photo_filenames(owner_client) == ["photo-1.jpg", "photo-2.jpg"]


def test_five_photos_of_ten_megabytes_are_accepted(submit_form, owner_client):
    submit_form(photos=build_uploads(encode_image().ljust(10 * MEGABYTE), count=5))

    assert len(list_photo_filenames(owner_client)) == 5


def test_empty_file_input_adds_no_photo(submit_form, owner_client):
    submit_form(photos=(BytesIO(), ""))

    assert list_photo_filenames(owner_client) == []


def test_photos_are_ignored_when_disabled(submit_form, business, owner_client):
    update_row(business, is_photo_upload_enabled=False)

    submit_form(photos=build_uploads(encode_image()))

    assert list_photo_filenames(owner_client) == []


def test_sixth_photo_is_refused(submit_form):
    response = submit_form(photos=build_uploads(encode_image(), count=6))

    assert list_alerts(response) == ["Choose 5 photos or fewer."]


def test_oversized_photo_is_refused(submit_form):
    response = submit_form(photos=build_uploads(bytes(10 * MEGABYTE + 1)))

    assert list_alerts(response) == ["sink.jpg is over 10 MB. Choose a smaller photo."]


def test_file_that_is_not_a_photo_is_refused(submit_form):
    response = submit_form(photos=build_uploads(b"%PDF-1.7"))

    assert list_alerts(response) == ["We couldn't open sink.jpg. Choose a JPEG, PNG or HEIC photo."]


@pytest.mark.parametrize("size_bytes", [10, 60 * MEGABYTE])
def test_refused_photo_keeps_input_values(submit_form, size_bytes):
    response = submit_form(photos=build_uploads(bytes(size_bytes)))

    assert get_input_value(response, "name") == "Priya Raman"


def test_error_page_asks_for_the_photos_again(submit_form):
    response = submit_form(email="", photos=build_uploads(encode_image()))

    assert "Choose your photos again" in response.text


def test_post_too_large_to_parse_says_to_go_back(submit_form):
    response = submit_form(photos=build_uploads(bytes(100 * MEGABYTE)))

    assert response.status_code == 413
    assert "Go back" in parse_page(response).main.text


def test_rejected_uploads_are_rate_limited(submit_form):
    statuses = [submit_form(photos=build_uploads(b"text")).status_code for _ in range(16)]

    assert statuses == [422] * 15 + [429]
