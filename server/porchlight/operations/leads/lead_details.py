from porchlight.models import Lead
from porchlight.models.answer import format_answer_value


def list_lead_details(lead: Lead) -> list[tuple[str, str]]:
    """Return the contacts and answers of `lead` as (label, value) pairs for an email."""
    answers = [(answer["label"], format_answer_value(answer)) for answer in lead.job_answers]
    details = [("Email", lead.email), ("Phone", lead.phone), *answers, ("Address", lead.address)]
    return [(label, value) for label, value in details if value]
