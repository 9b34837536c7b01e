import pytest

from porchlight.models import FieldType
from tests.support.factories import update_row
from tests.support.form import LEADS_PATH, get_only_lead
from tests.support.pages import get_input_value, list_alerts, parse_page

pytestmark = pytest.mark.usefixtures("business")


def test_page_lists_fixed_then_custom_fields(client, create_field):
    create_field(label="Rooms", required=True)
    create_field(label="Pets")

    page = parse_page(client.get("/f/maple-cleaning"))

    labels = [label.text for label in page.select("label[for]")]
    assert labels == ["Name", "Email", "Phone", "Rooms", "Pets (optional)"]


def test_page_links_to_the_phone_and_privacy_policy(client, business):
    update_row(business, phone="555 010 0100", privacy_policy_url="https://example.com/privacy")

    page = parse_page(client.get("/f/maple-cleaning"))

    urls = [link["href"] for link in page.select("footer a")]
    assert urls == ["tel:5550100100", "https://example.com/privacy"]


@pytest.mark.parametrize("path", ["/f/Maple-Cleaning", "/f/maple-cleaning/"])
def test_path_ignores_case_and_trailing_slash(client, path):
    assert client.get(path).status_code == 200


def test_unknown_slug_shows_the_not_found_page(client):
    response = client.get("/f/unknown", headers={"Accept": "text/html"})

    assert (response.status_code, parse_page(response).h1.text) == (404, "Page not found")


@pytest.mark.parametrize(
    ("path", "is_framing_refused"),
    [
        ("/f/maple-cleaning", True),
        ("/b/maple-cleaning", True),
        ("/embed/maple-cleaning", False),
        ("/embed/unknown", False),
    ],
)
def test_only_the_embed_may_be_framed(client, path, is_framing_refused):
    policy = client.get(path).headers["Content-Security-Policy"]

    assert ("frame-ancestors 'none'" in policy) is is_framing_refused


def test_page_is_not_cacheable_by_proxies(client):
    assert client.get("/f/maple-cleaning").headers["Cache-Control"] == "private, no-cache"


def test_submission_sets_no_cookie(submit_form):
    assert "Set-Cookie" not in submit_form().headers


@pytest.mark.parametrize(
    ("prefix", "expected_source"), [("f", "link"), ("b", "page"), ("embed", "embed")]
)
def test_path_determines_the_source(submit_form, prefix, expected_source):
    submit_form(f"/{prefix}/maple-cleaning")

    assert get_only_lead().source == expected_source


@pytest.mark.parametrize(("source", "expected_source"), [("embed", "embed"), ("manual", "link")])
def test_form_post_to_the_api_takes_a_public_source(submit_form, source, expected_source):
    submit_form(LEADS_PATH, source=source)

    assert get_only_lead().source == expected_source


def test_campaign_in_the_page_url_is_saved(submit_form):
    submit_form("/b/maple-cleaning?utm_source=google&gclid=abc&page=2")

    assert get_only_lead().utm == {"utm_source": "google", "gclid": "abc"}


def test_errors_of_fixed_and_custom_fields_are_shown_together(submit_form, create_field):
    create_field(required=True)

    response = submit_form(email="")

    assert list_alerts(response) == ["Add an email or a phone number.", "Fill this in."]


def test_error_page_keeps_input_values(submit_form, create_field):
    details = create_field(type=FieldType.LONGTEXT)
    service = create_field(type=FieldType.SELECT, options=["Weekly", "Deep"])
    answers = {f"answers.{details.id}": "</textarea> 3 rooms", f"answers.{service.id}": "Deep"}

    response = submit_form(email='"priya@', **answers)

    page = parse_page(response)
    assert get_input_value(response, "email") == '"priya@'
    assert page.textarea.text == "</textarea> 3 rooms"
    assert page.select_one("option[selected]").text == "Deep"


def test_name_stays_text_on_the_thank_you_page(submit_form):
    response = submit_form(name="<b>O'Brien&Søn")

    assert parse_page(response).h1.text == "Thanks, <b>O'Brien&Søn"


def test_thank_you_page_shows_the_owners_text(submit_form, business):
    update_row(business, thank_you_text="We reply within a day.")

    assert "We reply within a day." in submit_form().text


def test_filled_honeypot_gets_the_normal_thank_you(submit_form):
    honeypot_page = parse_page(submit_form(leaveBlank="spam"))

    assert honeypot_page.text == parse_page(submit_form()).text


@pytest.mark.parametrize("is_enabled", [True, False])
def test_thank_you_page_offers_times_only_with_self_booking(submit_form, business, is_enabled):
    update_row(business, is_self_booking_enabled=is_enabled)

    assert ("Want to pick a time now?" in submit_form().text) is is_enabled
