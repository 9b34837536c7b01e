from pydantic import MISSING

from porchlight.errors import ConflictError
from porchlight.models import Business, Member, MemberStatus, Role, Subscription, User, db
from porchlight.operations.accounts.slugs import allocate_slug
from porchlight.operations.accounts.users import lock_user
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.permissions import require_owner
from porchlight.operations.form.form_fields import build_default_form_fields
from porchlight.operations.messages.message_templates import add_default_message_templates
from porchlight.schemas.business import CreateBusinessRequest, UpdateBusinessRequest


def create_business(user: User, request: CreateBusinessRequest) -> Business:
    """Create a business on the free plan, with `user` as its owner."""
    lock_user(user)
    if user.member is not None:
        raise ConflictError("You already belong to a business.", code="already_member")

    business = Business(
        name=request.name,
        slug=allocate_slug(request.name),
        timezone=request.timezone,
        slot_minutes=request.slot_minutes,
        subscription=Subscription(),
        form_fields=build_default_form_fields(),
    )
    owner = Member(
        business=business,
        user=user,
        name=request.owner_name,
        email=user.email,
        role=Role.OWNER,
        status=MemberStatus.ACTIVE,
        hours=request.hours.model_dump(),
    )
    db.session.add(owner)
    add_default_message_templates(business)
    db.session.commit()
    return business


def update_business(member: Member, request: UpdateBusinessRequest) -> Business:
    require_owner(member)
    business = member.business
    changes = request.model_dump(exclude={"owner_name", "hours"}, exclude_unset=True)
    for name, value in changes.items():
        setattr(business, name, value)
    if request.owner_name is not MISSING:
        member.name = request.owner_name
    if request.hours is not MISSING:
        member.hours = request.hours.model_dump()
    publish_account_updated(business.id)
    db.session.commit()
    return business
