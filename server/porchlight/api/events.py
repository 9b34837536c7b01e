"""The WebSocket that forwards a member's live events."""

from queue import Empty
from uuid import UUID

from flask import Blueprint, request
from pydantic import ValidationError
from redis import RedisError
from simple_websocket import Server

from porchlight.errors import UnauthenticatedError
from porchlight.extensions import sock
from porchlight.integrations.event_subscriber import get_event_subscriber
from porchlight.integrations.events import EventType, LiveEvent
from porchlight.models import db
from porchlight.operations.accounts.sessions import authenticate_token
from porchlight.schemas.events import AuthenticationFrame

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_POLICY_VIOLATION = 1008
CLOSE_CODE_TRY_AGAIN_LATER = 1013
READY_FRAME = LiveEvent(type=EventType.CONNECTION_READY).serialize_frame()
SESSION_REVOKED_FRAME = LiveEvent(type=EventType.SESSION_REVOKED).serialize_frame()

blueprint = Blueprint("events", __name__)


@blueprint.before_request
def decline_frame_compression() -> None:
    """Compression holds a zlib context for each socket, and events are too short to shrink."""
    request.environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)


@sock.route("/events", bp=blueprint)  # type: ignore[untyped-decorator]
def stream_events(socket: Server) -> None:
    try:
        first_frame = socket.receive(timeout=AUTHENTICATION_TIMEOUT_SECONDS)
        _forward_events(socket, AuthenticationFrame.model_validate_json(first_frame or "").token)
    except (ValidationError, UnauthenticatedError):
        socket.close(CLOSE_CODE_POLICY_VIOLATION, "token is missing, invalid or revoked")
    except RedisError:
        socket.close(CLOSE_CODE_TRY_AGAIN_LATER, "event channel is unavailable")


def _forward_events(socket: Server, token: str) -> None:
    with get_event_subscriber().subscribe_member(_authenticate_member(token)) as frames:
        socket.send(READY_FRAME)
        while socket.connected:
            try:
                # The timeout lets the loop notice a closed socket on an idle channel.
                frame = frames.get(timeout=1)
            except Empty:
                continue
            if frame is None:
                raise RedisError("The subscription has ended")
            if frame == SESSION_REVOKED_FRAME:
                _authenticate_member(token)
            else:
                socket.send(frame)


def _authenticate_member(token: str) -> UUID:
    """Return the member id of `token`, and release the database connection."""
    try:
        member = authenticate_token(token).user.member
    finally:
        db.session.close()
    if member is None:
        raise UnauthenticatedError("Set up your business first.")
    return member.id
