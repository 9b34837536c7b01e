"""The slots that the thank-you page offers to a new lead."""

from dataclasses import dataclass
from datetime import date
from itertools import islice

from porchlight.intervals import Interval
from porchlight.models import Lead, db
from porchlight.operations.common.recipients import get_lead_recipient
from porchlight.operations.common.row_locks import lock_rows
from porchlight.operations.scheduling.offered_slots import find_offered_slots, group_slots_by_date
from porchlight.operations.scheduling.scheduling_links import add_scheduling_link

OFFERED_DATE_COUNT = 2
OFFERED_SLOTS_PER_DATE = 3


@dataclass(frozen=True)
class SchedulingOffer:
    token: str
    slots_by_date: dict[date, list[Interval]]


def create_scheduling_offer(lead: Lead) -> SchedulingOffer | None:
    """Return None if self-booking is disabled or the assignee has no slot to offer."""
    business = lead.business
    if not business.is_self_booking_enabled:
        return None
    # `lead` was committed earlier, so a concurrent request can have deleted its business.
    lock_rows(lead)
    slots = find_offered_slots(get_lead_recipient(lead), business.self_booking_duration_minutes)
    if not slots:
        return None

    token = add_scheduling_link(lead, None, business.self_booking_duration_minutes)
    db.session.commit()
    first_dates = islice(group_slots_by_date(slots, business.zone_info).items(), OFFERED_DATE_COUNT)
    slots_by_date = {day: day_slots[:OFFERED_SLOTS_PER_DATE] for day, day_slots in first_dates}
    return SchedulingOffer(token, slots_by_date)
