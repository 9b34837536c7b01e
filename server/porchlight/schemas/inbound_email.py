from pydantic import Field

from porchlight.schemas.base import QuerySchema, ResponseSchema


class InboundEmailQuery(QuerySchema):
    recipient: str = Field(default="", description="The envelope recipient.")


class InboundEmailResponse(ResponseSchema):
    """Empty. The status is 200, not 204, because some mail services retry on any other."""
