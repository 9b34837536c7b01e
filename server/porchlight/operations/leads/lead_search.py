"""Conditions that match leads by contact details, however those were typed."""

import re

import phonenumbers
from sqlalchemy import ColumnElement, and_, false, or_, true

from porchlight.characters import DASHES, MIDDLE_DOTS, normalize_unicode
from porchlight.models.lead import Lead, normalize_search_text
from porchlight.schemas.field_types import PHONE_DIGIT_COUNTS

PHONE_FRAGMENT = re.compile(r"[(+ ]*[0-9][0-9 ()./-]*")
LIKE_METACHARACTERS = re.compile(r"[\\%_]")
# Earlier digits are taken to be a country code or a trunk prefix.
MAX_NATIONAL_DIGIT_COUNT = 10


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match leads whose name, email, address or phone holds every word of `search`."""
    search = DASHES.sub("-", normalize_unicode(search))
    terms = [search] if PHONE_FRAGMENT.fullmatch(search) else search.replace(",", " ").split()
    return and_(true(), *map(_build_term_condition, terms))


def build_same_customer_condition(lead: Lead) -> ColumnElement[bool]:
    """Match leads that have the email or the phone number of `lead`."""
    return or_(
        Lead.email == lead.email if lead.email else false(),
        Lead.search_text.endswith(_extract_national_digits(lead.phone)) if lead.phone else false(),
    )


def _build_term_condition(term: str) -> ColumnElement[bool]:
    escaped_term = LIKE_METACHARACTERS.sub(r"\\\g<0>", term)
    condition = Lead.search_text.contains(normalize_search_text(escaped_term))
    # A name can contain a middle dot, so only the phone condition replaces it.
    phone = MIDDLE_DOTS.sub(".", term)
    if PHONE_FRAGMENT.fullmatch(phone):
        return condition | Lead.search_text.contains(_extract_national_digits(phone))
    return condition


def _extract_national_digits(phone: str) -> str:
    """Return the digits of `phone` without its country code, trunk prefix or extension."""
    try:
        number = phonenumbers.parse(re.sub("^00(?=.{7})", "+", phone))
    except phonenumbers.NumberParseException:
        digits = re.sub("[a-z#].*|[^0-9]", "", phone.lower())
        is_complete = len(digits) in PHONE_DIGIT_COUNTS
        return digits.removeprefix("0")[-MAX_NATIONAL_DIGIT_COUNT:] if is_complete else digits
    return phonenumbers.national_significant_number(number)
