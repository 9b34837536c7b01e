from porchlight.models import Lead


def add_conversations(leads: dict[str, Lead]) -> None:
    pass
