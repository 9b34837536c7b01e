"""Translates the exceptions of Google's libraries into `CalendarError`."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from http.client import HTTPException

from google.auth.exceptions import RefreshError, TransportError
from googleapiclient.errors import HttpError
from oauthlib.oauth2 import OAuth2Error

from porchlight.integrations.google_calendar.interface import CalendarError, CalendarErrorKind

KIND_BY_REASON = {
    "rateLimitExceeded": CalendarErrorKind.TRANSIENT,
    "userRateLimitExceeded": CalendarErrorKind.TRANSIENT,
    "quotaExceeded": CalendarErrorKind.QUOTA_EXCEEDED,
    "dailyLimitExceeded": CalendarErrorKind.QUOTA_EXCEEDED,
    "insufficientPermissions": CalendarErrorKind.INVALID_GRANT,
}


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except HttpError as error:
        status, reason = error.resp.status, _parse_reason(error.content)
        kind = KIND_BY_REASON.get(reason) or _classify_status(status)
        raise CalendarError(kind, f"status={status} reason={reason}") from error
    except RefreshError as error:
        raise _build_oauth_error(_get_refresh_error_code(error)) from error
    except OAuth2Error as error:
        raise _build_oauth_error(error.error) from error
    except (OSError, HTTPException, TransportError) as error:
        raise CalendarError(CalendarErrorKind.TRANSIENT, type(error).__name__) from error


def _parse_reason(response_body: bytes) -> str:
    try:
        return str(json.loads(response_body)["error"]["errors"][0]["reason"])
    except (ValueError, LookupError, TypeError):
        return "unknown"


def _classify_status(status: int) -> CalendarErrorKind:
    # AuthorizedHttp returns a 401 only after it has retried with a new access token.
    if status == HTTPStatus.UNAUTHORIZED:
        return CalendarErrorKind.INVALID_GRANT
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return CalendarErrorKind.TRANSIENT
    return CalendarErrorKind.PERMANENT


def _get_refresh_error_code(error: RefreshError) -> str:
    match error.args:
        case (_, {"error": str(error_code)}):
            return error_code
    return "unknown"


def _build_oauth_error(error_code: str) -> CalendarError:
    # Other codes, such as invalid_client, are for the operator to fix: reconnecting would not help.
    is_invalid_grant = error_code == "invalid_grant"
    kind = CalendarErrorKind.INVALID_GRANT if is_invalid_grant else CalendarErrorKind.TRANSIENT
    return CalendarError(kind, f"error={error_code}")
