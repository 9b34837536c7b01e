import csv
from datetime import timedelta
from pathlib import Path

from porchlight.clock import get_current_time
from porchlight.models import (
    Answer,
    ArchiveReason,
    FieldType,
    Lead,
    LeadSource,
    Member,
    Reminder,
    Stage,
    db,
)

LEADS_FILE = Path(__file__).with_name("leads.csv")
FIRST_RESPONSE_TIME = timedelta(minutes=14)


def add_leads(members: dict[str, Member]) -> dict[str, Lead]:
    """Add the open leads, and return them by first name."""
    with LEADS_FILE.open(encoding="utf-8") as leads_file:
        leads = [_add_lead(row, members[row["assignee"]]) for row in csv.DictReader(leads_file)]
    _add_earlier_request(leads[0])
    db.session.flush()
    return {lead.first_name: lead for lead in leads}


def _add_lead(row: dict[str, str], assignee: Member) -> Lead:
    now = get_current_time()
    stage = Stage(row["stage"])
    created_at = now - timedelta(hours=float(row["age_hours"]))
    lead = Lead(
        business=assignee.business,
        assignee=assignee,
        name=row["name"],
        email=row["email"] or None,
        phone=row["phone"] or None,
        address=row["address"] or None,
        answers=[
            Answer(label="Service", type=FieldType.SELECT, value=row["service"]),
            Answer(label="Anything we should know?", type=FieldType.LONGTEXT, value=row["details"]),
        ],
        source=LeadSource(row["source"]),
        utm={key: row[key] for key in ("utm_source", "utm_campaign") if row[key]} or None,
        stage=stage,
        created_at=created_at,
        first_response_at=None if stage is Stage.NEW else created_at + FIRST_RESPONSE_TIME,
    )
    db.session.add(lead)
    if row["reminder_hours"]:
        current_hour = now.replace(minute=0, second=0, microsecond=0)
        due_at = current_hour + timedelta(hours=int(row["reminder_hours"]))
        db.session.add(Reminder(lead=lead, member=assignee, due_at=due_at, is_sent=due_at <= now))
    return lead


def _add_earlier_request(lead: Lead) -> None:
    """Add a finished job for the customer of `lead`, who then shows as a returning customer."""
    created_at = lead.created_at - timedelta(days=200)
    db.session.add(
        Lead(
            business=lead.business,
            assignee=lead.assignee,
            name=lead.name,
            phone=lead.phone,
            notes="Oven and fridge, $90. Park behind the building.",
            source=LeadSource.MANUAL,
            stage=Stage.BOOKED,
            created_at=created_at,
            archived_at=created_at + timedelta(days=6),
            archive_reason=ArchiveReason.DONE,
        )
    )
