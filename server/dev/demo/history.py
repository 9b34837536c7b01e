"""Three months of closed leads, which populate Insights."""

from datetime import timedelta
from itertools import product
from random import Random

from dev.demo.business import SERVICE_NAMES
from porchlight.clock import get_current_time
from porchlight.models import Answer, ArchiveReason, FieldType, Lead, LeadSource, Member, Stage, db

FIRST_NAMES = ["Amara", "Ben", "Chloe", "Dev", "Eva", "Felix", "Ines", "Jonah", "Kira", "Rafael"]
LAST_NAMES = [
    "Adler",
    "Brooks",
    "Chen",
    "Doyle",
    "Evans",
    "Flores",
    "Gupta",
    "Novak",
    "Quinn",
    "Walsh",
]
# Source, campaign parameters, and the probability of a booking.
CHANNELS = [
    (LeadSource.PAGE, {"utm_source": "google", "utm_campaign": "winter-offer"}, 0.55),
    (LeadSource.PAGE, {"utm_source": "instagram", "utm_campaign": "bio"}, 0.3),
    (LeadSource.LINK, {"utm_source": "flyer", "utm_campaign": "january"}, 0.5),
    (LeadSource.EMBED, None, 0.35),
]
CHANNEL_WEIGHTS = [9, 5, 3, 3]


def add_history(members: dict[str, Member]) -> None:
    random = Random(3)
    for first_name, last_name in product(FIRST_NAMES, LAST_NAMES):
        assignee = random.choice(list(members.values()))
        db.session.add(_build_closed_lead(random, f"{first_name} {last_name}", assignee))


def _build_closed_lead(random: Random, name: str, assignee: Member) -> Lead:
    [(source, utm, booking_probability)] = random.choices(CHANNELS, CHANNEL_WEIGHTS)
    is_booked = random.random() < booking_probability
    created_at = get_current_time() - timedelta(days=random.uniform(4, 88))
    return Lead(
        business=assignee.business,
        assignee=assignee,
        name=name,
        email=f"{name.lower().replace(' ', '.')}@example.com",
        answers=[
            Answer(label="Service", type=FieldType.SELECT, value=random.choice(SERVICE_NAMES))
        ],
        source=source,
        utm=utm,
        stage=Stage.BOOKED if is_booked else Stage.CONTACTED,
        created_at=created_at,
        first_response_at=created_at + timedelta(minutes=random.randint(2, 35)),
        archived_at=created_at + timedelta(days=3),
        archive_reason=ArchiveReason.DONE if is_booked else ArchiveReason.LOST,
    )
