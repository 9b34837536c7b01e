import re

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, lazyload

from porchlight.errors import NotFoundError
from porchlight.models import Business, db

SLUG_PATTERN = re.compile("[A-Za-z0-9-]+")
BUSINESS_BY_SLUG_QUERY = (
    select(Business)
    .where(Business.slug == bindparam("slug"))
    .options(joinedload(Business.form_fields), lazyload(Business.subscription))
)


class FormNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(
            "There's no form at this address. Check the link, or ask the business for a new one."
        )


def get_business_by_slug(slug: str) -> Business:
    """Match `slug` without case, since customers retype it from printed material."""
    business = None
    if SLUG_PATTERN.fullmatch(slug):
        result = db.session.scalars(BUSINESS_BY_SLUG_QUERY, {"slug": slug.lower()})
        business = result.unique().one_or_none()
    if business is None:
        raise FormNotFoundError
    return business
