from porchlight.schemas.base import RequestSchema
from porchlight.schemas.field_types import Token


class AuthenticationFrame(RequestSchema):
    token: Token
