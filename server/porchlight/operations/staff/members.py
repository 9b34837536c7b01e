from uuid import UUID

from porchlight.models import Member, MemberStatus, db
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.pagination import Page
from porchlight.operations.common.permissions import require_write_access
from porchlight.operations.common.visibility import lock_visible_member, select_visible_members
from porchlight.schemas.members import UpdateMemberRequest


def list_members(member: Member) -> Page[Member]:
    """Return the active and invited members, in the order in which they were added."""
    statement = select_visible_members(member).where(Member.status != MemberStatus.REMOVED)
    return Page(db.session.scalars(statement.order_by(Member.created_at, Member.role)).all())


def update_member(actor: Member, member_id: UUID, changes: UpdateMemberRequest) -> Member:
    member = lock_visible_member(actor, member_id)
    require_write_access(actor)
    for field_name, value in changes.model_dump().items():
        setattr(member, field_name, value)
    publish_account_updated(member.business_id)
    db.session.commit()
    return member
