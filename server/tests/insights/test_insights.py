from datetime import datetime, timedelta

import pytest

from porchlight.models import ArchiveReason, BookingStatus, LeadSource, Stage
from tests.support.clock import FROZEN_TIME
from tests.support.factories import BookingFactory, LeadFactory


def fetch_insights(client, day_count=7):
    return client.get(f"/insights?dayCount={day_count}").json


def create_lead_at(owner, instant):
    LeadFactory(assignee=owner, created_at=datetime.fromisoformat(instant))


def get_nonzero_days(insights):
    return {day["date"]: day["leadCount"] for day in insights["days"] if day["leadCount"]}


def test_rate_and_median_are_null_without_leads(owner_client):
    insights = fetch_insights(owner_client)

    assert (insights["conversionRate"], insights["medianFirstResponseSeconds"]) == (None, None)


@pytest.mark.parametrize(
    ("day_count", "expected_first_date"),
    [(7, "2027-01-05"), (30, "2026-12-13"), (90, "2026-10-14")],
)
def test_period_ends_today(owner_client, day_count, expected_first_date):
    days = fetch_insights(owner_client, day_count)["days"]

    assert (days[0]["date"], days[-1]["date"]) == (expected_first_date, "2027-01-11")


def test_period_starts_at_local_midnight(owner, owner_client):
    create_lead_at(owner, "2027-01-05T04:59:59Z")
    create_lead_at(owner, "2027-01-05T05:00:00Z")

    assert fetch_insights(owner_client)["leadCount"] == 1


def test_days_follow_the_time_zone_across_a_dst_transition(owner, owner_client, clock):
    clock.move_to(datetime.fromisoformat("2027-03-16T12:00:00Z"))
    create_lead_at(owner, "2027-03-14T04:30:00Z")
    create_lead_at(owner, "2027-03-15T04:30:00Z")

    assert get_nonzero_days(fetch_insights(owner_client)) == {"2027-03-13": 1, "2027-03-15": 1}


def test_conversion_rate_is_booked_leads_over_all_leads(owner, owner_client):
    LeadFactory.create_batch(3, assignee=owner)
    LeadFactory(assignee=owner, stage=Stage.BOOKED)

    assert fetch_insights(owner_client)["conversionRate"] == 0.25


def test_lead_with_two_bookings_counts_once(owner_client, lead):
    booking = BookingFactory(lead=lead)
    BookingFactory(lead=lead, start=booking.end)

    assert fetch_insights(owner_client)["bookedCount"] == 1


def test_dismissed_booking_does_not_count(owner_client, lead):
    BookingFactory(lead=lead, status=BookingStatus.DISMISSED)

    assert fetch_insights(owner_client)["bookedCount"] == 0


def test_median_first_response_ignores_unanswered_leads(owner, owner_client):
    created_at = FROZEN_TIME - timedelta(days=1)
    LeadFactory(assignee=owner, created_at=created_at)
    for minutes in (2, 10, 20, 600):
        responded_at = created_at + timedelta(minutes=minutes)
        LeadFactory(assignee=owner, created_at=created_at, first_response_at=responded_at)

    assert fetch_insights(owner_client)["medianFirstResponseSeconds"] == 900


def test_waiting_count_is_the_open_new_leads(owner, owner_client):
    LeadFactory(assignee=owner)
    LeadFactory(assignee=owner, stage=Stage.CONTACTED)
    LeadFactory(assignee=owner, archived_at=FROZEN_TIME, archive_reason=ArchiveReason.LOST)

    assert fetch_insights(owner_client)["waitingCount"] == 1


@pytest.mark.parametrize(
    ("attributes", "expected_count"),
    [
        ({"archive_reason": ArchiveReason.SPAM}, 0),
        ({"deleted_at": FROZEN_TIME}, 0),
        ({"archive_reason": ArchiveReason.LOST}, 1),
    ],
)
def test_only_spam_and_deleted_leads_are_excluded(owner, owner_client, attributes, expected_count):
    LeadFactory(assignee=owner, **attributes)

    assert fetch_insights(owner_client)["leadCount"] == expected_count


def test_leads_of_another_business_are_excluded(owner_client):
    LeadFactory()

    assert fetch_insights(owner_client)["leadCount"] == 0


def test_sources_are_sorted_by_bookings(owner, owner_client):
    LeadFactory.create_batch(2, assignee=owner, source=LeadSource.LINK)
    LeadFactory(assignee=owner, source=LeadSource.PAGE, stage=Stage.BOOKED)

    assert fetch_insights(owner_client)["sources"] == [
        {"source": "page", "leadCount": 1, "bookedCount": 1},
        {"source": "link", "leadCount": 2, "bookedCount": 0},
    ]


def test_campaigns_are_grouped_without_case(owner, owner_client):
    LeadFactory(assignee=owner, utm={"utm_source": "Google", "utm_campaign": "Winter"})
    LeadFactory(
        assignee=owner,
        utm={"utm_source": "google", "utm_campaign": "winter"},
        stage=Stage.BOOKED,
        source=LeadSource.PAGE,
    )

    assert fetch_insights(owner_client)["campaigns"] == [
        {"source": "google", "campaign": "winter", "leadCount": 2, "bookedCount": 1}
    ]


@pytest.mark.parametrize(
    ("utm", "expected_source"),
    [
        ({"gclid": "abc"}, "Google Ads"),
        ({"wbraid": "abc"}, "Google Ads"),
        ({"gclid": "abc", "utm_source": "newsletter"}, "newsletter"),
        ({"fbclid": "abc"}, None),
        (None, None),
    ],
)
def test_google_click_id_without_utm_source_is_google_ads(
    owner, owner_client, utm, expected_source
):
    LeadFactory(assignee=owner, utm=utm)

    [campaign] = fetch_insights(owner_client)["campaigns"]

    assert campaign["source"] == expected_source


def test_unsupported_day_count_is_a_field_error(owner_client):
    assert fetch_insights(owner_client, 8)["fields"] == {"dayCount": "Choose one of 7, 30 or 90."}
