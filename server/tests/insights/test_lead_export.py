import csv
import io

import pytest

from porchlight.models import ArchiveReason
from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory


def export_rows(client):
    text = client.get("/leads/export").data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def build_answer(label, value):
    return {"label": label, "type": "text", "value": value}


def test_export_starts_with_a_byte_order_mark(owner_client):
    assert owner_client.get("/leads/export").data.startswith(b"\xef\xbb\xbf")


def test_received_time_is_in_the_business_time_zone(owner_client, lead):
    [row] = export_rows(owner_client)

    assert row["Received"] == "2027-01-11 07:00"


def test_each_answer_label_has_a_column(owner, owner_client):
    LeadFactory(assignee=owner, answers=[build_answer("Rooms", "3")])
    LeadFactory(assignee=owner, answers=[build_answer("Pets", 'A dog,\n"Rex"')])

    rows = export_rows(owner_client)

    assert {(row["Rooms"], row["Pets"]) for row in rows} == {("3", ""), ("", 'A dog,\n"Rex"')}


def test_campaign_and_click_id_are_exported(owner, owner_client):
    LeadFactory(assignee=owner, utm={"utm_campaign": "winter", "gclid": "abc"})

    [row] = export_rows(owner_client)

    assert (row["utm_campaign"], row["gclid"]) == ("winter", "abc")


@pytest.mark.parametrize(
    ("attribute", "value", "expected_cell"),
    [
        ("name", "=1+1", "'=1+1"),
        ("name", "@SUM(A1)", "'@SUM(A1)"),
        ("name", "李 O'Brien & Søn", "李 O'Brien & Søn"),
        ("phone", "+15550100142", "'+15550100142"),
        ("phone", "07700900142", "'07700900142"),
        ("phone", "(555) 010-0142", "(555) 010-0142"),
        ("notes", "3/4", "'3/4"),
    ],
)
def test_spreadsheet_shows_customer_text_as_text(
    owner, owner_client, attribute, value, expected_cell
):
    LeadFactory(assignee=owner, **{attribute: value})

    [row] = export_rows(owner_client)

    assert row[attribute.capitalize()] == expected_cell


def test_archived_lead_is_exported_with_its_reason(owner, owner_client):
    LeadFactory(assignee=owner, archived_at=FROZEN_TIME, archive_reason=ArchiveReason.LOST)

    [row] = export_rows(owner_client)

    assert row["Archived as"] == "Lost"


def test_deleted_lead_is_not_exported(owner, owner_client):
    LeadFactory(assignee=owner, deleted_at=FROZEN_TIME)

    assert export_rows(owner_client) == []


def test_address_answer_gets_no_second_column(owner, owner_client):
    LeadFactory(
        assignee=owner, address="4 Mill Lane", answers=[build_answer("Where?", "4 Mill Lane")]
    )

    [row] = export_rows(owner_client)

    assert "Where?" not in row
