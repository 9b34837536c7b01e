from datetime import timedelta

import pytest

from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory, MessageFactory, update_row
from tests.support.messages import (
    deliver_reply,
    list_messages,
    mark_conversation_read,
    send_message,
)


def list_inbox_names(client, **query):
    conversations = client.get("/conversations", query_string=query).json["items"]
    return [conversation["lead"]["name"] for conversation in conversations]


def get_unread_count(client):
    return client.get("/conversations/unread-count").json["count"]


def test_history_pages_from_newest_to_oldest(owner_client, lead):
    for index, body in enumerate(["First", "Second", "Third"]):
        MessageFactory(lead=lead, body=body, sent_at=FROZEN_TIME + timedelta(minutes=index))
    path = f"/leads/{lead.id}/messages?limit=2"

    first_page = owner_client.get(path).json
    second_page = owner_client.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [message["body"] for message in first_page["items"]] == ["Third", "Second"]
    assert [message["body"] for message in second_page["items"]] == ["First"]


def test_inbox_is_sorted_by_last_message(owner_client, lead, staff_lead, clock):
    send_message(owner_client, lead)
    clock.shift(timedelta(minutes=1))
    send_message(owner_client, staff_lead)
    clock.shift(timedelta(minutes=1))

    deliver_reply(lead)

    assert list_inbox_names(owner_client) == ["Priya Raman", "Zoë Abbott"]


def test_inbox_previews_last_message_on_one_line(owner_client, lead):
    deliver_reply(lead, "Wednesday works.\n\nThanks")

    [conversation] = owner_client.get("/conversations").json["items"]

    assert conversation["lastMessage"]["preview"] == "Wednesday works. Thanks"


def test_inbox_omits_deleted_lead(owner_client, lead):
    deliver_reply(lead)

    update_row(lead, deleted_at=FROZEN_TIME)

    assert list_inbox_names(owner_client) == []


def test_staff_inbox_holds_only_assigned_leads(staff_client, lead, staff_lead):
    deliver_reply(lead)
    deliver_reply(staff_lead)

    assert list_inbox_names(staff_client) == ["Zoë Abbott"]


@pytest.mark.parametrize("search", ["zoe", "OVEN", "100%"])
def test_search_matches_customer_or_message(owner_client, lead, staff_lead, search):
    deliver_reply(lead, "About 100 square feet.")
    deliver_reply(staff_lead, "The oven, 100%.")

    assert list_inbox_names(owner_client, search=search) == ["Zoë Abbott"]


def test_search_omits_other_businesses(owner_client):
    deliver_reply(LeadFactory(), "The oven.")

    assert list_inbox_names(owner_client, search="oven") == []


def test_unread_filter_omits_read_conversations(owner, owner_client, lead):
    send_message(owner_client, LeadFactory(assignee=owner))
    deliver_reply(lead)

    assert list_inbox_names(owner_client, isUnread="true") == ["Priya Raman"]


def test_unread_count_counts_conversations(owner_client, lead):
    deliver_reply(lead)
    deliver_reply(lead)

    assert get_unread_count(owner_client) == 1


def test_marking_read_clears_unread_count(owner_client, lead):
    deliver_reply(lead)

    mark_conversation_read(owner_client, lead)

    assert get_unread_count(owner_client) == 0


def test_marking_read_updates_messages(owner_client, lead):
    deliver_reply(lead)

    mark_conversation_read(owner_client, lead)

    assert list_messages(owner_client, lead)[0]["read"] is True


def test_marking_empty_conversation_read_is_204(owner_client, lead):
    assert mark_conversation_read(owner_client, lead).status_code == 204


def test_staff_lead_is_not_unread_for_owner(owner_client, staff_lead):
    deliver_reply(staff_lead)

    assert get_unread_count(owner_client) == 0
    assert owner_client.get("/conversations").json["items"][0]["isUnread"] is False


def test_owner_reading_staff_thread_leaves_it_unread(owner_client, staff_client, staff_lead):
    deliver_reply(staff_lead)

    mark_conversation_read(owner_client, staff_lead)

    assert get_unread_count(staff_client) == 1


def test_search_continues_on_the_next_page(owner, owner_client, clock):
    for name in ("Ana", "Ben", "Cy", "Dee"):
        deliver_reply(LeadFactory(assignee=owner, name=name), "Wednesday works.")
        clock.shift(timedelta(minutes=1))
    cursor = owner_client.get("/conversations?search=wednesday&limit=2").json["nextCursor"]

    names = list_inbox_names(owner_client, search="wednesday", limit=2, cursor=cursor)

    assert names == ["Ben", "Ana"]
