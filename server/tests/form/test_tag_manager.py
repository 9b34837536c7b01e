import pytest

from tests.support.factories import update_row
from tests.support.form import LEADS_PATH, SUBMISSION_ID
from tests.support.pages import parse_page

BOOKING_PAGE_PATH = "/b/maple-cleaning"
CONTAINER_URL = "https://www.googletagmanager.com/gtm.js?id=GTM-AB12CD"


@pytest.fixture(autouse=True)
def set_container_id(business):
    update_row(business, gtm_id="GTM-AB12CD")


@pytest.mark.parametrize(("prefix", "is_loaded"), [("b", True), ("f", False), ("embed", False)])
def test_container_loads_only_on_the_booking_page(client, prefix, is_loaded):
    assert (CONTAINER_URL in client.get(f"/{prefix}/maple-cleaning").text) is is_loaded


def test_booking_page_loads_nothing_from_google_without_a_container(client, business):
    update_row(business, gtm_id=None)

    assert "googletagmanager" not in client.get(BOOKING_PAGE_PATH).text


def test_form_post_to_the_api_loads_no_container(submit_form):
    assert CONTAINER_URL not in submit_form(LEADS_PATH, source="page").text


def test_accepted_submission_pushes_one_event(submit_form):
    assert submit_form(BOOKING_PAGE_PATH).text.count("generate_lead") == 1


@pytest.mark.parametrize("values", [{"email": ""}, {"leaveBlank": "spam"}])
def test_rejected_submission_pushes_no_event(submit_form, values):
    assert "generate_lead" not in submit_form(BOOKING_PAGE_PATH, **values).text


def test_repeated_submission_pushes_no_event(submit_form):
    submit_form(BOOKING_PAGE_PATH, submissionId=SUBMISSION_ID)

    response = submit_form(BOOKING_PAGE_PATH, submissionId=SUBMISSION_ID)

    assert "generate_lead" not in response.text


def test_thank_you_title_holds_no_personal_data(submit_form):
    page = parse_page(submit_form(BOOKING_PAGE_PATH))

    assert page.title.text == "Request sent · Maple Cleaning Co."
