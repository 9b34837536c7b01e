import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from porchlight.models import User

# OWASP's minimum for Argon2id. A hash blocks the gevent worker, and the default takes 3x as long.
PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=19456, parallelism=1)


def hash_password(password: str) -> str:
    return PASSWORD_HASHER.hash(_normalize_password(password))


def verify_password(user: User | None, password: str) -> bool:
    if user is None or user.password_hash is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        hash_password(password)
        return False
    try:
        return PASSWORD_HASHER.verify(user.password_hash, _normalize_password(password))
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFKC", password)
