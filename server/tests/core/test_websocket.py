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
from tests.support.factories import LeadFactory

RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def events_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"ws://127.0.0.1:{server.port}/events"
    server.shutdown()


@pytest.fixture
def open_socket(events_url):
    sockets = []

    def connect_socket():
        sockets.append(Client.connect(events_url))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        if socket.connected:
            socket.close()


@pytest.fixture
def socket(open_socket):
    return open_socket()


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


def drop_redis_subscription(app):
    client = app.extensions["event_client"]
    database_index = client.client_info()["db"]
    for connection in client.client_list(_type="pubsub"):
        if int(connection["db"]) == database_index:
            client.client_kill_filter(_id=connection["id"])


def test_socket_receives_committed_event(socket, owner, lead):
    authenticate_socket(socket, owner.user)

    commit_lead_event(lead)

    assert receive_event(socket) == {"type": "lead.created", "leadId": str(lead.id)}


def test_every_socket_of_a_member_receives_the_event(open_socket, owner, lead):
    sockets = [open_socket(), open_socket()]
    for socket in sockets:
        authenticate_socket(socket, owner.user)

    commit_lead_event(lead)

    assert [receive_event(socket)["type"] for socket in sockets] == ["lead.created"] * 2


def test_socket_receives_no_event_of_another_member(socket, staff, lead):
    staff_lead = LeadFactory(assignee=staff)
    authenticate_socket(socket, staff.user)

    commit_lead_event(lead)
    commit_lead_event(staff_lead)

    assert receive_event(socket)["leadId"] == str(staff_lead.id)


def test_lost_redis_subscription_closes_socket(app, socket, owner):
    authenticate_socket(socket, owner.user)

    drop_redis_subscription(app)

    assert receive_close_code(socket) == 1013


def test_new_socket_receives_events_after_a_lost_subscription(
    app, socket, open_socket, owner, lead
):
    authenticate_socket(socket, owner.user)
    drop_redis_subscription(app)
    receive_close_code(socket)
    new_socket = open_socket()
    authenticate_socket(new_socket, owner.user)

    commit_lead_event(lead)

    assert receive_event(new_socket)["type"] == "lead.created"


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
