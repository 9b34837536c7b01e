from uuid import UUID

from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.models import Member, TimeOff, db
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.pagination import Page, Paginator
from porchlight.operations.common.permissions import require_write_access
from porchlight.operations.common.visibility import get_visible_member, lock_visible_member
from porchlight.schemas.base import PageQuery
from porchlight.schemas.time_off import TimeOffRequest


def list_time_off(actor: Member, member_id: UUID, query: PageQuery) -> Page[TimeOff]:
    member = get_visible_member(actor, member_id)
    statement = select(TimeOff).where(
        TimeOff.member_id == member.id, TimeOff.end > get_current_time()
    )
    return Paginator(statement, TimeOff.start, TimeOff.id, is_ascending=True).fetch_models(query)


def create_time_off(actor: Member, member_id: UUID, request: TimeOffRequest) -> TimeOff:
    member = lock_visible_member(actor, member_id)
    require_write_access(actor)

    time_off = TimeOff(member=member, start=request.start, end=request.end)
    db.session.add(time_off)
    publish_account_updated(actor.business_id)
    db.session.commit()
    return time_off


def delete_time_off(actor: Member, member_id: UUID, time_off_id: UUID) -> None:
    member = get_visible_member(actor, member_id)
    time_off = db.session.get(TimeOff, time_off_id)
    if time_off is None or time_off.member_id != member.id:
        raise NotFoundError("This time off has already been removed.")
    require_write_access(actor)

    db.session.delete(time_off)
    publish_account_updated(actor.business_id)
    db.session.commit()
