import pytest

from dev.fake_google import create_fake_google_client
from tests.support.google_server import GoogleServer
from tests.support.services import override_services


@pytest.fixture(autouse=True)
def google(tmp_path, monkeypatch, settings):
    """Run the fake Google on a local port, and point the production client at it."""
    with GoogleServer(tmp_path / "google.json") as server:
        calendar = create_fake_google_client(server.url, str(settings.public_url))
        override_services(monkeypatch, calendar=calendar)
        yield server


@pytest.fixture
def connected_calendar(google, owner_client):
    google.connect_account(owner_client)
