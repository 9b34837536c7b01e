"""The photos that a customer uploads with a quote request."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from porchlight.errors import InvalidFieldsError
from porchlight.integrations.images import InvalidImageError, normalize_image
from porchlight.models import Attachment, AttachmentContent, Lead, Member, db
from porchlight.operations.common.pagination import Page
from porchlight.operations.common.visibility import get_visible_lead

MAX_PHOTO_COUNT = 5
MAX_PHOTO_MEGABYTES = 10
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024


def normalize_photos(uploads: Sequence[FileStorage]) -> list[bytes]:
    """Return each upload as a JPEG, or raise InvalidFieldsError for `photos`."""
    if len(uploads) > MAX_PHOTO_COUNT:
        raise InvalidFieldsError({"photos": f"Choose {MAX_PHOTO_COUNT} photos or fewer."})
    return [_normalize_photo(upload) for upload in uploads]


def add_request_photos(lead: Lead, photos: Sequence[bytes]) -> None:
    db.session.add_all(
        Attachment(
            lead_id=lead.id,
            order=index,
            filename=f"photo-{index + 1}.jpg",
            content_type="image/jpeg",
            size_bytes=len(photo),
            content=AttachmentContent(data=photo),
        )
        for index, photo in enumerate(photos)
    )


def list_request_photos(member: Member, lead_id: UUID) -> Page[Attachment]:
    lead = get_visible_lead(member, lead_id)
    statement = select(Attachment).where(
        Attachment.lead_id == lead.id, Attachment.message_id.is_(None)
    )
    return Page(db.session.scalars(statement.order_by(Attachment.order)).all())


def _normalize_photo(upload: FileStorage) -> bytes:
    data = upload.stream.read(MAX_PHOTO_BYTES + 1)
    if len(data) > MAX_PHOTO_BYTES:
        message = f"{upload.filename} is over {MAX_PHOTO_MEGABYTES} MB. Choose a smaller photo."
        raise InvalidFieldsError({"photos": message})
    try:
        return normalize_image(data)
    except InvalidImageError as error:
        message = f"We couldn't open {upload.filename}. Choose a JPEG, PNG or HEIC photo."
        raise InvalidFieldsError({"photos": message}) from error
