import pytest

from porchlight.models import FieldType
from tests.support.factories import update_row
from tests.support.form import get_only_lead, list_leads
from tests.support.pages import get_input_value

EMPTY_FORM = {"fields": [], "thankYouText": "Thanks."}


@pytest.fixture
def load_snapshot(client):
    return lambda: get_input_value(client.get("/f/maple-cleaning"), "snapshot")


def test_answers_are_stored_with_their_labels_in_form_order(submit_json, create_field):
    rooms = create_field(label="Rooms")
    move_date = create_field(label="Move date", type=FieldType.DATE)

    submit_json(answers={str(move_date.id): "2027-02-01", str(rooms.id): "3"})

    assert get_only_lead().answers == [
        {"label": "Rooms", "type": "text", "value": "3"},
        {"label": "Move date", "type": "date", "value": "2027-02-01"},
    ]


def test_blank_optional_answer_is_not_stored(submit_json, create_field):
    submit_json(answers={str(create_field().id): " "})

    assert get_only_lead().answers == []


def test_address_field_fills_the_address(submit_json, create_field):
    submit_json(answers={str(create_field(is_address=True).id): "12 High Street"})

    assert get_only_lead().address == "12 High Street"


@pytest.mark.parametrize(
    ("definition", "value", "expected_message"),
    [
        ({"required": True}, " ", "Fill this in."),
        ({}, "a" * 2001, "Use 2,000 characters or fewer."),
        ({"type": FieldType.SELECT, "options": ["Deep"]}, "Light", "Choose one from the list."),
        ({"type": FieldType.DATE}, "2027-02-30", "Enter a full date, with a four-digit year."),
    ],
    ids=["required", "too-long", "unknown-option", "impossible-date"],
)
def test_invalid_answer_is_a_field_error(
    submit_json, create_field, definition, value, expected_message
):
    field = create_field(**definition)

    response = submit_json(answers={str(field.id): value})

    assert response.json["fields"] == {f"answers.{field.id}": expected_message}


def test_browser_line_break_counts_as_one_character(submit_form, create_field):
    field = create_field(type=FieldType.LONGTEXT)

    submit_form(**{f"answers.{field.id}": "a" * 1998 + "\r\nb"})

    assert len(get_only_lead().answers[0]["value"]) == 2000


def test_json_answer_to_an_unknown_field_is_kept(submit_json):
    submit_json(answers={"removed-field": "A dog"})

    assert get_only_lead().answers == [
        {"label": "Other details", "type": "longtext", "value": "A dog"}
    ]


def test_editing_the_form_leaves_earlier_leads_unchanged(submit_json, create_field, owner_client):
    submit_json(answers={str(create_field(label="Pets").id): "A dog"})

    owner_client.put("/form", json=EMPTY_FORM)

    assert get_only_lead().answers == [{"label": "Pets", "type": "text", "value": "A dog"}]


def test_field_renamed_during_entry_keeps_the_label_that_was_shown(
    submit_form, create_field, load_snapshot
):
    field = create_field(label="Pets")
    snapshot = load_snapshot()
    update_row(field, label="Budget")

    submit_form(snapshot=snapshot, **{f"answers.{field.id}": "A dog"})

    assert get_only_lead().answers == [{"label": "Pets", "type": "text", "value": "A dog"}]


def test_option_removed_during_entry_is_accepted(submit_form, create_field, load_snapshot):
    field = create_field(type=FieldType.SELECT, options=["Deep", "Weekly"])
    snapshot = load_snapshot()
    update_row(field, options=["Weekly", "Carpet"])

    submit_form(snapshot=snapshot, **{f"answers.{field.id}": "Deep"})

    assert get_only_lead().answers[0]["value"] == "Deep"


def test_required_field_added_during_entry_is_not_enforced(
    submit_form, create_field, load_snapshot
):
    snapshot = load_snapshot()
    create_field(required=True)

    submit_form(snapshot=snapshot)

    assert len(list_leads()) == 1


def test_error_page_keeps_the_answer_to_a_field_deleted_during_entry(
    submit_form, create_field, load_snapshot, owner_client
):
    input_name = f"answers.{create_field().id}"
    snapshot = load_snapshot()
    owner_client.put("/form", json=EMPTY_FORM)

    response = submit_form(snapshot=snapshot, email="", **{input_name: "A dog"})

    assert get_input_value(response, input_name) == "A dog"


def test_invalid_snapshot_falls_back_to_the_current_fields(submit_form, create_field):
    create_field(required=True)

    assert submit_form(snapshot="W10.invalid").status_code == 422
