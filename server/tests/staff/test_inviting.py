from datetime import timedelta

from tests.staff.support import preview_invitation, send_invitation
from tests.support.concurrency import run_concurrently
from tests.support.factories import OwnerFactory, update_row
from tests.support.plans import expire_pro, grant_pro
from tests.support.smtp_sink import extract_link_token, get_html_body, get_text_body


def resend_invitation(client, invitation):
    return client.post(f"/members/invitations/{invitation['id']}/resend")


def test_inviting_needs_pro(owner_client):
    response = send_invitation(owner_client)

    assert (response.status_code, response.json["code"]) == (402, "pro_required")


def test_invitation_lasts_seven_days(invitation):
    assert invitation["invitationExpiresAt"] == "2027-01-18T12:00:00Z"


def test_invited_member_gets_the_hours_of_the_owner(invitation, owner):
    assert invitation["hours"] == owner.hours


def test_email_subject_names_the_business(invitation, smtp_sink):
    [email] = smtp_sink.collect_emails("mina@example.com")

    assert email["Subject"] == "Join Maple Cleaning Co. on Porchlight"


def test_email_links_to_the_page_that_opens_the_app(invitation, smtp_sink):
    [email] = smtp_sink.collect_emails("mina@example.com")

    assert "https://book.example.com/open/invitation?token=" in get_text_body(email)


def test_business_name_stays_text_in_the_email(owner_client, business, smtp_sink):
    grant_pro(business)
    update_row(business, name="Søn & <b>")

    send_invitation(owner_client)

    [email] = smtp_sink.collect_emails("mina@example.com")
    assert "Søn &amp; &lt;b&gt;" in get_html_body(email)


def test_inviting_an_active_member_is_a_field_error(owner_client, staff):
    response = send_invitation(owner_client, " LUIS@example.com ")

    assert response.json["fields"] == {"email": "This person is already on your team."}


def test_inviting_does_not_reveal_membership_of_another_business(owner_client, business):
    grant_pro(business)
    OwnerFactory(email="mina@example.com")

    assert send_invitation(owner_client).status_code == 201


def test_concurrent_invitations_of_one_address_add_one_member(owner_client, business):
    grant_pro(business)

    run_concurrently(send_invitation, [owner_client] * 5)

    assert len(owner_client.get("/members").json["items"]) == 2


def test_invitations_and_resends_share_a_limit_of_twenty_an_hour(owner_client, invitation):
    statuses = [resend_invitation(owner_client, invitation).status_code for _ in range(20)]

    assert statuses == [200] * 19 + [429]


def test_resending_invalidates_the_earlier_link(owner_client, client, invitation, invitation_token):
    resend_invitation(owner_client, invitation)

    assert preview_invitation(client, invitation_token).status_code == 404


def test_resending_renews_an_expired_invitation(
    owner_client, client, business, invitation, smtp_sink, clock
):
    smtp_sink.collect_emails("mina@example.com")
    clock.shift(timedelta(days=8))
    grant_pro(business)

    resend_invitation(owner_client, invitation)

    token = extract_link_token(smtp_sink.collect_emails("mina@example.com")[-1])
    assert preview_invitation(client, token).status_code == 200


def test_resending_needs_pro(owner_client, business, invitation):
    expire_pro(business)

    assert resend_invitation(owner_client, invitation).status_code == 402


def test_resending_to_an_active_member_is_a_conflict(owner_client, staff):
    assert resend_invitation(owner_client, {"id": staff.id}).status_code == 409


def test_revoking_invalidates_the_link(owner_client, client, invitation, invitation_token):
    owner_client.delete(f"/members/{invitation['id']}")

    assert preview_invitation(client, invitation_token).status_code == 404
