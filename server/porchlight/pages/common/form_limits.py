"""Per-IP limits that all form routes share. Entering one counts a hit, or raises a 429."""

from contextlib import AbstractContextManager

from porchlight.extensions import limiter


def create_submission_limit() -> AbstractContextManager[None]:
    return limiter.shared_limit("5 per 10 minutes", scope="submissions")


def create_upload_limit() -> AbstractContextManager[None]:
    """Bound the decoding of photos, which also happens for posts that are then rejected."""
    return limiter.shared_limit("15 per 10 minutes", scope="uploads")
