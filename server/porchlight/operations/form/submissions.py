"""Creates a lead from a submission of the public form."""

import hashlib
from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass
from enum import Enum, auto
from uuid import uuid4

from sqlalchemy import bindparam, func, select

from porchlight.integrations.push import PushService
from porchlight.models import Business, FormField, Lead, LeadSource, Member, db
from porchlight.models.lead import generate_reply_token
from porchlight.operations.common.visibility import OWNER_QUERY
from porchlight.operations.form.answers import find_address, label_answers
from porchlight.operations.form.new_lead_notifications import notify_new_lead, queue_new_lead_emails
from porchlight.operations.form.public_business import FormNotFoundError
from porchlight.operations.form.request_photos import add_request_photos
from porchlight.operations.reminders.first_response import schedule_first_response_reminder
from porchlight.schemas.submissions import SubmissionRequest

DIGEST_LOCK_QUERY = select(func.pg_advisory_xact_lock(func.hashtext(bindparam("digest"))))
LEAD_BY_DIGEST_QUERY = select(Lead).where(
    Lead.business_id == bindparam("business_id"), Lead.submission_digest == bindparam("digest")
)
# FOR KEY SHARE blocks the deletion of the business, but no update and no other submission.
OWNER_WITH_BUSINESS_LOCK_QUERY = OWNER_QUERY.join(Member.business).with_for_update(
    read=True, key_share=True, of=Business
)


@dataclass(frozen=True)
class Submission:
    """A validated quote request."""

    business: Business
    # The custom fields that the customer saw, which the owner may have edited since.
    fields: Sequence[FormField]
    content: SubmissionRequest
    photos: Sequence[bytes] = ()


class SubmissionOutcome(Enum):
    CREATED = auto()
    REPEATED = auto()
    DISCARDED = auto()


def submit_quote_request(
    push: PushService, submission: Submission, rate_limit: AbstractContextManager[None]
) -> tuple[Lead, SubmissionOutcome]:
    """Create the lead inside `rate_limit`, so that only an accepted submission is counted.

    The lead returned with SubmissionOutcome.DISCARDED is not stored.
    """
    lead = _build_lead(submission)
    if submission.content.honeypot:
        return lead, SubmissionOutcome.DISCARDED
    if original_lead := _find_original_lead(lead):
        return original_lead, SubmissionOutcome.REPEATED

    with rate_limit:
        lead.assignee = _get_owner_with_business_lock(submission.business)
        schedule_first_response_reminder(lead)
        # Queueing sets lead.email_references, which after the insert would cost an UPDATE.
        queue_new_lead_emails(lead, photo_count=len(submission.photos))
        db.session.add(lead)
        if submission.photos:
            # Attachment has no relationship to Lead that would order their inserts.
            db.session.flush()
            add_request_photos(lead, submission.photos)
        notify_new_lead(push, lead)
        db.session.commit()
    return lead, SubmissionOutcome.CREATED


def _build_lead(submission: Submission) -> Lead:
    content = submission.content
    return Lead(
        id=uuid4(),
        business=submission.business,
        name=content.name,
        email=content.email,
        phone=content.phone,
        address=find_address(submission.fields, content.answers),
        # The notification reads this before the flush would set its default.
        notes="",
        answers=label_answers(submission.fields, content.answers),
        source=LeadSource(content.source),
        utm=content.utm or None,
        submission_digest=_compute_digest(submission) if content.submission_id else None,
        reply_token=generate_reply_token(),
        email_references=[],
    )


def _compute_digest(submission: Submission) -> str:
    digest = hashlib.sha256(submission.content.model_dump_json(exclude={"utm"}).encode())
    for photo in submission.photos:
        digest.update(photo)
    return digest.hexdigest()


def _find_original_lead(lead: Lead) -> Lead | None:
    """Return the stored lead with the same digest, after waiting for a concurrent insert of it."""
    if lead.submission_digest is None:
        return None
    db.session.execute(DIGEST_LOCK_QUERY, {"digest": lead.submission_digest})
    return db.session.scalar(
        LEAD_BY_DIGEST_QUERY, {"business_id": lead.business.id, "digest": lead.submission_digest}
    )


def _get_owner_with_business_lock(business: Business) -> Member:
    """Raise FormNotFoundError if `business` was deleted after the request loaded it."""
    owner = db.session.scalar(OWNER_WITH_BUSINESS_LOCK_QUERY, {"business_id": business.id})
    if owner is None:
        raise FormNotFoundError
    return owner
