"""Streams every lead of a business as CSV, with one column for each distinct answer label."""

from collections.abc import Iterator, Sequence
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import JSONB

from porchlight.integrations.spreadsheet import (
    BYTE_ORDER_MARK,
    escape_convertible_text,
    format_csv_rows,
)
from porchlight.models import Lead, LeadSource, Member, Stage, db
from porchlight.operations.common.permissions import require_owner
from porchlight.operations.common.visibility import build_lead_visibility, select_visible_leads
from porchlight.schemas.submissions import CAMPAIGN_PARAMETERS

BATCH_SIZE = 500
FIXED_HEADERS = [
    "Received",
    "Name",
    "Email",
    "Phone",
    "Address",
    "Stage",
    "Archived as",
    "Assigned to",
    "Source",
    "Notes",
]
STAGE_LABELS = {
    Stage.NEW: "New",
    Stage.CONTACTED: "Contacted",
    Stage.FOLLOWUP: "Follow-up",
    Stage.BOOKED: "Booked",
}
SOURCE_LABELS = {
    LeadSource.EMBED: "Website",
    LeadSource.PAGE: "Booking page",
    LeadSource.LINK: "Link",
    LeadSource.MANUAL: "Added by hand",
}


def export_leads(member: Member) -> Iterator[str]:
    # This function is not a generator, so the check runs before the response starts.
    require_owner(member)
    return _generate_csv_chunks(member, member.business.zone_info, _list_answer_labels(member))


def _list_answer_labels(member: Member) -> Sequence[str]:
    """Exclude the answer that filled `Lead.address`, which has a fixed column."""
    answer = func.jsonb_array_elements(Lead.answers, type_=JSONB).column_valued(
        joins_implicitly=True
    )
    label = answer["label"].astext.label("label")
    statement = (
        select(label)
        .select_from(Lead)
        .where(build_lead_visibility(member), answer["value"].astext.is_distinct_from(Lead.address))
        .distinct()
        .order_by(label)
    )
    return db.session.scalars(statement).all()


def _generate_csv_chunks(
    member: Member, zone: ZoneInfo, answer_labels: Sequence[str]
) -> Iterator[str]:
    headers = [*FIXED_HEADERS, *map(escape_convertible_text, answer_labels), *CAMPAIGN_PARAMETERS]
    yield BYTE_ORDER_MARK + format_csv_rows([headers])

    statement = select_visible_leads(member).order_by(Lead.created_at.desc(), Lead.id.desc())
    for leads in db.session.scalars(statement.execution_options(yield_per=BATCH_SIZE)).partitions():
        yield format_csv_rows([_build_row(lead, zone, answer_labels) for lead in leads])


def _build_row(lead: Lead, zone: ZoneInfo, answer_labels: Sequence[str]) -> list[str]:
    text_cells = [
        lead.name,
        lead.email,
        lead.phone,
        lead.address,
        STAGE_LABELS[lead.stage],
        lead.archive_reason and lead.archive_reason.capitalize(),
        lead.assignee.name,
        SOURCE_LABELS[lead.source],
        lead.notes,
        *(_join_answers(lead, label) for label in answer_labels),
        *((lead.utm or {}).get(key) for key in CAMPAIGN_PARAMETERS),
    ]
    received_at = lead.created_at.astimezone(zone)
    return [f"{received_at:%Y-%m-%d %H:%M}", *map(escape_convertible_text, text_cells)]


def _join_answers(lead: Lead, label: str) -> str:
    return "\n".join(answer["value"] for answer in lead.answers if answer["label"] == label)
