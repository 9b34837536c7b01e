import json
from threading import Thread

import pytest
import requests
from simple_websocket import Client, ConnectionClosed
from werkzeug.serving import make_server

from porchlight.integrations.events import EventType
from porchlight.models import db
from porchlight.operations.common.live_events import publish_lead_event
from tests.support.client import create_client, create_session_token, create_token_client
from tests.support.events import capture_events

RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def events_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"ws://127.0.0.1:{server.port}/events"
    server.shutdown()


@pytest.fixture
def socket(events_url):
    socket = Client.connect(events_url)
    yield socket
    if socket.connected:
        socket.close()


def authenticate_socket(socket, user):
    token = create_session_token(user)
    socket.send(json.dumps({"token": token}))
    assert receive_event(socket) == {"type": "connection.ready"}
    return token


def receive_event(socket):
    return json.loads(socket.receive(timeout=RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.receive(timeout=RECEIVE_TIMEOUT_SECONDS)
    return closure.value.reason


def commit_lead_event(lead):
    publish_lead_event(EventType.LEAD_CREATED, lead)
    db.session.commit()


def test_socket_receives_committed_event(socket, owner, lead):
    authenticate_socket(socket, owner.user)

    commit_lead_event(lead)

    assert receive_event(socket) == {"type": "lead.created", "leadId": str(lead.id)}


@pytest.mark.parametrize("frame", ['{"token": "unknown"}', "not json", "[]"])
def test_invalid_first_frame_closes_socket(socket, frame):
    socket.send(frame)

    assert receive_close_code(socket) == 1008


def test_oversized_frame_closes_socket(socket):
    socket.send("a" * 5000)

    assert receive_close_code(socket) == 1009


def test_logout_closes_socket_of_that_session(socket, owner):
    token = authenticate_socket(socket, owner.user)

    create_token_client(token).post("/auth/logout")

    assert receive_close_code(socket) == 1008


def test_logout_keeps_socket_of_another_session(socket, owner, lead):
    authenticate_socket(socket, owner.user)

    create_client(owner.user).post("/auth/logout")

    commit_lead_event(lead)
    assert receive_event(socket)["type"] == "lead.created"


def test_rolled_back_event_is_not_published(owner, lead):
    with capture_events(owner) as events:
        db.session.refresh(lead)
        publish_lead_event(EventType.LEAD_CREATED, lead)
        db.session.rollback()
        db.session.commit()

    assert events == []


def test_unassigned_staff_receive_no_lead_event(staff, lead):
    with capture_events(staff) as events:
        commit_lead_event(lead)

    assert events == []


def test_handshake_declines_frame_compression(events_url):
    headers = {
        "Connection": "Upgrade",
        "Upgrade": "websocket",
        "Sec-WebSocket-Version": "13",
        "Sec-WebSocket-Key": "MDEyMzQ1Njc4OWFiY2RlZg==",
        "Sec-WebSocket-Extensions": "permessage-deflate",
    }

    with requests.get(events_url.replace("ws:", "http:"), headers=headers, stream=True) as response:
        extensions = response.headers.get("Sec-WebSocket-Extensions")

    assert (response.status_code, extensions) == (101, None)
