from collections.abc import Callable, Iterator
from functools import wraps
from http import HTTPStatus
from typing import Any

from flask import Response
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ValidationError
from werkzeug.datastructures import Headers

from porchlight.api.common.authentication import get_current_session
from porchlight.api.common.openapi import (
    SECURITY_SCHEME_NAME,
    FileResponseSpec,
    ResponseSpec,
    spec_tree,
)
from porchlight.errors import InvalidFieldsError
from porchlight.request_body import require_json_body
from porchlight.schemas.field_errors import format_field_errors

TypedView = Callable[..., BaseModel | None]
FileView = Callable[..., Response]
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

        @wraps(view)
        def call_view(**arguments: Any) -> tuple[BaseModel | str, int]:
            return view(**arguments) or "", success_status.value

        responses = ResponseSpec(success_status, response_schema)
        return _add_request_checks(call_view, responses, is_public=is_public)

    return decorate_view


def define_file_endpoint(*media_types: str) -> Callable[[FileView], FlaskView]:
    """Like `define_endpoint`, for a view that returns a file of one of `media_types`."""

    def decorate_view(view: FileView) -> FlaskView:
        @wraps(view)
        def call_view(**arguments: Any) -> tuple[Iterator[str | bytes], int, Headers]:
            response = view(**arguments)
            # SpecTree buffers a Response, but passes an iterator through.
            return iter(response.response), response.status_code, response.headers

        return _add_request_checks(call_view, FileResponseSpec(media_types), is_public=False)

    return decorate_view


def _add_request_checks(
    view: Callable[..., object], responses: ResponseSpec, *, is_public: bool
) -> FlaskView:
    validated_view = spec_tree.validate(
        resp=responses,
        security=None if is_public else {SECURITY_SCHEME_NAME: []},
        operation_id=view.__name__,
        before=_raise_validation_error,
    )(view)

    @wraps(validated_view)
    def handle_request(**path_arguments: Any) -> Any:
        if not is_public:
            get_current_session()
        if "json" in view.__annotations__:
            # SpecTree would read an unparsable body as {}.
            require_json_body()
        return validated_view(**path_arguments)

    return handle_request


def _raise_validation_error(_request: Any, _response: Any, error: Any, *_: Any) -> None:
    if isinstance(error, ValidationError):
        raise InvalidFieldsError(format_field_errors(error))
