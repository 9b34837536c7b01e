"""The answers that a lead stores, and their display."""

from datetime import date

# Pydantic accepts the TypedDict of the typing module only from Python 3.12.
from typing_extensions import TypedDict

from porchlight.formatting import format_day
from porchlight.models.form_field import FieldType

MAX_SUMMARY_LENGTH = 160


class Answer(TypedDict):
    """A custom field's value, with the label and type that the field had at submission."""

    label: str
    type: FieldType
    value: str


def format_answer_value(answer: Answer) -> str:
    if answer["type"] == FieldType.DATE:
        return format_day(date.fromisoformat(answer["value"]))
    return answer["value"]


def list_job_answers(answers: list[Answer], address: str | None) -> list[Answer]:
    """Return the answers other than the one that filled `address`."""
    return [answer for answer in answers if answer["value"] != address]


def summarize_job(answers: list[Answer], address: str | None, notes: str) -> str:
    """Return one line about the job: the job answers, or else `notes`."""
    description = " · ".join(map(format_answer_value, list_job_answers(answers, address))) or notes
    return description[:MAX_SUMMARY_LENGTH].replace("\n", " ")
