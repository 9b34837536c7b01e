"""Message templates, which a business's members share. The app substitutes `{first name}`."""

from uuid import UUID

from sqlalchemy import Select, func, select

from porchlight.errors import ConflictError, NotFoundError
from porchlight.models import Business, Member, MessageTemplate, db
from porchlight.operations.common.pagination import Page
from porchlight.operations.common.permissions import require_write_access
from porchlight.schemas.message_templates import MessageTemplateRequest

MAX_TEMPLATE_COUNT = 50
DEFAULT_BODIES_BY_TITLE = {
    "Ask for details": (
        "Hi {first name}, thanks for getting in touch! Could you tell me a little more about "
        "the job? If you can, reply with a photo or two, and I'll get a price to you quickly."
    ),
    "Find a time": (
        "Hi {first name}, we'd be glad to help. Which days and times suit you best? "
        "Send me two or three, and I'll book you in."
    ),
    "Follow up": (
        "Hi {first name}, just checking that you got my last message. Would you like to go "
        "ahead? If you have any questions, reply here and I'll be happy to answer them."
    ),
}


def add_default_message_templates(business: Business) -> None:
    db.session.add_all(
        MessageTemplate(business=business, title=title, body=body)
        for title, body in DEFAULT_BODIES_BY_TITLE.items()
    )


def list_message_templates(member: Member) -> Page[MessageTemplate]:
    statement = _select_templates(member).order_by(func.lower(MessageTemplate.title))
    return Page(db.session.scalars(statement).all())


def create_message_template(member: Member, request: MessageTemplateRequest) -> MessageTemplate:
    require_write_access(member)
    if len(list_message_templates(member).items) >= MAX_TEMPLATE_COUNT:
        raise ConflictError(f"You can keep {MAX_TEMPLATE_COUNT} saved replies. Delete one first.")
    template = MessageTemplate(business=member.business, title=request.title, body=request.body)
    db.session.add(template)
    db.session.commit()
    return template


def update_message_template(
    member: Member, template_id: UUID, request: MessageTemplateRequest
) -> MessageTemplate:
    template = _lock_editable_template(member, template_id)
    template.title = request.title
    template.body = request.body
    db.session.commit()
    return template


def delete_message_template(member: Member, template_id: UUID) -> None:
    db.session.delete(_lock_editable_template(member, template_id))
    db.session.commit()


def _select_templates(member: Member) -> Select[MessageTemplate]:
    return select(MessageTemplate).where(MessageTemplate.business_id == member.business_id)


def _lock_editable_template(member: Member, template_id: UUID) -> MessageTemplate:
    statement = _select_templates(member).where(MessageTemplate.id == template_id)
    template = db.session.scalar(statement.with_for_update())
    if template is None:
        raise NotFoundError("This saved reply has been deleted.")
    require_write_access(member)
    return template
