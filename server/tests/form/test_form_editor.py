import pytest

from tests.support.factories import BusinessFactory, FormFieldFactory

TEXT_FIELD = {"label": "Rooms", "type": "text"}
SELECT_FIELD = {"label": "Service", "type": "select"}


def save_form(client, fields, thank_you_text="Thanks."):
    return client.put("/form", json={"fields": fields, "thankYouText": thank_you_text})


def get_fields(client):
    return client.get("/form").json["fields"]


def test_staff_can_read_the_public_urls(staff_client):
    form = staff_client.get("/form").json

    assert form["shareUrl"] == "https://book.example.com/f/maple-cleaning"
    assert form["bookingPageUrl"] == "https://book.example.com/b/maple-cleaning"
    assert '<iframe src="https://book.example.com/embed/maple-cleaning"' in form["embedSnippet"]


def test_thank_you_text_is_saved(owner_client):
    save_form(owner_client, [], "We reply within a day.")

    assert owner_client.get("/form").json["thankYouText"] == "We reply within a day."


def test_new_field_is_saved(owner_client):
    save_form(owner_client, [{"label": "Move date", "type": "date", "required": True}])

    [field] = get_fields(owner_client)
    assert (field["label"], field["type"], field["required"]) == ("Move date", "date", True)


def test_reordered_fields_keep_their_ids(owner_client, create_field):
    first_id, second_id = str(create_field().id), str(create_field().id)

    save_form(owner_client, get_fields(owner_client)[::-1])

    assert [field["id"] for field in get_fields(owner_client)] == [second_id, first_id]


def test_omitted_field_is_deleted(owner_client, create_field):
    create_field()

    save_form(owner_client, [])

    assert get_fields(owner_client) == []


def test_field_of_another_business_is_not_changed(owner_client):
    foreign_field = FormFieldFactory(business_id=BusinessFactory().id, label="Budget")

    save_form(owner_client, [TEXT_FIELD | {"id": str(foreign_field.id)}])

    assert foreign_field.label == "Budget"


def test_blank_and_repeated_options_are_removed(owner_client):
    save_form(owner_client, [SELECT_FIELD | {"options": ["Deep ", "", "Weekly", "Deep"]}])

    assert get_fields(owner_client)[0]["options"] == ["Deep", "Weekly"]


def test_only_a_select_field_keeps_options(owner_client):
    save_form(owner_client, [TEXT_FIELD | {"options": ["Deep", "Weekly"]}])

    assert get_fields(owner_client)[0]["options"] == []


def test_only_a_text_field_can_be_the_address(owner_client):
    save_form(owner_client, [{"label": "Move date", "type": "date", "isAddress": True}])

    assert get_fields(owner_client)[0]["isAddress"] is False


@pytest.mark.parametrize(("field_count", "expected_status"), [(10, 200), (11, 422)])
def test_form_has_at_most_ten_custom_fields(owner_client, field_count, expected_status):
    assert save_form(owner_client, [TEXT_FIELD] * field_count).status_code == expected_status


def test_blank_label_is_a_field_error(owner_client):
    response = save_form(owner_client, [TEXT_FIELD, TEXT_FIELD | {"label": " "}])

    assert response.json["fields"] == {"fields.1.label": "Fill this in."}


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (["Deep"], "Add at least 2 choices."),
        ([str(number) for number in range(31)], "Use 30 choices or fewer."),
        (["Deep", "a" * 81], "Keep each choice to 80 characters or fewer."),
    ],
)
def test_invalid_options_are_a_field_error(owner_client, options, expected_message):
    response = save_form(owner_client, [SELECT_FIELD | {"options": options}])

    assert response.json["fields"] == {"fields.0.options": expected_message}
