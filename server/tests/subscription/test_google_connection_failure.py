import socket

import pytest

from tests.support.purchases import claim_purchase


@pytest.fixture
def google_play_api_url():
    """The URL of a bound port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}/"


def test_refused_connection_answers_503(owner_client, google_play):
    assert claim_purchase(owner_client, "google", "play-token").status_code == 503


def test_refused_connection_logs_no_purchase_token(owner_client, google_play, caplog):
    claim_purchase(owner_client, "google", "play-token")

    assert "ConnectionError" in caplog.text
    assert "play-token" not in caplog.text
