"""Conditions that match leads by contact details, however those were typed."""

import re

import phonenumbers
from sqlalchemy import ColumnElement, Text, and_, bindparam, false, or_, true

from porchlight.characters import DASHES, MIDDLE_DOTS, normalize_unicode
from porchlight.models.lead import Lead, normalize_search_text
from porchlight.schemas.field_types import PHONE_DIGIT_COUNTS

PHONE_FRAGMENT = re.compile(r"[(+ ]*[0-9][0-9 ()./-]*")
LIKE_METACHARACTERS = re.compile(r"[\\%_]")
# Earlier digits are taken to be a country code or a trunk prefix.
MAX_NATIONAL_DIGIT_COUNT = 10


def split_search_terms(search: str) -> list[str]:
    """Split `search` into words. A phone number with spaces stays one term."""
    search = DASHES.sub("-", normalize_unicode(search))
    return [search] if PHONE_FRAGMENT.fullmatch(search) else search.replace(",", " ").split()


def build_search_condition(term_count: int) -> ColumnElement[bool]:
    """Match leads whose name, email, address or phone holds every term.

    The terms are bound parameters, whose values come from `build_search_parameters`.
    """
    return and_(true(), *map(_build_term_condition, range(term_count)))


def build_search_parameters(terms: list[str]) -> dict[str, str | None]:
    parameters: dict[str, str | None] = {}
    for index, term in enumerate(terms):
        parameters[f"term_{index}"] = escape_like_pattern(term)
        parameters[f"phone_digits_{index}"] = _find_phone_digits(term)
    return parameters


def escape_like_pattern(text: str) -> str:
    return LIKE_METACHARACTERS.sub(r"\\\g<0>", text)


def build_same_customer_condition(lead: Lead) -> ColumnElement[bool]:
    """Match leads that have the email or the phone number of `lead`."""
    return or_(
        Lead.email == lead.email if lead.email else false(),
        Lead.search_text.endswith(_extract_national_digits(lead.phone)) if lead.phone else false(),
    )


def _build_term_condition(index: int) -> ColumnElement[bool]:
    return or_(
        Lead.search_text.contains(normalize_search_text(bindparam(f"term_{index}", type_=Text))),
        # The digits are NULL, which matches nothing, unless the term can be a phone number.
        Lead.search_text.contains(bindparam(f"phone_digits_{index}")),
    )


def _find_phone_digits(term: str) -> str | None:
    # A name can contain a middle dot, so only the phone condition replaces it.
    phone = MIDDLE_DOTS.sub(".", term)
    return _extract_national_digits(phone) if PHONE_FRAGMENT.fullmatch(phone) else None


def _extract_national_digits(phone: str) -> str:
    """Return the digits of `phone` without its country code, trunk prefix or extension."""
    try:
        number = phonenumbers.parse(re.sub("^00(?=.{7})", "+", phone))
    except phonenumbers.NumberParseException:
        digits = re.sub("[a-z#].*|[^0-9]", "", phone.lower())
        is_complete = len(digits) in PHONE_DIGIT_COUNTS
        return digits.removeprefix("0")[-MAX_NATIONAL_DIGIT_COUNT:] if is_complete else digits
    return phonenumbers.national_significant_number(number)
