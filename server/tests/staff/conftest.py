import pytest

from tests.staff.support import send_invitation
from tests.support.plans import grant_pro
from tests.support.smtp_sink import extract_link_token


@pytest.fixture
def invitation(business, owner_client):
    """The JSON of an invited member with the address mina@example.com, in a business on Pro."""
    grant_pro(business)
    return send_invitation(owner_client).json


@pytest.fixture
def invitation_token(invitation, smtp_sink):
    return extract_link_token(smtp_sink.collect_emails(invitation["email"])[0])
