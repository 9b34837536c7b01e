from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from porchlight.errors import NotFoundError
from porchlight.models import Attachment, Lead, Member, db
from porchlight.operations.common.visibility import build_lead_visibility


def get_visible_attachment(member: Member, attachment_id: UUID) -> Attachment:
    attachment = db.session.scalar(
        select(Attachment)
        .join(Lead, Lead.id == Attachment.lead_id)
        .where(Attachment.id == attachment_id, build_lead_visibility(member))
        .options(joinedload(Attachment.content))
    )
    if attachment is None:
        raise NotFoundError("This file is no longer available.")
    return attachment
