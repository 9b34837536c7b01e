"""Reads a stored Google grant, and records that it has become invalid."""

from cryptography.fernet import InvalidToken
from sqlalchemy import exists, update

from porchlight.crypto import decrypt_text
from porchlight.integrations.calendar_client import CalendarError, CalendarErrorKind
from porchlight.models import CalendarConnection, CalendarStatus, Member, db
from porchlight.operations.live_events import publish_account_updated


def decrypt_refresh_token(connection: CalendarConnection) -> str:
    try:
        return decrypt_text(connection.encrypted_refresh_token)
    except InvalidToken as error:
        detail = "encrypted_refresh_token was encrypted with another SECRET_KEY"
        raise CalendarError(CalendarErrorKind.INVALID_GRANT, detail) from error


def mark_reconnect_required(connection: CalendarConnection) -> None:
    """Flag the member, unless the grant was replaced or deleted after `connection` was loaded."""
    is_grant_current = exists().where(
        CalendarConnection.member_id == connection.member_id,
        CalendarConnection.encrypted_refresh_token == connection.encrypted_refresh_token,
    )
    business_id = db.session.scalar(
        update(Member)
        .where(Member.id == connection.member_id, is_grant_current)
        .values(calendar_status=CalendarStatus.RECONNECT_REQUIRED)
        .returning(Member.business_id)
    )
    if business_id is not None:
        publish_account_updated(business_id)
