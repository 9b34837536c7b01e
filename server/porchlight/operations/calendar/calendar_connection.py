"""Connects and disconnects a member's Google Calendar."""

import logging
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from porchlight.clock import get_current_time
from porchlight.crypto import decrypt_text, encrypt_text, generate_token, hash_token
from porchlight.errors import ConflictError, RequestError, ServiceUnavailableError
from porchlight.integrations.google_calendar.interface import (
    CalendarClient,
    CalendarError,
    CalendarErrorKind,
)
from porchlight.integrations.task_queue import TaskName, enqueue_task
from porchlight.models import CalendarAuthorization, CalendarConnection, CalendarStatus, Member, db
from porchlight.operations.calendar.calendar_grants import decrypt_refresh_token
from porchlight.operations.calendar.calendar_sync import request_member_calendar_sync
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.permissions import require_write_access
from porchlight.operations.common.row_locks import lock_rows
from porchlight.schemas.calendar import CalendarConnectionResponse

AUTHORIZATION_LIFETIME = timedelta(minutes=15)

logger = logging.getLogger(__name__)


def describe_connection(
    calendar: CalendarClient | None, member: Member
) -> CalendarConnectionResponse:
    connection = db.session.get(CalendarConnection, member.id)
    return CalendarConnectionResponse(
        is_configured=calendar is not None,
        status=member.calendar_status,
        should_block_busy_times=connection is not None and connection.should_block_busy_times,
    )


def start_authorization(calendar: CalendarClient | None, member: Member) -> str:
    """Return the URL of Google's consent page. An earlier state of `member` becomes invalid."""
    require_write_access(member)
    state = generate_token()
    request = _require_calendar(calendar).create_authorization_request(state)
    values = {
        "state_hash": hash_token(state),
        "encrypted_code_verifier": encrypt_text(request.code_verifier),
        "expires_at": get_current_time() + AUTHORIZATION_LIFETIME,
    }
    db.session.execute(
        insert(CalendarAuthorization)
        .values(member_id=member.id, **values)
        .on_conflict_do_update(index_elements=["member_id"], set_=values)
    )
    db.session.commit()
    return request.url


def connect_calendar(
    calendar: CalendarClient | None, member: Member, *, code: str, state: str
) -> None:
    """Attach the grant for `code`, provided that `member` started the flow with `state`."""
    require_write_access(member)
    refresh_token = _exchange_code(_require_calendar(calendar), code, _consume_state(member, state))

    # The lock orders the catch-up sync with the member's booking writes.
    lock_rows(member)
    member.calendar_status = CalendarStatus.CONNECTED
    connection = db.session.merge(
        CalendarConnection(member_id=member.id, encrypted_refresh_token=encrypt_text(refresh_token))
    )
    _reset_busy_times(connection)
    request_member_calendar_sync(member)
    publish_account_updated(member.business_id)
    db.session.commit()


def set_busy_time_blocking(member: Member, *, is_enabled: bool) -> None:
    require_write_access(member)
    connection = db.session.get(CalendarConnection, member.id, with_for_update=True)
    if connection is None:
        raise ConflictError("Connect Google Calendar first.", code="calendar_not_connected")
    connection.should_block_busy_times = is_enabled
    _reset_busy_times(connection)
    publish_account_updated(member.business_id)
    db.session.commit()


def disconnect_calendar(calendar: CalendarClient | None, member: Member) -> None:
    """Delete the grant, then ask Google to revoke it. Read-only staff may disconnect too."""
    connection = db.session.get(CalendarConnection, member.id)
    remove_calendar_connection(member)
    publish_account_updated(member.business_id)
    db.session.commit()

    if calendar is None or connection is None:
        return
    try:
        calendar.revoke_token(decrypt_refresh_token(connection))
    except CalendarError as error:
        logger.warning("Token revocation failed for member_id=%s: %s", member.id, error)


def remove_calendar_connection(member: Member) -> None:
    """Delete the stored grant. Events stay in the Google calendar. Does not commit."""
    member.calendar_status = CalendarStatus.DISCONNECTED
    db.session.execute(delete(CalendarConnection).where(CalendarConnection.member_id == member.id))


def _require_calendar(calendar: CalendarClient | None) -> CalendarClient:
    if calendar is None:
        raise ConflictError(
            "Google Calendar isn't set up on this server.", code="calendar_not_configured"
        )
    return calendar


def _consume_state(member: Member, state: str) -> str:
    """Return the PKCE code verifier of `state`. Commits, so that `state` is single-use."""
    encrypted_code_verifier = db.session.scalar(
        delete(CalendarAuthorization)
        .where(
            CalendarAuthorization.member_id == member.id,
            CalendarAuthorization.state_hash == hash_token(state),
            CalendarAuthorization.expires_at > get_current_time(),
        )
        .returning(CalendarAuthorization.encrypted_code_verifier)
    )
    db.session.commit()
    if encrypted_code_verifier is None:
        raise RequestError("That Google sign-in has expired. Try again.", code="invalid_state")
    return decrypt_text(encrypted_code_verifier)


def _exchange_code(calendar: CalendarClient, code: str, code_verifier: str) -> str:
    try:
        return calendar.fetch_refresh_token(code, code_verifier)
    except CalendarError as error:
        logger.warning("Authorization code exchange failed: %s", error)
        if error.kind is CalendarErrorKind.INVALID_GRANT:
            raise RequestError(
                "Google didn't give access to your calendar. Try again, and allow access.",
                code="calendar_access_denied",
            ) from error
        raise ServiceUnavailableError("Couldn't reach Google. Try again in a moment.") from error


def _reset_busy_times(connection: CalendarConnection) -> None:
    connection.busy_times = []
    connection.next_refresh_at = None
    if connection.should_block_busy_times:
        connection.next_refresh_at = get_current_time()
        enqueue_task(TaskName.REFRESH_BUSY_TIMES, connection.member_id)
