from contextlib import contextmanager

import pytest
from flask import request_finished
from sqlalchemy import event, exc, func, select
from sqlalchemy.pool import Pool

from porchlight.models import db
from tests.support.factories import MessageFactory, update_row
from tests.support.form import CUSTOMER, SUBMISSION_ID, list_leads
from tests.support.pages import parse_page

FORM_PATH = "/f/maple-cleaning"


@contextmanager
def drop_connection_before(statement_prefix):
    """Make PostgreSQL end the connection in place of each statement with `statement_prefix`."""

    def replace_statement(_connection, _cursor, statement, parameters, *_):
        if statement.startswith(statement_prefix):
            return "SELECT pg_terminate_backend(pg_backend_pid())", {}
        return statement, parameters

    event.listen(db.engine, "before_cursor_execute", replace_statement, retval=True)
    try:
        yield
    finally:
        event.remove(db.engine, "before_cursor_execute", replace_statement)


def post_form_with_outage(client, statement_prefix):
    with drop_connection_before(statement_prefix):
        return client.post(FORM_PATH, data=CUSTOMER | {"submissionId": SUBMISSION_ID})


def get_form_values(response):
    return {field["name"]: field["value"] for field in parse_page(response).select("input")}


def test_api_request_during_outage_is_503(owner_client):
    with drop_connection_before("SELECT"):
        response = owner_client.get("/leads")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_outage_during_lazy_load_for_response_is_503(owner_client, lead):
    message = MessageFactory(lead=lead)

    with drop_connection_before("SELECT attachments"):
        response = owner_client.post(f"/messages/{message.id}/retry")

    assert response.status_code == 503


def test_api_request_with_exhausted_pool_is_503(client, monkeypatch):
    def raise_timeout(_pool):
        raise exc.TimeoutError

    monkeypatch.setattr(Pool, "connect", raise_timeout)

    assert client.get("/health").status_code == 503


def test_response_survives_connection_lost_after_last_statement(app, client):
    def terminate_connection(_app, response):
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(backend_pid)))

    with request_finished.connected_to(terminate_connection, app):
        response = client.get("/health")

    assert response.status_code == 200


def test_form_post_during_outage_keeps_typed_values(client, business):
    response = post_form_with_outage(client, "SELECT")

    assert response.status_code == 503
    assert get_form_values(response) == CUSTOMER | {"submissionId": SUBMISSION_ID}


@pytest.mark.parametrize(
    "statement_prefix",
    ["INSERT INTO leads", "INSERT INTO scheduling_links"],
    ids=["before_commit", "after_commit"],
)
def test_form_sent_again_after_outage_yields_one_lead(client, business, statement_prefix):
    update_row(business, is_self_booking_enabled=True)
    retry_page = post_form_with_outage(client, statement_prefix)

    client.post(FORM_PATH, data=get_form_values(retry_page))

    assert retry_page.status_code == 503
    assert [lead.name for lead in list_leads()] == ["Priya Raman"]
