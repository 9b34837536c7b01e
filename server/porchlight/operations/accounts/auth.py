from porchlight.errors import ForbiddenError, UnauthenticatedError
from porchlight.models import EmailToken, TokenPurpose, User, UserSession, db
from porchlight.operations.accounts.account_emails import (
    PASSWORD_RESET_EMAIL,
    SIGN_IN_EMAIL,
    VERIFICATION_EMAIL,
    queue_link_email,
)
from porchlight.operations.accounts.email_tokens import (
    consume_email_token,
    delete_expired_email_tokens,
    get_email_token,
)
from porchlight.operations.accounts.email_verification import claim_email_address
from porchlight.operations.accounts.passwords import hash_password, verify_password
from porchlight.operations.accounts.sessions import (
    add_session,
    delete_expired_sessions,
    revoke_sessions,
)
from porchlight.operations.accounts.users import EmailTakenError, find_user_for_update, insert_user
from porchlight.schemas.auth import MagicLinkPurpose


def sign_up(email: str, password: str) -> str:
    """Create an unverified user, and return the token of a new session."""
    user = insert_user(email, hash_password(password))
    if user is None:
        raise EmailTakenError
    queue_link_email(email, VERIFICATION_EMAIL)
    token = add_session(user)
    db.session.commit()
    return token


def log_in(email: str, password: str) -> str:
    """Return the token of a new session."""
    # Without the lock, a concurrent password change would not revoke the session added here.
    user = find_user_for_update(User.email == email)
    if not verify_password(user, password) or user is None:
        raise UnauthenticatedError(
            "That email and password don't match.", code="invalid_credentials"
        )
    token = add_session(user)
    db.session.commit()
    return token


def log_out(session: UserSession) -> None:
    revoke_sessions(session.user, UserSession.id == session.id)
    db.session.commit()


def send_magic_link(email: str, purpose: MagicLinkPurpose) -> None:
    """Email a magic link. An address without an account gets one when the link is redeemed."""
    queue_link_email(email, PASSWORD_RESET_EMAIL if purpose == "passwordReset" else SIGN_IN_EMAIL)
    db.session.commit()


def redeem_email_token(token: str, current_user: User | None) -> str | None:
    """Verify the address of `token`. Return a new session's token if it is a magic link."""
    email_token = get_email_token(token, TokenPurpose.MAGIC_LINK, TokenPurpose.VERIFICATION)
    _require_matching_user(email_token, current_user)
    user = claim_email_address(email_token.email, current_user)
    consume_email_token(email_token)

    is_magic_link = email_token.purpose is TokenPurpose.MAGIC_LINK
    session_token = add_session(user, is_from_email_link=True) if is_magic_link else None
    db.session.commit()
    return session_token


def purge_expired_tokens() -> None:
    delete_expired_sessions()
    delete_expired_email_tokens()
    db.session.commit()


def _require_matching_user(email_token: EmailToken, current_user: User | None) -> None:
    if current_user is not None and current_user.email != email_token.email:
        raise ForbiddenError("This link is for another account.", code="account_mismatch")
    if current_user is None and email_token.purpose is TokenPurpose.VERIFICATION:
        raise ForbiddenError("Sign in to verify your email.", code="sign_in_required")
