"""Reads a stored Google grant, and records that it has become invalid."""

from cryptography.fernet import InvalidToken
from sqlalchemy import select

from porchlight.crypto import decrypt_text
from porchlight.integrations.google_calendar.interface import CalendarError, CalendarErrorKind
from porchlight.models import CalendarConnection, CalendarStatus, Member, db
from porchlight.operations.common.live_events import publish_account_updated


def decrypt_refresh_token(connection: CalendarConnection) -> str:
    try:
        return decrypt_text(connection.encrypted_refresh_token)
    except InvalidToken as error:
        detail = "encrypted_refresh_token was encrypted with another SECRET_KEY"
        raise CalendarError(CalendarErrorKind.INVALID_GRANT, detail) from error


def mark_reconnect_required(connection: CalendarConnection) -> None:
    """Flag the member, unless the grant was replaced or deleted after `connection` was loaded."""
    member = db.session.get(Member, connection.member_id, with_for_update={"key_share": True})
    current_token = db.session.scalar(
        select(CalendarConnection.encrypted_refresh_token).filter_by(member_id=connection.member_id)
    )
    if member is not None and current_token == connection.encrypted_refresh_token:
        member.calendar_status = CalendarStatus.RECONNECT_REQUIRED
        publish_account_updated(member.business_id)
