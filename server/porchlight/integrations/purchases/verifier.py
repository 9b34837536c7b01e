from dataclasses import dataclass

from google.oauth2.service_account import Credentials

from porchlight.integrations.purchases.app_store import AppStoreVerifier
from porchlight.integrations.purchases.google_play import (
    GOOGLE_PLAY_API_URL,
    GOOGLE_PLAY_SCOPE,
    GooglePlayClient,
)
from porchlight.integrations.purchases.interface import (
    InvalidPurchaseError,
    PurchaseVerifier,
    VerifiedPurchase,
)
from porchlight.models import Store
from porchlight.settings import Settings


@dataclass(frozen=True)
class StorePurchaseVerifier:
    """Delegates to the client of each store. A client is None when it is not configured."""

    app_store: AppStoreVerifier | None
    google_play: GooglePlayClient | None

    def list_configured_stores(self) -> list[Store]:
        clients = {Store.APPLE: self.app_store, Store.GOOGLE: self.google_play}
        return [store for store, client in clients.items() if client]

    def verify_purchase(self, store: Store, purchase_token: str) -> VerifiedPurchase:
        client = self._get_app_store() if store is Store.APPLE else self._get_google_play()
        return client.verify_purchase(purchase_token)

    def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        return self._get_app_store().verify_notification(signed_payload)

    def acknowledge_google_purchase(self, purchase_token: str) -> None:
        self._get_google_play().acknowledge_purchase(purchase_token)

    def _get_app_store(self) -> AppStoreVerifier:
        if self.app_store is None:
            raise InvalidPurchaseError("APPLE_ROOT_CERTIFICATE_FILE is not set")
        return self.app_store

    def _get_google_play(self) -> GooglePlayClient:
        if self.google_play is None:
            raise InvalidPurchaseError("GOOGLE_PLAY_CREDENTIALS_FILE is not set")
        return self.google_play


def create_purchase_verifier(
    settings: Settings, *, google_play_api_url: str = GOOGLE_PLAY_API_URL
) -> PurchaseVerifier:
    app_store = google_play = None
    if certificate_file := settings.apple_root_certificate_file:
        app_store = AppStoreVerifier(settings, certificate_file.read_bytes())
    if credentials_file := settings.google_play_credentials_file:
        credentials = Credentials.from_service_account_file(
            credentials_file, scopes=[GOOGLE_PLAY_SCOPE]
        )
        google_play = GooglePlayClient(settings, credentials, google_play_api_url)
    return StorePurchaseVerifier(app_store, google_play)
