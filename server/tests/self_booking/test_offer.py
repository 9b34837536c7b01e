import pytest

from tests.self_booking.support import TUESDAY_10_AM, list_bookings
from tests.support.factories import update_row
from tests.support.form import CUSTOMER, LEADS_PATH
from tests.support.pages import get_text, list_texts, select_elements


@pytest.fixture
def self_booking(business):
    update_row(business, is_self_booking_enabled=True, self_booking_duration_minutes=30)


def submit_form(client, source="link"):
    return client.post(LEADS_PATH, data=CUSTOMER | {"source": source})


def create_offer_url(client):
    return select_elements(submit_form(client), ".scheduling-offer .button")[0]["href"]


@pytest.mark.usefixtures("business")
def test_thank_you_page_offers_no_slots_by_default(client):
    response = submit_form(client)

    assert get_text(response, "h1") == "Thanks, Priya"
    assert list_texts(response, ".scheduling-offer") == []


@pytest.mark.usefixtures("self_booking")
def test_thank_you_page_offers_first_slots_of_next_two_dates(client):
    response = submit_form(client)

    assert list_texts(response, ".slot-grid") == [
        "Tue, Jan 12 9:00 AM 10:00 AM 11:00 AM",
        "Wed, Jan 13 9:00 AM 10:00 AM 11:00 AM",
    ]


@pytest.mark.usefixtures("self_booking")
def test_customer_who_ignores_offer_is_new_lead(client, owner_client):
    submit_form(client)

    assert owner_client.get("/leads/counts").json["new"] == 1


@pytest.mark.usefixtures("self_booking")
def test_thank_you_page_omits_offer_without_free_slots(client, owner):
    update_row(owner, hours={weekday: [] for weekday in owner.hours})

    response = submit_form(client)

    assert list_texts(response, ".scheduling-offer") == []


@pytest.mark.usefixtures("self_booking")
def test_offered_slot_is_preselected_on_scheduling_page(client):
    slot_url = select_elements(submit_form(client), "a.slot")[4]["href"]

    response = client.get(slot_url)

    assert get_text(response, "[checked] + label + button") == "Book Wed, Jan 13 at 10:00 AM"


@pytest.mark.usefixtures("self_booking")
def test_embedded_offer_opens_top_level_page(client):
    response = submit_form(client, source="embed")

    targets = {link["target"] for link in select_elements(response, ".scheduling-offer a")}
    assert targets == {"_blank"}


@pytest.mark.usefixtures("self_booking")
def test_booking_from_offer_has_owners_title_and_duration(client, owner_client):
    client.post(create_offer_url(client), data={"start": TUESDAY_10_AM})

    [booking] = list_bookings(owner_client)
    assert (booking["title"], booking["end"]) == ("Quote visit", "2027-01-12T15:30:00Z")


@pytest.mark.usefixtures("self_booking")
def test_offer_follows_reassigned_lead(client, owner_client, staff):
    offer_url = create_offer_url(client)
    [lead] = owner_client.get("/leads").json["items"]
    owner_client.patch(f"/leads/{lead['id']}", json={"assigneeId": staff.id})

    client.post(offer_url, data={"start": TUESDAY_10_AM})

    assert list_bookings(owner_client)[0]["member"]["name"] == "Luis Ortega"


@pytest.mark.usefixtures("self_booking")
def test_disabling_self_booking_expires_offer(client, business):
    offer_url = create_offer_url(client)

    update_row(business, is_self_booking_enabled=False)

    assert client.get(offer_url).status_code == 410
