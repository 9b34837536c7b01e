"""Deletes an account, from the app or through a link that the public deletion page emails."""

from sqlalchemy import delete, exists, select

from porchlight.errors import InvalidFieldsError
from porchlight.models import Business, Lead, Member, RetiredSlug, TokenPurpose, User, db
from porchlight.operations.accounts.account_emails import ACCOUNT_DELETION_EMAIL, queue_link_email
from porchlight.operations.accounts.email_tokens import (
    InvalidLinkError,
    get_email_token,
    revoke_email_tokens,
)
from porchlight.operations.accounts.sessions import revoke_sessions
from porchlight.operations.accounts.users import lock_user
from porchlight.operations.staff.member_removal import deactivate_member

CONFIRMATION_TEXT = "DELETE"


def delete_account(user: User, confirmation: str) -> None:
    """Delete `user`. An owner's business is deleted too, if `confirmation` is CONFIRMATION_TEXT."""
    lock_user(user)
    member = user.member
    if member is not None and member.is_owner:
        _require_confirmation(confirmation)
        _delete_business(member.business)
    elif member is not None:
        deactivate_member(member)
        # The row stays for the member's bookings, which need only the name.
        member.email = ""

    revoke_email_tokens(user.email)
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()


def send_deletion_link(email: str) -> None:
    if db.session.scalar(select(exists().where(User.email == email))):
        queue_link_email(email, ACCOUNT_DELETION_EMAIL)
        db.session.commit()


def get_user_by_deletion_token(token: str) -> User:
    email_token = get_email_token(token, TokenPurpose.ACCOUNT_DELETION)
    user = db.session.scalar(select(User).where(User.email == email_token.email))
    if user is None:
        raise InvalidLinkError
    return user


def _require_confirmation(confirmation: str) -> None:
    if confirmation.upper() != CONFIRMATION_TEXT:
        raise InvalidFieldsError({"confirmation": f"Type {CONFIRMATION_TEXT} to confirm."})


def _delete_business(business: Business) -> None:
    """Sign every member out and delete `business`. Foreign keys cascade to all of its rows."""
    # Lock in the order that writers do. The cascade's own order can deadlock with them.
    for model in (Member, Lead):
        db.session.execute(
            select(model.id).filter_by(business_id=business.id).with_for_update(key_share=True)
        )
    statement = select(User).join(User.member).where(Member.business_id == business.id)
    for user in db.session.scalars(statement).all():
        revoke_sessions(user)
    db.session.add(RetiredSlug(slug=business.slug))
    db.session.execute(delete(Business).where(Business.id == business.id))
