from porchlight.models import User
from porchlight.operations.accounts.email_tokens import InvalidLinkError
from porchlight.operations.accounts.sessions import revoke_sessions
from porchlight.operations.accounts.users import find_user_for_update, insert_user


def claim_email_address(email: str, current_user: User | None) -> User:
    """Return the user of `email`, created if necessary, with the address verified. No commit.

    The caller has proved control of the address with an emailed token. Anyone could have signed
    up with it before that, so an unverified account loses its sessions and its password unless
    it is `current_user`.
    """
    user = insert_user(email) or find_user_for_update(User.email == email)
    if user is None:
        # The account was deleted or changed its address between the two statements.
        raise InvalidLinkError

    if not user.is_email_verified and user is not current_user:
        user.password_hash = None
        revoke_sessions(user)
    user.is_email_verified = True
    return user
