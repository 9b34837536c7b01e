from porchlight.models import Lead


def add_bookings(leads: dict[str, Lead]) -> None:
    pass
