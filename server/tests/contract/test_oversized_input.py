"""Sends oversized input to the production entry point under gunicorn."""

import os
import sys
from http.client import HTTPConnection

import pytest
import requests
from simple_websocket import Client, ConnectionClosed

from benchmarks.processes import LOOPBACK_HOST, ManagedProcess, find_free_port
from dev.settings import DEFAULT_ENVIRONMENT
from tests.support.factories import update_row
from tests.support.form import CUSTOMER
from tests.support.images import encode_image
from tests.support.pages import list_alerts

MEGABYTE = 1024 * 1024
TIMEOUT_SECONDS = 30
INBOUND_CREDENTIALS = ("inbound", DEFAULT_ENVIRONMENT["INBOUND_EMAIL_SECRET"])


@pytest.fixture(scope="module")
def server_address(settings, tmp_path_factory):
    port = find_free_port()
    address = f"{LOOPBACK_HOST}:{port}"
    urls = {"DATABASE_URL": settings.database_url, "REDIS_URL": str(settings.redis_url)}
    gunicorn = ManagedProcess(
        command=[sys.executable, "-m", "gunicorn", "--bind", address],
        environment=os.environ | DEFAULT_ENVIRONMENT | urls,
        log_path=tmp_path_factory.mktemp("gunicorn") / "gunicorn.log",
        port=port,
    )
    gunicorn.start()
    yield address
    gunicorn.stop()


def post_request(server_address, path, **options):
    url = f"http://{server_address}{path}"
    return requests.post(url, auth=INBOUND_CREDENTIALS, timeout=TIMEOUT_SECONDS, **options)


@pytest.mark.parametrize(
    ("path", "content_type", "limit_bytes"),
    [
        ("/auth/login", "application/json", MEGABYTE),
        ("/f/maple-cleaning", "multipart/form-data; boundary=part", 100 * MEGABYTE),
        ("/f/maple-cleaning", "application/x-www-form-urlencoded", MEGABYTE),
    ],
)
def test_oversized_length_is_413_before_body_is_sent(
    server_address, path, content_type, limit_bytes
):
    connection = HTTPConnection(server_address, timeout=TIMEOUT_SECONDS)
    headers = {"Content-Type": content_type, "Content-Length": str(limit_bytes + 1)}

    connection.request("POST", path, headers=headers)

    assert connection.getresponse().status == 413


def test_oversized_email_is_413(server_address):
    response = post_request(server_address, "/inbound/email", data=b"a" * 26 * MEGABYTE)

    assert (response.status_code, response.json()["message"]) == (413, "That's too large to send.")


@pytest.mark.parametrize(("path", "megabytes"), [("/auth/login", 2), ("/inbound/email", 26)])
def test_oversized_chunked_body_is_413(server_address, path, megabytes):
    chunks = (b" " * MEGABYTE for _ in range(megabytes))

    response = post_request(
        server_address, path, data=chunks, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("create_photo", "expected_alert"),
    [
        (lambda: b"a" * 11 * MEGABYTE, "yard.png is over 10 MB. Choose a smaller photo."),
        (
            lambda: encode_image((9000, 9000), image_format="PNG", mode="1"),
            "We couldn't open yard.png. Choose a JPEG, PNG or HEIC photo.",
        ),
    ],
    ids=["bytes", "pixels"],
)
def test_oversized_photo_gets_field_error(server_address, business, create_photo, expected_alert):
    update_row(business, is_photo_upload_enabled=True)
    files = {"photos": ("yard.png", create_photo())}

    response = post_request(server_address, "/f/maple-cleaning", data=CUSTOMER, files=files)

    assert list_alerts(response) == [expected_alert]


def test_oversized_frame_closes_socket(server_address):
    socket = Client.connect(f"ws://{server_address}/events")

    socket.send("a" * 2000)

    with pytest.raises(ConnectionClosed) as closure:
        socket.receive(timeout=TIMEOUT_SECONDS)
    assert closure.value.reason == 1009
