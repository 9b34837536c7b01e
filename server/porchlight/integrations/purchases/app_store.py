"""Verifies StoreKit 2 transactions and App Store Server Notifications V2, without a network."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException

from porchlight.clock import get_current_time
from porchlight.integrations.purchases.interface import (
    InvalidPurchaseError,
    VerifiedPurchase,
    parse_business_id,
)
from porchlight.models import Store
from porchlight.settings import Settings

# App Review buys in Sandbox from the production server. The library checks no signature in the
# Xcode and LocalTesting environments, so they must never be listed.
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)

Payload = TypeVar("Payload")


class AppStoreVerifier:
    def __init__(self, settings: Settings, root_certificate: bytes) -> None:
        self._product_id = settings.store_product_id
        self._verifiers = [
            SignedDataVerifier(
                root_certificates=[root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.store_application_id,
                app_apple_id=settings.apple_app_id,
            )
            for environment in ACCEPTED_ENVIRONMENTS
        ]

    def verify_purchase(self, signed_transaction: str) -> VerifiedPurchase:
        transaction = self._decode_transaction(signed_transaction)
        if transaction.productId != self._product_id:
            raise InvalidPurchaseError(f"unexpected productId {transaction.productId!r}")
        return _parse_transaction(transaction)

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        notification = self._decode_jws(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        )
        data = notification.data
        if data is None or data.signedTransactionInfo is None:
            return None
        transaction = self._decode_transaction(data.signedTransactionInfo)
        if transaction.productId != self._product_id:
            return None

        purchase = _parse_transaction(transaction)
        if data.signedRenewalInfo and transaction.revocationDate is None:
            renewal_info = self._decode_jws(
                SignedDataVerifier.verify_and_decode_renewal_info, data.signedRenewalInfo
            )
            purchase = _apply_renewal_info(purchase, renewal_info)
        return replace(purchase, reported_at=_parse_timestamp(notification.signedDate))

    def _decode_transaction(self, jws: str) -> JWSTransactionDecodedPayload:
        return self._decode_jws(SignedDataVerifier.verify_and_decode_signed_transaction, jws)

    def _decode_jws(
        self, decode_payload: Callable[[SignedDataVerifier, str], Payload], jws: str
    ) -> Payload:
        """Decode `jws` with the verifier of the first environment that accepts it."""
        failure_statuses = []
        for verifier in self._verifiers:
            try:
                return decode_payload(verifier, jws)
            except VerificationException as error:
                failure_statuses.append(error.status.name)
        raise InvalidPurchaseError(f"JWS verification failed with {failure_statuses}")


def _parse_transaction(transaction: JWSTransactionDecodedPayload) -> VerifiedPurchase:
    if transaction.originalTransactionId is None:
        raise InvalidPurchaseError("originalTransactionId is missing")
    expires_at = _parse_timestamp(transaction.revocationDate or transaction.expiresDate)
    return VerifiedPurchase(
        store=Store.APPLE,
        purchase_id=transaction.originalTransactionId,
        business_id=parse_business_id(transaction.appAccountToken),
        purchased_at=_parse_timestamp(transaction.purchaseDate),
        # Not signedDate: a transaction has no renewal info, so even a newly signed copy must
        # sort before the notifications about its billing period.
        reported_at=_parse_timestamp(transaction.revocationDate or transaction.purchaseDate),
        expires_at=expires_at,
        will_renew=expires_at > get_current_time(),
    )


def _apply_renewal_info(
    purchase: VerifiedPurchase, renewal_info: JWSRenewalInfoDecodedPayload
) -> VerifiedPurchase:
    is_auto_renew_on = renewal_info.autoRenewStatus is AutoRenewStatus.ON
    will_renew = is_auto_renew_on and not renewal_info.isInBillingRetryPeriod
    if renewal_info.isInBillingRetryPeriod and renewal_info.gracePeriodExpiresDate:
        grace_period_end = _parse_timestamp(renewal_info.gracePeriodExpiresDate)
        purchase = replace(purchase, expires_at=grace_period_end)
    return replace(purchase, will_renew=will_renew)


def _parse_timestamp(epoch_milliseconds: int | None) -> datetime:
    if epoch_milliseconds is None:
        raise InvalidPurchaseError("purchaseDate, expiresDate or signedDate is missing")
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
