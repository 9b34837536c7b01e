"""Answers every error with `ErrorBody`, or with an error page when a browser asks for HTML."""

import logging

from flask import Flask, Response, jsonify, render_template, request
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from porchlight.errors import RequestError, ServiceUnavailableError
from porchlight.schemas.base import ErrorBody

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
    app.register_error_handler(OperationalError, _handle_database_outage)


def _handle_request_error(error: RequestError) -> tuple[Response | str, int]:
    body = ErrorBody(code=error.code, message=error.message, fields=error.fields)
    return _render_error(body, error.status)


def _handle_http_exception(error: HTTPException) -> tuple[Response | str, int]:
    status = error.code or 500
    message = HTTP_ERROR_MESSAGES.get(status, UNEXPECTED_ERROR_MESSAGE)
    return _render_error(
        ErrorBody(code=error.name.lower().replace(" ", "_"), message=message), status
    )


def _handle_database_outage(error: OperationalError) -> tuple[Response | str, int]:
    logger.error("Database operation failed: %s", error.orig)
    return _handle_request_error(ServiceUnavailableError(UNEXPECTED_ERROR_MESSAGE))


def _render_error(body: ErrorBody, status: int) -> tuple[Response | str, int]:
    if request.accept_mimetypes.best == "text/html":
        return render_template("pages/error.html", status=status, message=body.message), status
    return jsonify(body.model_dump(exclude_none=True)), status
