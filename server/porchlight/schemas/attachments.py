from uuid import UUID

from porchlight.schemas.base import ResponseSchema


class AttachmentResponse(ResponseSchema):
    id: UUID
    filename: str
    content_type: str
    size_bytes: int
    is_image: bool
