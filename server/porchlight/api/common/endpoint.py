from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from flask import request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ValidationError
from spectree import Response

from porchlight.api.common.authentication import get_current_session
from porchlight.api.common.openapi import SECURITY_SCHEME_NAME, spec_tree
from porchlight.errors import InvalidFieldsError
from porchlight.schemas.base import ErrorBody
from porchlight.schemas.field_errors import format_field_errors

ERROR_STATUSES = (400, 401, 402, 403, 404, 409, 413, 415, 422, 429, 503)

TypedView = Callable[..., BaseModel | None]
FlaskView = Callable[..., ResponseReturnValue]


def define_endpoint(
    *, status: HTTPStatus = HTTPStatus.OK, is_public: bool = False
) -> Callable[[TypedView], FlaskView]:
    """Authenticate, validate and document a JSON route from its type annotations.

    The parameters `json` and `query` receive the validated body and query string. The return
    annotation is the response schema; a view that returns None answers 204.
    """

    def decorate_view(view: TypedView) -> FlaskView:
        response_schema = view.__annotations__["return"]
        success_status = status if response_schema else HTTPStatus.NO_CONTENT

        @spec_tree.validate(
            resp=_describe_responses(success_status, response_schema),
            security=None if is_public else {SECURITY_SCHEME_NAME: []},
            operation_id=view.__name__,
            before=_raise_validation_error,
        )
        @wraps(view)
        def call_view(**arguments: Any) -> tuple[BaseModel | str, int]:
            return view(**arguments) or "", success_status.value

        @wraps(call_view)
        def handle_request(**path_arguments: Any) -> Any:
            if not is_public:
                get_current_session()
            if "json" in view.__annotations__:
                # SpecTree reads an unparsable body as {}. This call answers 400 or 415 instead.
                request.get_json()
            return call_view(**path_arguments)

        return handle_request

    return decorate_view


def _describe_responses(status: HTTPStatus, schema: type[BaseModel] | None) -> Response:
    schemas = {status.value: schema} | dict.fromkeys(ERROR_STATUSES, ErrorBody)
    return Response(**{f"HTTP_{code}": schema for code, schema in schemas.items()})


def _raise_validation_error(_request: Any, _response: Any, error: Any, *_: Any) -> None:
    if isinstance(error, ValidationError):
        raise InvalidFieldsError(format_field_errors(error))
