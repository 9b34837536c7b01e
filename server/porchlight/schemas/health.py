from typing import Literal

from porchlight.schemas.base import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
