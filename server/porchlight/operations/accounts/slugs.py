from itertools import chain, count

from slugify import slugify
from sqlalchemy import func, select, union

from porchlight.models import Business, RetiredSlug, db

MAX_BASE_SLUG_LENGTH = 40
# For a name without letters or digits, such as one made of emoji.
FALLBACK_SLUG = "business"
SLUG_REPLACEMENTS = [("'", ""), ("’", ""), ("&", " and ")]


def allocate_slug(business_name: str) -> str:
    """Return an unused ASCII slug, such as `maple-cleaning` or `maple-cleaning-2`.

    An advisory lock blocks other callers until the current transaction ends.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("businesses.slug"))))
    base_slug = _build_base_slug(business_name)
    used_slugs = _find_used_slugs(base_slug)
    candidates = chain([base_slug], (f"{base_slug}-{suffix}" for suffix in count(2)))
    return next(slug for slug in candidates if slug not in used_slugs)


def _build_base_slug(business_name: str) -> str:
    slug = slugify(
        business_name,
        max_length=MAX_BASE_SLUG_LENGTH,
        word_boundary=True,
        save_order=True,
        replacements=SLUG_REPLACEMENTS,
    )
    return slug or FALLBACK_SLUG


def _find_used_slugs(prefix: str) -> set[str]:
    statement = union(
        select(Business.slug).where(Business.slug.startswith(prefix)),
        select(RetiredSlug.slug).where(RetiredSlug.slug.startswith(prefix)),
    )
    return set(db.session.scalars(statement))
