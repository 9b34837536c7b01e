"""Checks a submission's answers, which are keyed by field id, and labels them for storage."""

from collections.abc import Mapping, Sequence
from datetime import date

from porchlight.models import Answer, FieldType, FormField
from porchlight.schemas.field_errors import REQUIRED_MESSAGE

UNKNOWN_FIELD_LABEL = "Other details"
CHOICE_MESSAGE = "Choose one from the list."


def find_answer_errors(fields: Sequence[FormField], values: Mapping[str, str]) -> dict[str, str]:
    return {
        f"answers.{field.id}": message
        for field in fields
        if (message := _find_answer_error(field, values.get(str(field.id), "")))
    }


def label_answers(fields: Sequence[FormField], values: Mapping[str, str]) -> list[Answer]:
    """Return the non-empty answers in form order, followed by those to deleted fields."""
    unlabeled_values = dict(values)
    answers = [
        Answer(label=field.label, type=field.type, value=unlabeled_values.pop(str(field.id), ""))
        for field in fields
    ]
    answers += [
        Answer(label=UNKNOWN_FIELD_LABEL, type=FieldType.LONGTEXT, value=value)
        for value in unlabeled_values.values()
    ]
    return [answer for answer in answers if answer["value"]]


def find_address(fields: Sequence[FormField], values: Mapping[str, str]) -> str | None:
    addresses = (values.get(str(field.id)) for field in fields if field.is_address)
    return next((address.replace("\n", ", ") for address in addresses if address), None)


def _find_answer_error(field: FormField, value: str) -> str | None:
    if not value and not field.required:
        return None
    if field.type is FieldType.SELECT and value not in field.options:
        return CHOICE_MESSAGE
    if not value:
        return REQUIRED_MESSAGE
    if field.type is FieldType.DATE and not _is_iso_date(value):
        return "Enter a full date, with a four-digit year."
    return None


def _is_iso_date(value: str) -> bool:
    try:
        return date.fromisoformat(value).isoformat() == value
    except ValueError:
        return False
