"""Answers every error with `ErrorBody`, or with an error page when a browser asks for HTML."""

import logging

from flask import Flask, Response, jsonify, render_template, request
from pydantic import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from porchlight.errors import RequestError, ServiceUnavailableError
from porchlight.schemas.base import ErrorBody

# TimeoutError means that the connection pool stayed exhausted.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)
UNEXPECTED_ERROR_MESSAGE = "Something went wrong on our side. Try again in a moment."
HTTP_ERROR_MESSAGES = {
    400: "The request couldn't be read.",
    404: "There's nothing at this address. Check the link and try again.",
    405: "This address doesn't accept that kind of request.",
    413: "That's too large to send.",
    415: "Send the request body as application/json.",
    429: "Too many attempts. Try again in a few minutes.",
}

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RequestError, _handle_request_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)
    app.register_error_handler(ValidationError, _handle_response_validation_error)


def log_database_outage(error: Exception) -> None:
    # The cause is the driver's error, whose text omits the SQL statement.
    logger.error("Database operation failed: %s", error.__cause__ or error)


def _handle_request_error(error: RequestError) -> tuple[Response | str, int]:
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
    return _render_error(body, error.status)


def _handle_http_exception(error: HTTPException) -> tuple[Response | str, int]:
    status = error.code or 500
    message = HTTP_ERROR_MESSAGES.get(status, UNEXPECTED_ERROR_MESSAGE)
    return _render_error(
        ErrorBody(code=error.name.lower().replace(" ", "_"), message=message), status
    )


def _handle_database_outage(error: Exception) -> tuple[Response | str, int]:
    log_database_outage(error)
    return _handle_request_error(ServiceUnavailableError(UNEXPECTED_ERROR_MESSAGE))


def _handle_response_validation_error(error: ValidationError) -> tuple[Response | str, int]:
    """Pydantic wraps an exception from a lazy-loaded attribute, and keeps only its text."""
    if not error.errors()[0]["msg"].startswith("Error extracting attribute: OperationalError"):
        raise error
    return _handle_database_outage(error)


def _render_error(body: ErrorBody, status: int) -> tuple[Response | str, int]:
    if request.accept_mimetypes.best_match(["application/json", "text/html"]) == "text/html":
        return render_template("pages/error.html", status=status, message=body.message), status
    return jsonify(body.model_dump(exclude_none=True)), status
