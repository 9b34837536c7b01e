from porchlight.models import Member


def add_history(members: dict[str, Member]) -> None:
    pass
