"""Verifies purchases of Pro with the App Store and Google Play."""

from porchlight.integrations.purchases.interface import (
    InvalidPurchaseError,
    PurchaseVerifier,
    StoreUnavailableError,
    VerifiedPurchase,
)
from porchlight.integrations.purchases.verifier import create_purchase_verifier

__all__ = [
    "InvalidPurchaseError",
    "PurchaseVerifier",
    "StoreUnavailableError",
    "VerifiedPurchase",
    "create_purchase_verifier",
]
