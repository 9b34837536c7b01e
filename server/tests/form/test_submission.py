from datetime import timedelta

import pytest

from tests.support.clock import FROZEN_TIME
from tests.support.form import CUSTOMER, SUBMISSION_ID, get_only_lead, list_leads
from tests.support.queries import capture_queries


def test_submission_answers_with_the_thank_you_text(submit_json):
    response = submit_json()

    assert response.status_code == 201
    assert response.json == {"thankYouText": "We've got your request and will reply soon."}


def test_submission_creates_a_new_lead_for_the_owner(submit_json, owner, staff):
    submit_json()

    lead = get_only_lead()
    assert (lead.name, lead.stage, lead.assignee) == ("Priya Raman", "new", owner)


def test_source_defaults_to_link(submit_json):
    submit_json()

    assert get_only_lead().source == "link"


def test_submission_schedules_the_first_response_reminder(submit_json):
    submit_json()

    assert get_only_lead().first_response_reminder_due_at == FROZEN_TIME + timedelta(hours=1)


@pytest.mark.parametrize("slug", ["unknown", "maple%00cleaning"])
def test_unknown_slug_is_404(client, business, slug):
    assert client.post(f"/public/{slug}/leads", json=CUSTOMER).status_code == 404


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"name": "  "}, {"name": "Fill this in."}),
        ({"name": "a" * 101}, {"name": "Use 100 characters or fewer."}),
        ({"email": ""}, {"phone": "Add an email or a phone number."}),
        ({"email": "priya@"}, {"email": "Enter an email address like name@example.com."}),
        ({"phone": "555-010"}, {"phone": "Enter a phone number of 7 to 20 digits."}),
        ({"phone": "1" * 21}, {"phone": "Enter a phone number of 7 to 20 digits."}),
        ({"source": "manual"}, {"source": "Choose one of 'link', 'page' or 'embed'."}),
    ],
)
def test_invalid_value_is_a_field_error(submit_json, values, expected_errors):
    response = submit_json(**values)

    assert (response.status_code, response.json["fields"]) == (422, expected_errors)
    assert list_leads() == []


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("+1\ufe0d-555-010-0142", "+1-555-010-0142"),
        ("(555) 010 0142", "(555) 010 0142"),
        ("555.010.0142", "555.010.0142"),
        ("555·010·0142", "555.010.0142"),
        ("555 • 010 • 0142", "555 . 010 . 0142"),
        ("555\u30fb010\uff650142", "555.010.0142"),
        ("555-010-0142 (cell)", "555-010-0142 (cell)"),
        ("555-010-0142 ext: 12", "555-010-0142 ext: 12"),
        ("555-010-0142 extension 12", "555-010-0142 extension 12"),
        ("\uff15\uff15\uff15\uff10\uff11\uff14\uff12", "5550142"),
    ],
)
def test_formatted_phone_is_stored_dialable(submit_json, phone, expected_phone):
    submit_json(email=None, phone=phone)

    assert get_only_lead().phone == expected_phone


def test_filled_honeypot_creates_nothing(submit_json):
    response = submit_json(leaveBlank="https://example.com")

    assert (response.status_code, list_leads()) == (201, [])


def test_repeated_submission_creates_nothing(submit_json):
    submit_json(submissionId=SUBMISSION_ID)

    response = submit_json(submissionId=SUBMISSION_ID)

    assert (response.status_code, len(list_leads())) == (201, 1)


def test_repeated_submission_id_with_other_content_is_a_new_lead(submit_json):
    submit_json(submissionId=SUBMISSION_ID, phone="555 010 0141")

    submit_json(submissionId=SUBMISSION_ID, phone="555 010 0142")

    assert {lead.phone for lead in list_leads()} == {"555 010 0141", "555 010 0142"}


def test_only_campaign_parameters_are_stored(submit_json):
    submit_json(utm={"utm_source": "google", "msclkid": "abc", "session": "secret"})

    assert get_only_lead().utm == {"utm_source": "google", "msclkid": "abc"}


@pytest.mark.parametrize(
    ("utm", "expected_utm"),
    [
        ("google", None),
        (None, None),
        ({"utm_source": ["google"], "gclid": ""}, None),
        ({"utm_source": "goo\x00gle"}, {"utm_source": "google"}),
        ({"gclid": "a" * 5000}, {"gclid": "a" * 500}),
    ],
)
def test_invalid_campaign_value_does_not_reject_the_submission(submit_json, utm, expected_utm):
    submit_json(utm=utm)

    assert get_only_lead().utm == expected_utm


def test_submission_runs_a_fixed_number_of_statements(submit_json):
    with capture_queries() as statements:
        submit_json(submissionId=SUBMISSION_ID)

    assert len(statements) == 8


def test_name_of_invisible_characters_is_refused(submit_json):
    assert submit_json(name="\u200b").json["fields"] == {"name": "Fill this in."}


@pytest.mark.parametrize("field_name", ["answers", "source"])
def test_null_optional_field_is_accepted(submit_json, field_name):
    assert submit_json(**{field_name: None}).status_code == 201
