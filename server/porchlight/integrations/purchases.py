from typing import Protocol

from porchlight.settings import Settings


class PurchaseVerifier(Protocol):
    """The app stores' purchase verification."""


def create_purchase_verifier(settings: Settings) -> PurchaseVerifier:
    return object()
