import re

from sqlalchemy import select

from porchlight.errors import NotFoundError
from porchlight.models import Business, db

SLUG_PATTERN = re.compile("[A-Za-z0-9-]+")


def get_business_by_slug(slug: str) -> Business:
    """Match `slug` without case, since customers retype it from printed material."""
    statement = select(Business).where(Business.slug == slug.lower())
    business = db.session.scalar(statement) if SLUG_PATTERN.fullmatch(slug) else None
    if business is None:
        raise NotFoundError(
            "There's no form at this address. Check the link, or ask the business for a new one."
        )
    return business
