import pytest

from tests.support.factories import BookingFactory, LeadFactory, update_row
from tests.support.pages import get_text, list_texts, select_elements


def test_page_selects_first_date_after_minimum_notice(client, link_url):
    response = client.get(link_url)

    assert get_text(response, "[aria-current]") == "Tue 12"


def test_week_links_only_available_dates(client, link_url):
    response = client.get(link_url)

    assert list_texts(response, ".day[href]") == ["Tue 12", "Wed 13", "Thu 14", "Fri 15"]


def test_minimum_notice_hides_earlier_slots(client, link_url, business):
    update_row(business, minimum_notice_hours=8)

    response = client.get(link_url)

    assert list_texts(response, ".slot") == ["3:00 PM", "4:00 PM"]


def test_booking_window_hides_later_dates(client, link_url, business):
    update_row(business, booking_window_days=2)

    response = client.get(link_url)

    assert list_texts(response, "nav a[href]") == ["Tue 12", "Wed 13"]


def test_booked_slot_is_hidden(client, link_url, owner):
    BookingFactory(lead=LeadFactory(assignee=owner))

    response = client.get(link_url)

    assert list_texts(response, ".slot")[:2] == ["9:00 AM", "11:00 AM"]


def test_later_dates_link_opens_next_week(client, link_url):
    [link] = select_elements(client.get(link_url), "[aria-label='Later dates']")

    response = client.get(link["href"])

    assert get_text(response, "[aria-current]") == "Mon 18"


@pytest.mark.parametrize(
    ("query", "expected_date"),
    [
        ("date=2027-01-16", "Mon 18"),
        ("date=9999-12-31", "Mon 8"),
        ("date=tomorrow", "Tue 12"),
        ("start=0001-01-01T00:00:00Z", "Tue 12"),
    ],
)
def test_unavailable_date_falls_back_to_available_date(client, link_url, query, expected_date):
    response = client.get(f"{link_url}&{query}")

    assert get_text(response, "[aria-current]") == expected_date


def test_page_without_slots_says_how_to_reach_business(client, link_url, owner):
    update_row(owner, hours={weekday: [] for weekday in owner.hours})

    response = client.get(link_url)

    assert get_text(response, "main") == (
        "No times are open right now "
        "To arrange one, contact Maple Cleaning Co., or reply to any email from them."
    )


def test_page_loads_no_script_despite_tag_manager(client, link_url, business):
    update_row(business, gtm_id="GTM-AB12CD")

    response = client.get(link_url)

    assert select_elements(response, "script, iframe") == []


def test_page_sends_token_page_headers(client, link_url):
    headers = client.get(link_url).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Cross-Origin-Opener-Policy"] == "same-origin"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_markup_in_name_stays_text(client, link_url, lead):
    update_row(lead, name="<b>O'Brien</b> & Søn")

    response = client.get(link_url)

    assert get_text(response, ".subheading").startswith("Hi <b>O'Brien</b>,")
