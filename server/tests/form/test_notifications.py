from datetime import timedelta

import pytest

from tests.support.events import capture_events
from tests.support.factories import update_row
from tests.support.form import SUBMISSION_ID, get_only_lead
from tests.support.notifications import list_notification_titles
from tests.support.smtp_sink import get_html_body, get_text_body


def test_owner_receives_the_lead_created_event(submit_json, owner):
    with capture_events(owner) as events:
        submit_json()

    assert {"type": "lead.created", "leadId": str(get_only_lead().id)} in events


def test_owner_is_notified_once_of_a_repeated_submission(submit_json, owner):
    submit_json(submissionId=SUBMISSION_ID)
    submit_json(submissionId=SUBMISSION_ID)

    assert list_notification_titles(owner) == ["New request from Priya Raman"]


def test_new_lead_email_lists_the_answers(submit_json, create_field, smtp_sink):
    submit_json(answers={str(create_field(label="Rooms").id): "Three"})

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "Rooms: Three" in get_text_body(email)


def test_new_lead_email_links_to_the_lead(submit_json, smtp_sink):
    submit_json()

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert f"https://book.example.com/open/leads/{get_only_lead().id}" in get_text_body(email)


def test_reply_to_the_new_lead_email_goes_to_the_customer(submit_json, smtp_sink):
    submit_json()

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert email["Reply-To"] == "priya@example.com"


def test_unverified_owner_is_emailed_no_customer_details(submit_json, owner, smtp_sink):
    update_row(owner.user, is_email_verified=False)

    submit_json()

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "priya" not in email.as_string().lower()


@pytest.mark.parametrize(
    ("name", "expected_subject"),
    [
        ("O'Brien & Søn <b>", "New request from O'Brien & Søn <b>"),
        ("李", "New request from 李"),
        ("Ann\r\nBcc: eve@example.com", "New request from Ann Bcc: eve@example.com"),
    ],
)
def test_name_stays_text_in_the_subject(submit_json, smtp_sink, name, expected_subject):
    submit_json(name=name)

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert email["Subject"] == expected_subject


def test_name_stays_text_in_the_html_email(submit_json, smtp_sink):
    submit_json(name="O'Brien & Søn <b>")

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "O'Brien &amp; Søn &lt;b&gt;</h1>" in get_html_body(email)


def test_acknowledgement_holds_only_the_thank_you_text(submit_json, business, smtp_sink):
    update_row(business, thank_you_text="We reply within a day.")

    submit_json()

    [email] = smtp_sink.collect_emails("priya@example.com")
    assert get_text_body(email) == "We reply within a day.\n\n-- \nMaple Cleaning Co.\n"


def test_reply_to_the_acknowledgement_goes_to_the_conversation(submit_json, smtp_sink):
    submit_json()

    [email] = smtp_sink.collect_emails("priya@example.com")
    assert email["Reply-To"] == f"reply+{get_only_lead().reply_token}@mail.example.com"


def test_acknowledgement_leaves_the_lead_new(submit_json, smtp_sink):
    submit_json()

    smtp_sink.collect_emails("priya@example.com")

    assert get_only_lead().stage == "new"


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (24, 2)])
def test_address_is_acknowledged_at_most_once_a_day(
    submit_json, smtp_sink, clock, elapsed_hours, expected_count
):
    submit_json()
    clock.shift(timedelta(hours=elapsed_hours))

    submit_json(email="Priya@Example.com")

    assert len(smtp_sink.collect_emails("priya@example.com")) == expected_count


def test_no_acknowledgement_is_sent_when_disabled(submit_json, business, smtp_sink):
    update_row(business, is_acknowledgement_enabled=False)

    submit_json()

    assert smtp_sink.collect_emails("priya@example.com") == []
