"""Field types that normalize what people type, shared by all request schemas."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field

from porchlight.characters import DASHES, MIDDLE_DOTS, UNSTORABLE_CHARACTERS, normalize_unicode
from porchlight.schemas.field_errors import REQUIRED_MESSAGE

PHONE_PATTERN = re.compile(
    r"(?P<number>\(?\+?[0-9 ()./-]+)"
    r"(?P<extension>,? ?(x|ext(ension)?[.:]?|#) ?[0-9]{1,6})?"
    r"(?P<label> ?\([a-z ]+\))?",
    re.I,
)
PHONE_DIGIT_COUNTS = range(7, 21)
SUPPORTED_YEARS = range(2000, 2200)


def normalize_single_line(value: object) -> object:
    if not isinstance(value, str):
        return value
    return " ".join(UNSTORABLE_CHARACTERS.sub("", value).split())


def normalize_multiline(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "\n".join(UNSTORABLE_CHARACTERS.sub("", value).splitlines()).strip()


def convert_blank_to_none(value: object) -> object:
    return None if normalize_single_line(value) == "" else value


def require_visible_text(value: str) -> str:
    if not normalize_unicode(value):
        raise ValueError(REQUIRED_MESSAGE)
    return value


def normalize_email(value: str) -> str:
    try:
        # test_environment only admits the .test domain, which people use to try the product.
        result = validate_email(
            normalize_unicode(value), check_deliverability=False, test_environment=True
        )
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error
    if result.ascii_email is None:
        raise ValueError("Use an email address without accented letters before the @.")
    return result.ascii_email.lower()


def normalize_phone(value: str) -> str:
    """Return `value` in ASCII, with its grouping kept."""
    phone = MIDDLE_DOTS.sub(".", DASHES.sub("-", normalize_unicode(value)))
    phone = re.sub(r"\d", lambda digit: str(int(digit[0])), phone)
    match = PHONE_PATTERN.fullmatch(phone)
    if match is None or len(re.findall(r"\d", match["number"])) not in PHONE_DIGIT_COUNTS:
        raise ValueError("Enter a phone number of 7 to 20 digits.")
    return phone


def validate_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError("Choose a date between the years 2000 and 2199.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# In an Annotated type these follow the Field, so that its length limits apply to normalized text.
SingleLine = BeforeValidator(normalize_single_line)
Multiline = BeforeValidator(normalize_multiline)
BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[
    str, Field(min_length=1, max_length=100), SingleLine, AfterValidator(require_visible_text)
]
Notes = Annotated[str, Field(max_length=5000), Multiline]
SearchText = Annotated[str, Field(max_length=200), SingleLine]
Token = Annotated[str, Field(min_length=1, max_length=200), SingleLine]
EmailAddress = Annotated[str, Field(max_length=254), SingleLine, AfterValidator(normalize_email)]
PhoneNumber = Annotated[str, Field(max_length=60), SingleLine, AfterValidator(normalize_phone)]
OptionalEmailAddress = Annotated[EmailAddress | None, BlankAsNone]
OptionalPhoneNumber = Annotated[PhoneNumber | None, BlankAsNone]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
