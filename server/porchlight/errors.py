"""Errors that operations raise. Each `message` is shown to the user as it is."""

from collections.abc import Mapping


class RequestError(Exception):
    status = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.fields: dict[str, str] | None = None


class UnauthenticatedError(RequestError):
    status = 401
    code = "unauthenticated"


class ProRequiredError(RequestError):
    status = 402
    code = "pro_required"


class ForbiddenError(RequestError):
    status = 403
    code = "forbidden"


class NotFoundError(RequestError):
    status = 404
    code = "not_found"


class ConflictError(RequestError):
    status = 409
    code = "conflict"


class InvalidFieldsError(RequestError):
    """`fields` maps a dotted camelCase path, such as `hours.mon`, to its message."""

    status = 422
    code = "invalid_fields"

    def __init__(self, fields: Mapping[str, str]) -> None:
        super().__init__(next(iter(fields.values())))
        self.fields = dict(fields)


class RateLimitError(RequestError):
    status = 429
    code = "too_many_requests"


class ServiceUnavailableError(RequestError):
    status = 503
    code = "service_unavailable"
