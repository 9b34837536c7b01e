"""Changes to a user's own credentials."""

from datetime import timedelta

from sqlalchemy.exc import IntegrityError

from porchlight.clock import get_current_time
from porchlight.errors import ForbiddenError, InvalidFieldsError
from porchlight.models import User, UserSession, db
from porchlight.operations.accounts.account_emails import (
    VERIFICATION_EMAIL,
    queue_email_change_notice,
    queue_link_email,
)
from porchlight.operations.accounts.email_tokens import revoke_email_tokens
from porchlight.operations.accounts.passwords import hash_password, verify_password
from porchlight.operations.accounts.sessions import revoke_sessions
from porchlight.operations.accounts.users import EmailTakenError, lock_user
from porchlight.operations.common.live_events import publish_account_updated

# How long a session that started from an emailed link can change credentials without a password.
REAUTHENTICATION_WINDOW = timedelta(minutes=15)


def change_password(session: UserSession, password: str, *, current_password: str) -> None:
    lock_user(session.user)
    _require_reauthentication(session, current_password)

    _revoke_other_sessions_and_links(session)
    session.user.password_hash = hash_password(password)
    db.session.commit()


def change_email(session: UserSession, email: str, *, current_password: str) -> None:
    """Replace the user's address with `email`, which starts unverified."""
    user = session.user
    lock_user(user)
    _require_reauthentication(session, current_password)
    if email == user.email:
        raise InvalidFieldsError({"email": "This is already your email."})

    _revoke_other_sessions_and_links(session)
    if user.is_email_verified:
        queue_email_change_notice(user.email, email)
    _set_unverified_email(user, email)
    queue_link_email(email, VERIFICATION_EMAIL)
    db.session.commit()


def resend_verification_email(user: User) -> None:
    if not user.is_email_verified:
        queue_link_email(user.email, VERIFICATION_EMAIL)
        db.session.commit()


def _require_reauthentication(session: UserSession, current_password: str) -> None:
    session_age = get_current_time() - session.created_at
    if session.is_from_email_link and session_age < REAUTHENTICATION_WINDOW:
        return
    if not session.user.has_password:
        raise ForbiddenError(
            "To confirm it's you, open a new link from your email first.",
            code="reauthentication_required",
        )
    if not current_password:
        raise InvalidFieldsError({"currentPassword": "Enter your current password."})
    if not verify_password(session.user, current_password):
        raise InvalidFieldsError({"currentPassword": "That isn't your current password."})


def _revoke_other_sessions_and_links(session: UserSession) -> None:
    revoke_sessions(session.user, UserSession.id != session.id)
    revoke_email_tokens(session.user.email)


def _set_unverified_email(user: User, email: str) -> None:
    user.email = email
    user.is_email_verified = False
    try:
        db.session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error

    if user.member is not None:
        user.member.email = email
        publish_account_updated(user.member.business_id)
