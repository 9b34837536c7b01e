from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory, MessageFactory, update_row
from tests.support.messages import deliver_reply, list_messages, send_message
from tests.support.plans import expire_pro
from tests.support.smtp_sink import get_text_body
from tests.support.tasks import run_periodic_task


@pytest.fixture
def staff_lead(staff):
    return LeadFactory(assignee=staff, name="Zoë Abbott")


def list_inbox_names(client, **query):
    conversations = client.get("/conversations", query_string=query).json["items"]
    return [conversation["lead"]["name"] for conversation in conversations]


def get_unread_count(client):
    return client.get("/conversations/unread-count").json["count"]


def mark_read(client, lead):
    return client.post(f"/leads/{lead.id}/messages/read")


def run_unread_email_task(clock, elapsed_minutes):
    clock.shift(timedelta(minutes=elapsed_minutes))
    run_periodic_task(TaskName.SEND_UNREAD_REPLY_EMAILS)


def test_history_pages_from_newest_to_oldest(owner_client, lead):
    for index, body in enumerate(["First", "Second", "Third"]):
        MessageFactory(lead=lead, body=body, sent_at=FROZEN_TIME + timedelta(minutes=index))
    path = f"/leads/{lead.id}/messages?limit=2"

    first_page = owner_client.get(path).json
    second_page = owner_client.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [message["body"] for message in first_page["items"]] == ["Third", "Second"]
    assert [message["body"] for message in second_page["items"]] == ["First"]


def test_staff_cannot_read_another_members_history(staff_client, lead):
    assert staff_client.get(f"/leads/{lead.id}/messages").status_code == 404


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


def test_marking_read_clears_marker_and_messages(owner_client, lead):
    deliver_reply(lead)

    mark_read(owner_client, lead)

    assert get_unread_count(owner_client) == 0
    assert list_messages(owner_client, lead)[0]["read"] is True


def test_marking_empty_conversation_read_is_204(owner_client, lead):
    assert mark_read(owner_client, lead).status_code == 204


def test_staff_lead_is_not_unread_for_owner(owner_client, staff_lead):
    deliver_reply(staff_lead)

    assert get_unread_count(owner_client) == 0
    assert owner_client.get("/conversations").json["items"][0]["isUnread"] is False


def test_owner_reading_staff_thread_leaves_it_unread(owner_client, staff_client, staff_lead):
    deliver_reply(staff_lead)

    mark_read(owner_client, staff_lead)

    assert get_unread_count(staff_client) == 1


def test_replies_unread_for_five_minutes_are_emailed_together(lead, smtp_sink, clock):
    deliver_reply(lead, "Wednesday works.")
    run_unread_email_task(clock, elapsed_minutes=4)
    deliver_reply(lead, "Or Thursday.")

    run_unread_email_task(clock, elapsed_minutes=1)

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "Priya Raman replied\n\nWednesday works.\n\nOr Thursday." in get_text_body(email)


def test_unread_reply_is_emailed_once(lead, smtp_sink, clock):
    deliver_reply(lead)
    run_unread_email_task(clock, elapsed_minutes=5)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert len(smtp_sink.emails) == 1


def test_read_reply_is_not_emailed(owner_client, lead, smtp_sink, clock):
    deliver_reply(lead)
    mark_read(owner_client, lead)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert smtp_sink.emails == []


def test_automatic_reply_is_not_emailed(lead, smtp_sink, clock):
    deliver_reply(lead, headers={"Auto-Submitted": "auto-replied"})

    run_unread_email_task(clock, elapsed_minutes=5)

    assert smtp_sink.emails == []


def test_owner_is_emailed_while_assignee_is_read_only(business, staff_lead, smtp_sink, clock):
    expire_pro(business)
    deliver_reply(staff_lead)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert [email["To"] for email in smtp_sink.emails] == ["dana@example.com"]


def test_reply_read_by_read_only_assignee_is_not_emailed(
    business, staff_client, staff_lead, smtp_sink, clock
):
    expire_pro(business)
    deliver_reply(staff_lead)
    mark_read(staff_client, staff_lead)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert smtp_sink.emails == []


def test_search_continues_on_the_next_page(owner, owner_client, clock):
    for name in ("Ana", "Ben", "Cy", "Dee"):
        deliver_reply(LeadFactory(assignee=owner, name=name), "Wednesday works.")
        clock.shift(timedelta(minutes=1))
    cursor = owner_client.get("/conversations?search=wednesday&limit=2").json["nextCursor"]

    names = list_inbox_names(owner_client, search="wednesday", limit=2, cursor=cursor)

    assert names == ["Ben", "Ana"]
