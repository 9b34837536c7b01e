from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.extensions import limiter
from porchlight.models import FieldType, db
from porchlight.operations.scheduling.scheduling_links import (
    add_scheduling_link,
    create_booking_management_url,
)
from tests.contract.strategies import TEXTS, corrupt_bytes
from tests.contract.support import fuzz_settings
from tests.support.factories import FormFieldFactory, LeadFactory, update_row
from tests.support.form import CUSTOMER
from tests.support.google_server import parse_query
from tests.support.images import encode_image

FORM_PATHS = ["/f/maple-cleaning", "/b/maple-cleaning", "/embed/maple-cleaning"]
FORM_INPUTS = ["name", "email", "phone", "source", "submissionId", "snapshot", "utm_source"]
PAGE_PARAMETERS = ["token", "start", "date", "email", "confirmation", "code", "state", "gclid"]
TIME_TEXTS = st.dates().map(str) | st.datetimes(timezones=st.timezones() | st.none()).map(str)
PAGE_VALUES = st.dictionaries(st.sampled_from(PAGE_PARAMETERS), TEXTS | TIME_TEXTS, max_size=3)


def open_page(client, path, method="GET", **options):
    limiter.reset()
    return client.open(path, method=method, headers={"Accept": "text/html"}, **options)


@pytest.fixture
def tokens_by_path(owner, booking):
    scheduling_token = add_scheduling_link(LeadFactory(assignee=owner), owner, 60)
    management_token = parse_query(create_booking_management_url(booking))["token"]
    db.session.commit()
    management_paths = ["/appointment", "/appointment/move", "/appointment/cancel"]
    return {"/schedule": scheduling_token} | dict.fromkeys(management_paths, management_token)


@pytest.fixture
def answer_inputs(business):
    fields = [
        FormFieldFactory(business_id=business.id, type=field_type, options=["Yes", "No"])
        for field_type in FieldType
    ]
    return [f"answers.{field.id}" for field in fields]


@pytest.mark.parametrize(
    "path",
    [
        *FORM_PATHS,
        "/schedule",
        "/appointment",
        "/appointment/move",
        "/appointment/cancel",
        "/account/delete",
        "/account/delete/confirm",
        "/calendar/callback",
        "/open/leads",
    ],
)
@fuzz_settings
@given(method=st.sampled_from(["GET", "POST"]), query=PAGE_VALUES, form=PAGE_VALUES)
def test_page_answers_any_parameters(client, tokens_by_path, path, method, query, form):
    query_string = {"token": tokens_by_path.get(path)} | query

    response = open_page(client, path, method, query_string=query_string, data=form)

    assert response.status_code < 500


@pytest.mark.parametrize("prefix", ["/f/", "/embed/", "/open/", "/static/"])
@fuzz_settings
@given(segment=st.binary() | TEXTS.map(str.encode))
def test_page_answers_any_path_segment(client, prefix, segment):
    response = open_page(client, prefix + "".join(f"%{byte:02X}" for byte in segment))

    assert response.status_code < 500


@pytest.mark.parametrize("path", [*FORM_PATHS, "/public/maple-cleaning/leads"])
@fuzz_settings
@given(data=st.data())
def test_form_accepts_or_rejects_any_text(client, answer_inputs, path, data):
    input_names = st.sampled_from(FORM_INPUTS + answer_inputs)
    values = data.draw(st.dictionaries(input_names, TEXTS, max_size=3))

    response = open_page(client, path, "POST", data=CUSTOMER | values)

    assert response.status_code in (200, 422)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
@fuzz_settings
@given(data=st.data())
def test_form_accepts_or_rejects_corrupt_photo(client, business, image_format, data):
    update_row(business, is_photo_upload_enabled=True)
    photo = data.draw(corrupt_bytes(encode_image(image_format=image_format)))
    form = CUSTOMER | {"photos": (BytesIO(photo), "photo.jpg")}

    response = open_page(client, FORM_PATHS[0], "POST", data=form)

    assert response.status_code in (200, 422)
