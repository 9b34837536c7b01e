import pytest

from porchlight.integrations.purchases import create_purchase_verifier
from tests.support.app_store import APPLE_APP_ID, AppStoreSigner
from tests.support.google_play import GooglePlayMock
from tests.support.services import override_services


@pytest.fixture
def app_store(settings, tmp_path, monkeypatch):
    """A signer whose root certificate the production verifier trusts."""
    signer = AppStoreSigner()
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_bytes(signer.root.certificate_der)
    store_settings = settings.model_copy(
        update={"apple_root_certificate_file": certificate_file, "apple_app_id": APPLE_APP_ID}
    )
    override_services(monkeypatch, purchases=create_purchase_verifier(store_settings))
    return signer


@pytest.fixture
def google_play_api_url(httpserver):
    return httpserver.url_for("/")


@pytest.fixture
def google_play(settings, tmp_path, monkeypatch, httpserver, google_play_api_url):
    """A mock that the production verifier calls in place of Google."""
    mock = GooglePlayMock(httpserver)
    credentials_file = tmp_path / "service-account.json"
    credentials_file.write_text(mock.build_credentials_json())
    store_settings = settings.model_copy(update={"google_play_credentials_file": credentials_file})
    verifier = create_purchase_verifier(store_settings, google_play_api_url=google_play_api_url)
    override_services(monkeypatch, purchases=verifier)
    return mock
