"""Creates manual leads, and applies a member's edits."""

from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy.dialects.postgresql import insert

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError, ForbiddenError, InvalidFieldsError
from porchlight.integrations.events import EventType
from porchlight.integrations.push import PushService
from porchlight.models import Lead, LeadSource, Member, MemberStatus, Stage, db
from porchlight.operations.calendar.calendar_sync import request_lead_calendar_sync
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.permissions import (
    require_owner,
    require_pro,
    require_write_access,
)
from porchlight.operations.common.visibility import get_visible_lead, select_visible_members
from porchlight.operations.leads.assignment import assign_lead
from porchlight.operations.leads.stages import record_first_response, set_stage
from porchlight.operations.scheduling.scheduling_links import revoke_customer_links
from porchlight.schemas.leads import CreateLeadRequest, UpdateLeadRequest

CONTACT_FIELD_NAMES = {"name", "email", "phone", "address"}


def create_manual_lead(member: Member, request: CreateLeadRequest) -> Lead:
    """Create a lead that is assigned to `member`. Repeating `request.id` returns the first lead."""
    require_pro(member.business, "Adding leads by hand")
    _require_contact(request.email, request.phone)
    if _lock_active_member(member, member.id) is None:
        raise ForbiddenError("You're no longer on this team.")
    lead = db.session.scalar(
        insert(Lead)
        .values(
            **request.model_dump(),
            business_id=member.business_id,
            assignee_id=member.id,
            source=LeadSource.MANUAL,
        )
        .on_conflict_do_nothing()
        .returning(Lead)
    )
    if lead is None:
        return get_visible_lead(member, request.id)
    publish_lead_event(EventType.LEAD_CREATED, lead)
    db.session.commit()
    return lead


def update_lead(
    push: PushService, member: Member, lead_id: UUID, request: UpdateLeadRequest
) -> Lead:
    assignee = None
    if request.assignee_id is not MISSING:
        # Member rows are locked before lead rows. The lock waits for a concurrent removal.
        assignee = _lock_active_member(member, request.assignee_id or member.id)
    lead = get_visible_lead(member, lead_id, for_update=True)

    if request.assignee_id is not MISSING:
        require_owner(member)
        if assignee is None:
            raise InvalidFieldsError({"assigneeId": "Choose someone who is on your team."})
        assign_lead(push, lead, assignee, member)
    require_write_access(member)
    if request.stage is not MISSING and request.stage is not lead.stage:
        _check_stage_conflict(member, lead, request.last_seen_updated_at)
        _change_stage_manually(member, lead, request.stage)
    if details := request.model_dump(include={*CONTACT_FIELD_NAMES, "notes"}):
        _update_details(lead, details)
    db.session.commit()
    return lead


def _lock_active_member(viewer: Member, member_id: UUID) -> Member | None:
    return db.session.scalar(
        select_visible_members(viewer)
        .where(Member.id == member_id, Member.status == MemberStatus.ACTIVE)
        .with_for_update(read=True)
    )


def _check_stage_conflict(
    member: Member, lead: Lead, last_seen_updated_at: datetime | None
) -> None:
    """Refuse to override a stage that someone else set after `last_seen_updated_at`."""
    if last_seen_updated_at is None or lead.stage_changed_at is None:
        return
    if lead.stage_changed_at > last_seen_updated_at and lead.stage_changed_by_id != member.id:
        raise ConflictError("Someone else changed the stage first.", code="stage_conflict")


def _change_stage_manually(member: Member, lead: Lead, stage: Stage) -> None:
    if lead.stage is Stage.NEW:
        record_first_response(lead)
    if stage is Stage.CONTACTED:
        lead.awaiting_reply_since = get_current_time()
    set_stage(lead, stage, member)


def _update_details(lead: Lead, details: dict[str, str | None]) -> None:
    if "address" in details:
        _update_address_answer(lead, details["address"])
    if lead.email and details.get("email", lead.email) != lead.email:
        # The previous address may be a third party's, and the new one has no earlier emails.
        revoke_customer_links(lead)
        lead.email_references = []
    for field_name, value in details.items():
        setattr(lead, field_name, value)
    _require_contact(lead.email, lead.phone)
    if details.keys() & CONTACT_FIELD_NAMES:
        request_lead_calendar_sync(lead)
    publish_lead_event(EventType.LEAD_UPDATED, lead)


def _update_address_answer(lead: Lead, address: str | None) -> None:
    """Replace the answer that filled `lead.address`, so that no outdated address is displayed."""
    if address is None:
        lead.answers = lead.job_answers
    else:
        lead.answers = [
            {**answer, "value": address} if answer["value"] == lead.address else answer
            for answer in lead.answers
        ]


def _require_contact(email: str | None, phone: str | None) -> None:
    if email is None and phone is None:
        raise InvalidFieldsError({"email": "Enter an email address or a phone number."})
