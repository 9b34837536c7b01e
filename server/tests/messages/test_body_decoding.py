import pytest

from tests.support.messages import (
    build_raw_email,
    deliver_email,
    deliver_reply,
    list_message_bodies,
)


def test_email_without_body_shows_subject(owner_client, lead):
    deliver_reply(lead, "", headers={"Subject": "Café at 10 is fine"})

    assert list_message_bodies(owner_client, lead) == ["Café at 10 is fine"]


@pytest.mark.parametrize(
    ("charset", "body", "expected_body"),
    [
        ("ISO-8859-1", b"D\xe9j\xe0 vu \x93ok\x94", "Déjà vu “ok”"),
        ("Big5", "星期二可以".encode("big5"), "星期二可以"),
        ("ISO-2022-JP", "火曜日".encode("iso-2022-jp"), "火曜日"),
        ("unknown-8bit", b"Gr\xfc\xdfe", "Grüße"),
        ("base64", b"Tuesday", "Tuesday"),
        ("utf-8", b"Tues\x00day", "Tuesday"),
    ],
)
def test_body_is_readable_in_any_charset(owner_client, lead, charset, body, expected_body):
    deliver_email(build_raw_email(lead, f"Content-Type: text/plain; charset={charset}", body))

    assert list_message_bodies(owner_client, lead) == [expected_body]


@pytest.mark.parametrize(
    "header",
    [
        "Content-Type: multipart/mixed",
        "Content-Type: multipart/mixed; boundary=missing",
        "Content-Type: text/plain; charset*=a; charset*0=b",
        "Content-Type: text/plain; charset*=idna''%FF",
        "Content-Transfer-Encoding: unknown",
        'From: "<@\x00é',
        "Message-ID: <[\x00",
    ],
)
def test_malformed_header_keeps_body(owner_client, lead, header):
    deliver_email(build_raw_email(lead, header, b"Tuesday works"))

    assert list_message_bodies(owner_client, lead) == ["Tuesday works"]
