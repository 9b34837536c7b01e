"""Creates a lead from a submission of the public form."""

import hashlib
from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass
from enum import Enum, auto

from sqlalchemy import func, select

from porchlight.integrations.push import PushService
from porchlight.models import Business, FormField, Lead, LeadSource, db
from porchlight.operations.answers import find_address, label_answers
from porchlight.operations.first_response import schedule_first_response_reminder
from porchlight.operations.lead_announcements import announce_new_lead
from porchlight.operations.request_photos import add_request_photos
from porchlight.operations.visibility import get_owner
from porchlight.schemas.submissions import SubmissionRequest


@dataclass(frozen=True)
class Submission:
    """A validated quote request."""

    business: Business
    # The custom fields that the customer saw, which the owner may have edited since.
    fields: Sequence[FormField]
    content: SubmissionRequest
    photos: Sequence[bytes] = ()


class Outcome(Enum):
    CREATED = auto()
    REPEATED = auto()
    DISCARDED = auto()


def submit_quote_request(
    push: PushService, submission: Submission, rate_limit: AbstractContextManager[None]
) -> tuple[Lead, Outcome]:
    """Create the lead inside `rate_limit`, so that only an accepted submission is counted.

    The lead that is returned with Outcome.DISCARDED is not stored.
    """
    lead = _build_lead(submission)
    if submission.content.honeypot:
        return lead, Outcome.DISCARDED
    if original_lead := _find_original_lead(lead):
        return original_lead, Outcome.REPEATED

    with rate_limit:
        lead.assignee = get_owner(submission.business.id)
        schedule_first_response_reminder(lead)
        db.session.add(lead)
        db.session.flush()
        add_request_photos(lead, submission.photos)
        announce_new_lead(push, lead, photo_count=len(submission.photos))
        db.session.commit()
    return lead, Outcome.CREATED


def _build_lead(submission: Submission) -> Lead:
    content = submission.content
    return Lead(
        business=submission.business,
        name=content.name,
        email=content.email,
        phone=content.phone,
        address=find_address(submission.fields, content.answers),
        answers=label_answers(submission.fields, content.answers),
        source=LeadSource(content.source),
        utm=content.utm or None,
        submission_digest=_compute_digest(submission) if content.submission_id else None,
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
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(lead.submission_digest))))
    return db.session.scalar(
        select(Lead).where(
            Lead.business_id == lead.business.id, Lead.submission_digest == lead.submission_digest
        )
    )
