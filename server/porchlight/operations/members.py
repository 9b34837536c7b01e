from porchlight.models import Member, MemberStatus, db
from porchlight.operations.pagination import Page
from porchlight.operations.visibility import select_visible_members


def list_members(member: Member) -> Page[Member]:
    """Return the active and invited members, in the order in which they were added."""
    statement = select_visible_members(member).where(Member.status != MemberStatus.REMOVED)
    return Page(db.session.scalars(statement.order_by(Member.created_at, Member.role)).all())
