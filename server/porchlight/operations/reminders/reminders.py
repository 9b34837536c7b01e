"""Follow-up reminders. A lead has at most one open reminder, and a new time is a new reminder."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError, InvalidFieldsError, NotFoundError
from porchlight.integrations.events import EventType
from porchlight.integrations.push import PushService
from porchlight.models import Lead, Member, Notification, NotificationKind, Plan, Reminder, db
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.pagination import Page, Paginator
from porchlight.operations.common.permissions import require_write_access
from porchlight.operations.common.recipients import get_lead_recipient
from porchlight.operations.common.records import Record, build_nested_record, list_schema_columns
from porchlight.operations.common.visibility import build_lead_visibility, get_visible_lead
from porchlight.operations.leads.lead_queries import OPEN_REMINDER_COLUMN
from porchlight.operations.leads.stages import clear_reminder
from porchlight.schemas.leads import LeadResponse
from porchlight.schemas.reminders import ReminderQuery, ReminderResponse

SEND_BATCH_SIZE = 500
LIST_COLUMNS = (
    *list_schema_columns(Reminder, ReminderResponse),
    build_nested_record(Lead, LeadResponse, OPEN_REMINDER_COLUMN).label("lead"),
)


def list_reminders(member: Member, query: ReminderQuery) -> Page[Record]:
    """Return the open reminders of `member`, which for an owner include read-only staff's."""
    statement = (
        _select_visible_reminders(member).with_only_columns(*LIST_COLUMNS).where(~Reminder.done)
    )
    if not (member.is_owner and member.business.plan is Plan.FREE):
        statement = statement.where(Reminder.member_id == member.id)
    if query.is_upcoming_only:
        statement = statement.where(Reminder.due_at > get_current_time())
    paginator = Paginator(statement, Reminder.due_at, Reminder.id, is_ascending=True)
    return paginator.fetch_records(query)


def set_reminder(member: Member, lead_id: UUID, due_at: datetime) -> Reminder:
    """Replace the lead's open reminder with one that is due at `due_at`."""
    lead = get_visible_lead(member, lead_id, for_update=True)
    require_write_access(member)
    if lead.archived_at is not None:
        raise ConflictError("This lead is archived. Restore it to set a reminder.")
    if due_at <= get_current_time():
        raise InvalidFieldsError({"dueAt": "That time has passed. Choose a later one."})

    clear_reminder(lead)
    reminder = Reminder(lead=lead, member=lead.assignee, due_at=due_at)
    db.session.add(reminder)
    _commit_reminder_change(lead)
    return reminder


def complete_reminder(member: Member, reminder_id: UUID) -> Reminder:
    """Mark the reminder as done. Repeating the call leaves it done."""
    reminder = db.session.scalar(
        _select_visible_reminders(member).where(Reminder.id == reminder_id)
    )
    if reminder is None:
        raise NotFoundError("This reminder is no longer available.")
    require_write_access(member)

    lead = get_visible_lead(member, reminder.lead_id, for_update=True)
    reminder.done = True
    _commit_reminder_change(lead)
    return reminder


def send_due_reminders(push: PushService) -> None:
    due_reminders = db.session.scalars(
        select(Reminder)
        .where(~Reminder.done, ~Reminder.is_sent, Reminder.due_at <= get_current_time())
        .options(selectinload(Reminder.lead).joinedload(Lead.assignee))
        .order_by(Reminder.due_at)
        .limit(SEND_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for reminder in due_reminders.all():
        reminder.is_sent = True
        push.send_notification(_build_notification(reminder))
    db.session.commit()


def _select_visible_reminders(member: Member) -> Select[Reminder]:
    return select(Reminder).join(Reminder.lead).where(build_lead_visibility(member))


def _commit_reminder_change(lead: Lead) -> None:
    # The app compares updated_at to choose the newest of its cached copies of a lead.
    lead.updated_at = get_current_time()
    publish_lead_event(EventType.LEAD_UPDATED, lead)
    db.session.commit()


def _build_notification(reminder: Reminder) -> Notification:
    return Notification(
        id=reminder.id,
        member_id=get_lead_recipient(reminder.lead).id,
        lead_id=reminder.lead_id,
        kind=NotificationKind.REMINDER,
        title=f"Follow up with {reminder.lead.name}",
        body=reminder.lead.summary,
    )
