from datetime import timedelta

import pytest
from pydantic import SecretStr

from porchlight.integrations.google_calendar.client import create_calendar_client
from porchlight.models import CalendarConnection, db
from tests.calendar.support import create_booking, get_calendar_status
from tests.support.google_server import parse_query
from tests.support.plans import expire_pro
from tests.support.services import override_services
from tests.support.tasks import run_queued_tasks


def test_production_client_requests_offline_consent_from_google_with_pkce(settings):
    credentials = {"google_client_id": "client-1", "google_client_secret": SecretStr("secret")}
    calendar = create_calendar_client(settings.model_copy(update=credentials))

    url = calendar.create_authorization_request("state-1").url

    query = parse_query(url)
    assert url.startswith("https://accounts.google.com/o/oauth2/v2/auth?")
    assert len(query.pop("code_challenge")) == 43
    assert query == {
        "response_type": "code",
        "client_id": "client-1",
        "redirect_uri": "https://book.example.com/calendar/callback",
        "scope": "https://www.googleapis.com/auth/calendar.events.owned",
        "state": "state-1",
        "code_challenge_method": "S256",
        "access_type": "offline",
        "prompt": "consent",
    }


@pytest.mark.parametrize(
    ("query", "expected_location"),
    [
        ("state=s1&code=4/abc&scope=calendar", "porchlight://integrations?code=4%2Fabc&state=s1"),
        ("error=access_denied&state=s1", "porchlight://integrations?state=s1&error=access_denied"),
    ],
)
def test_callback_redirects_response_to_app(client, query, expected_location):
    response = client.get(f"/calendar/callback?{query}")

    assert response.location == expected_location


def test_callback_attaches_no_grant(google, client, owner_client):
    authorization = google.grant_consent(owner_client)

    client.get("/calendar/callback", query_string=authorization)

    assert get_calendar_status(owner_client) == "disconnected"


def test_connecting_leaves_busy_times_disabled(google, owner_client):
    authorization = google.grant_consent(owner_client)

    response = owner_client.post("/calendar/connection", json=authorization)

    assert response.json == {
        "isConfigured": True,
        "status": "connected",
        "shouldBlockBusyTimes": False,
    }


def test_other_member_cannot_complete_flow(google, owner_client, staff_client):
    authorization = google.grant_consent(owner_client)

    response = staff_client.post("/calendar/connection", json=authorization)

    assert (response.status_code, response.json["code"]) == (400, "invalid_state")


def test_state_is_single_use(google, owner_client):
    authorization = google.grant_consent(owner_client)
    owner_client.post("/calendar/connection", json=authorization)

    response = owner_client.post("/calendar/connection", json=authorization)

    assert response.json["code"] == "invalid_state"


def test_state_expires_after_15_minutes(google, owner_client, clock):
    authorization = google.grant_consent(owner_client)
    clock.shift(timedelta(minutes=15))

    response = owner_client.post("/calendar/connection", json=authorization)

    assert response.json["code"] == "invalid_state"


def test_code_from_other_flow_fails_pkce(google, owner_client, staff_client):
    code = google.grant_consent(owner_client)["code"]
    state = google.grant_consent(staff_client)["state"]

    response = staff_client.post("/calendar/connection", json={"code": code, "state": state})

    assert (response.status_code, response.json["code"]) == (400, "calendar_access_denied")


def test_consent_without_calendar_scope_is_refused(google, owner_client):
    authorization = google.grant_consent(owner_client, scope="openid")

    response = owner_client.post("/calendar/connection", json=authorization)

    assert response.json["code"] == "calendar_access_denied"


@pytest.mark.parametrize(
    "token_response", [("<h1>Bad Gateway</h1>", 502), ({"error": "invalid_client"}, 401)]
)
def test_token_endpoint_failure_answers_503(google, owner_client, token_response):
    authorization = google.grant_consent(owner_client)
    google.intercept_next_request("issue_token", lambda: token_response)

    response = owner_client.post("/calendar/connection", json=authorization)

    assert response.status_code == 503


@pytest.mark.usefixtures("connected_calendar")
def test_refresh_token_is_stored_encrypted(owner):
    connection = db.session.get(CalendarConnection, owner.id)

    assert b"refresh-" not in connection.encrypted_refresh_token


@pytest.mark.usefixtures("connected_calendar")
def test_disconnecting_revokes_token(google, owner_client):
    owner_client.delete("/calendar/connection")

    assert google.called_views[-1] == "revoke_token"


@pytest.mark.usefixtures("connected_calendar")
def test_reconnecting_revokes_no_token(google, owner_client):
    google.connect_account(owner_client)

    assert "revoke_token" not in google.called_views


@pytest.mark.usefixtures("connected_calendar")
def test_disconnecting_succeeds_when_revocation_fails(google, owner_client):
    google.fail_next_request("revoke_token", 503, "backendError")

    response = owner_client.delete("/calendar/connection")

    assert response.json["status"] == "disconnected"


@pytest.mark.usefixtures("connected_calendar")
def test_disconnecting_stops_pending_sync(google, owner_client, lead):
    create_booking(owner_client, lead)

    owner_client.delete("/calendar/connection")
    run_queued_tasks()

    assert "insert_event" not in google.called_views


def test_read_only_staff_cannot_connect(staff_client, business):
    expire_pro(business)

    response = staff_client.post("/calendar/authorizations")

    assert response.status_code == 402


def test_read_only_staff_can_disconnect(google, staff_client, business):
    google.connect_account(staff_client)
    expire_pro(business)

    response = staff_client.delete("/calendar/connection")

    assert response.json["status"] == "disconnected"


def test_server_without_credentials_reports_not_configured(owner_client, monkeypatch, settings):
    override_services(monkeypatch, calendar=create_calendar_client(settings))

    response = owner_client.get("/calendar/connection")

    assert response.json["isConfigured"] is False


def test_server_without_credentials_refuses_authorization(owner_client, monkeypatch):
    override_services(monkeypatch, calendar=None)

    response = owner_client.post("/calendar/authorizations")

    assert (response.status_code, response.json["code"]) == (409, "calendar_not_configured")
