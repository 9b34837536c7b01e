import pytest

from tests.support.images import HEIC_PHOTO, encode_image
from tests.support.messages import build_raw_email, build_reply, deliver_email, list_messages

PNG_PHOTO = encode_image(image_format="PNG")


@pytest.fixture
def receive_file(owner_client, lead):
    """Return a function that delivers an email with one file, and returns its attachment."""

    def deliver_file(data=b"%PDF-1.7", content_type="application/pdf", filename="plan.pdf"):
        email = build_reply(lead, "")
        email.add_attachment(data, *content_type.split("/"), filename=filename)
        deliver_email(email)
        return list_messages(owner_client, lead)[0]["attachments"][0]

    return deliver_file


def test_text_around_inline_photo_is_kept_with_photo(owner_client, lead):
    email = build_reply(lead, "Here is the oven.")
    email.add_attachment(PNG_PHOTO, "image", "png", disposition="inline")
    email.add_attachment("The hob is the same.", disposition="inline")

    deliver_email(email)

    [message] = list_messages(owner_client, lead)
    assert message["body"] == "Here is the oven.\n\nThe hob is the same."
    assert [attachment["filename"] for attachment in message["attachments"]] == ["attachment.png"]


def test_photo_inside_html_alternative_is_kept(owner_client, lead):
    email = build_reply(lead, "The oven: [cid:oven]")
    email.add_alternative('<p>The oven: <img src="cid:oven"></p>', subtype="html")
    email.get_body(("html",)).add_related(PNG_PHOTO, "image", "png", cid="<oven>")

    deliver_email(email)

    [message] = list_messages(owner_client, lead)
    assert (message["body"], len(message["attachments"])) == ("The oven:", 1)


def test_photo_alone_is_previewed_as_attachment(owner_client, receive_file):
    receive_file(PNG_PHOTO, "image/png", "oven.png")

    [conversation] = owner_client.get("/conversations").json["items"]

    assert conversation["lastMessage"]["preview"] == "Sent an attachment"


def test_attached_email_becomes_file(owner_client, lead):
    email = build_reply(lead, "See this quote.")
    email.add_attachment(build_reply(lead, "We charge $200."))

    deliver_email(email)

    [message] = list_messages(owner_client, lead)
    assert message["body"] == "See this quote."
    assert message["attachments"][0]["contentType"] == "message/rfc822"


@pytest.mark.parametrize(
    ("header", "body"),
    [
        ('Content-Disposition: attachment; filename="=?utf-7?q?+2AA-?="', "Plan"),
        ("Content-Type: message/rfc822", "Content-Type: multipart/mixed; boundary=a\n\né"),
    ],
    ids=["filename", "attached_email"],
)
def test_malformed_attachment_is_kept(owner_client, lead, header, body):
    deliver_email(build_raw_email(lead, header, body.encode()))

    assert len(list_messages(owner_client, lead)[0]["attachments"]) == 1


def test_download_returns_original_bytes(owner_client, receive_file):
    attachment = receive_file(b"%PDF-1.7")

    assert owner_client.get(f"/attachments/{attachment['id']}").data == b"%PDF-1.7"


def test_photo_is_recognized_by_its_bytes(receive_file):
    attachment = receive_file(PNG_PHOTO, "application/octet-stream")

    assert (attachment["contentType"], attachment["isImage"]) == ("image/png", True)


def test_heic_photo_is_converted_to_jpeg(receive_file):
    attachment = receive_file(HEIC_PHOTO, "image/heic", "kitchen.heic")

    assert (attachment["filename"], attachment["contentType"]) == ("kitchen.jpg", "image/jpeg")


@pytest.mark.parametrize("content_type", ["text/html", "image/svg+xml", "image/png"])
def test_markup_is_served_as_inert_download(owner_client, receive_file, content_type):
    attachment = receive_file(b"<script>alert(1)</script>", content_type, "page.html")

    response = owner_client.get(f"/attachments/{attachment['id']}")

    assert response.content_type == "application/octet-stream"
    assert response.headers["Content-Disposition"] == "attachment; filename=page.html"


@pytest.mark.parametrize(
    ("filename", "expected_filename"),
    [("../../plan.pdf", "_.._plan.pdf"), ("..", "attachment.pdf"), ("Küche.pdf", "Küche.pdf")],
)
def test_filename_is_safe_to_save(receive_file, filename, expected_filename):
    assert receive_file(filename=filename)["filename"] == expected_filename
