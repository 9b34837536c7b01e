"""Translates Pydantic's validation errors into messages that users read beside a field."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

REQUIRED_MESSAGE = "Fill this in."
FALLBACK_MESSAGE = "This isn't a value we can use."
# A validator's ValueError already holds a message for the user.
MESSAGE_TEMPLATES = {
    "value_error": "{error}",
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use {max_length:,} characters or fewer.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use {max_length} or fewer.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "enum": "Choose one of {expected}.",
    "literal_error": "Choose one of {expected}.",
    "timezone_aware": "Include a UTC offset.",
}


def format_field_errors(error: ValidationError) -> dict[str, str]:
    return {
        ".".join(map(str, details["loc"])) or "body": _format_message(details)
        for details in error.errors()
    }


def _format_message(details: ErrorDetails) -> str:
    if details["type"] == "string_too_short" and details["ctx"]["min_length"] == 1:
        return REQUIRED_MESSAGE
    template = MESSAGE_TEMPLATES.get(details["type"], FALLBACK_MESSAGE)
    return template.format(**details.get("ctx", {}))
