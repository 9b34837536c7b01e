from porchlight.schemas.attachments import AttachmentResponse
from porchlight.schemas.base import ResponseSchema


class RequestPhotoPage(ResponseSchema):
    items: list[AttachmentResponse]
    next_cursor: str | None
