from flask import request
from werkzeug.exceptions import BadRequest


def read_request_body() -> bytes:
    """Return and cache the whole body, or raise a 413 if it exceeds max_content_length."""
    body = request.get_data()
    # Werkzeug truncates a chunked body at the limit, and raises only on the next read.
    request.stream.read(1)
    return body


def require_json_body() -> None:
    """Raise a 400, 413 or 415 unless the body is JSON."""
    read_request_body()
    try:
        request.get_json()
    except RecursionError as error:
        raise BadRequest from error
