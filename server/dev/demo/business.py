from datetime import timedelta

from sqlalchemy import delete

from porchlight.clock import get_current_time
from porchlight.models import (
    Business,
    FieldType,
    FormField,
    Member,
    MemberStatus,
    Role,
    Subscription,
    User,
    db,
)
from porchlight.operations.accounts.passwords import hash_password

DEMO_SLUG = "maple-cleaning"
DEMO_PASSWORD = "porchlight-demo"
DEMO_MEMBERS = [
    ("Dana Reyes", "dana@example.com", Role.OWNER),
    ("Luis Ortega", "luis@example.com", Role.STAFF),
    ("Mina Park", "mina@example.com", Role.STAFF),
]
SERVICE_NAMES = [
    "Weekly clean",
    "Deep clean",
    "Move-out clean",
    "After-builders clean",
    "Carpet clean",
]
FULL_DAY = [["09:00", "17:00"]]
DEMO_HOURS = {
    "mon": FULL_DAY,
    "tue": FULL_DAY,
    "wed": [["09:00", "13:00"], ["14:00", "17:00"]],
    "thu": FULL_DAY,
    "fri": FULL_DAY,
    "sat": [["09:00", "15:00"]],
    "sun": [],
}


def add_business() -> dict[str, Member]:
    """Add the business in its Pro trial, and return its members by first name."""
    business = Business(
        name="Maple Cleaning Co.",
        slug=DEMO_SLUG,
        timezone="America/New_York",
        slot_minutes=60,
        phone="(555) 010-0100",
        subscription=Subscription(trial_ends_at=get_current_time() + timedelta(days=5)),
        form_fields=[
            FormField(order=0, label="Service", type=FieldType.SELECT, options=SERVICE_NAMES),
            FormField(order=1, label="Anything we should know?", type=FieldType.LONGTEXT),
            FormField(order=2, label="Address", type=FieldType.TEXT, is_address=True),
        ],
    )
    members = {
        name.split()[0]: _add_member(business, name, email, role)
        for name, email, role in DEMO_MEMBERS
    }
    db.session.flush()
    return members


def _add_member(business: Business, name: str, email: str, role: Role) -> Member:
    # Staff users outlive a deleted demo business.
    db.session.execute(delete(User).where(User.email == email))
    member = Member(
        business=business,
        user=User(email=email, password_hash=hash_password(DEMO_PASSWORD), is_email_verified=True),
        name=name,
        email=email,
        role=role,
        status=MemberStatus.ACTIVE,
        hours=DEMO_HOURS,
    )
    db.session.add(member)
    return member
