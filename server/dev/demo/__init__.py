"""The demo business. Its people and requests are fictional."""

from sqlalchemy import select

from dev.demo.bookings import add_bookings
from dev.demo.business import DEMO_SLUG, add_business
from dev.demo.conversations import add_conversations
from dev.demo.history import add_history
from dev.demo.leads import add_leads
from porchlight.models import Business, db


def seed_demo_business() -> None:
    """Create the demo business, unless it exists."""
    if db.session.scalar(select(Business.id).where(Business.slug == DEMO_SLUG)):
        return
    members = add_business()
    leads = add_leads(members)
    add_conversations(leads)
    add_bookings(leads)
    add_history(members)
    db.session.commit()
