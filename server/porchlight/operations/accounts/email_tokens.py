"""Single-use tokens that are sent by email. No function here commits."""

from datetime import timedelta

from sqlalchemy import delete, select

from porchlight.clock import get_current_time
from porchlight.crypto import generate_token, hash_token
from porchlight.errors import NotFoundError
from porchlight.models import EmailToken, TokenPurpose, db

TOKEN_LIFETIMES = {
    TokenPurpose.MAGIC_LINK: timedelta(minutes=15),
    TokenPurpose.VERIFICATION: timedelta(days=1),
    TokenPurpose.ACCOUNT_DELETION: timedelta(minutes=15),
}


class InvalidLinkError(NotFoundError):
    code = "invalid_link"

    def __init__(self) -> None:
        super().__init__("This link has expired or was already used.")


def add_email_token(email: str, purpose: TokenPurpose) -> str:
    token = generate_token()
    db.session.add(
        EmailToken(
            email=email,
            purpose=purpose,
            token_hash=hash_token(token),
            expires_at=get_current_time() + TOKEN_LIFETIMES[purpose],
        )
    )
    return token


def get_email_token(token: str, *purposes: TokenPurpose) -> EmailToken:
    """Return the row of `token`, if it is unexpired and has one of `purposes`."""
    email_token = db.session.scalar(
        select(EmailToken).where(
            EmailToken.token_hash == hash_token(token),
            EmailToken.purpose.in_(purposes),
            EmailToken.expires_at > get_current_time(),
        )
    )
    if email_token is None:
        raise InvalidLinkError
    return email_token


def consume_email_token(email_token: EmailToken) -> None:
    """Delete `email_token`. Of concurrent calls, all but one raise InvalidLinkError."""
    statement = delete(EmailToken).where(EmailToken.id == email_token.id)
    if db.session.scalar(statement.returning(EmailToken.id)) is None:
        raise InvalidLinkError


def revoke_email_tokens(email: str) -> None:
    db.session.execute(delete(EmailToken).where(EmailToken.email == email))


def delete_expired_email_tokens() -> None:
    db.session.execute(delete(EmailToken).where(EmailToken.expires_at <= get_current_time()))
