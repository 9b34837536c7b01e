import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.contract.strategies import corrupt_bytes
from tests.contract.support import fuzz_settings
from tests.support.messages import deliver_email, get_reply_address

REPLY = b"""\
From: =?utf-8?q?Priya_R=C3=A1man?= <priya@example.com>
Subject: =?iso-8859-1?b?UmU6IGNhZuk=?=
Message-ID: <reply@example.com>
Content-Type: multipart/mixed; boundary="part"

--part
Content-Type: text/html; charset="iso-8859-1"
Content-Transfer-Encoding: quoted-printable

<table><tr><td style=3D"margin-left: 2em">Caf=E9</td></tr></table><ol start=3D"2"><li>One</ol>
<blockquote>On Monday, Dana wrote:</blockquote>
--part
Content-Type: image/png; name="plan.png"
Content-Disposition: attachment; filename*=utf-8''pl%C3%A1n.png
Content-Transfer-Encoding: base64

iVBORw0KGgo=
--part--
"""
BOUNCE = b"""\
From: MAILER-DAEMON@example.com
Auto-Submitted: auto-replied
Content-Type: multipart/report; report-type=delivery-status; boundary="part"

--part
Content-Type: message/delivery-status

Reporting-MTA: dns; mail.example.com

Final-Recipient: rfc822; priya@example.com
Action: failed
Status: 5.1.1

--part
Content-Type: message/rfc822

Message-ID: <original@mail.example.com>

Hello
--part--
"""


@pytest.mark.parametrize("original", [REPLY, BOUNCE], ids=["reply", "bounce"])
@fuzz_settings
@given(data=st.data())
def test_corrupt_email_is_accepted(lead, original, data):
    email = data.draw(corrupt_bytes(original))

    response = deliver_email(email, recipient=get_reply_address(lead))

    assert response.status_code == 200
