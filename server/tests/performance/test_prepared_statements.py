import pytest
from sqlalchemy import text

from porchlight.models import db

# psycopg prepares a statement on its sixth execution.
REQUEST_COUNT = 7


@pytest.fixture(autouse=True)
def empty_connection_pool(owner_client, lead):
    """Make the requests and the test share one new connection."""
    db.session.commit()
    db.engine.dispose()


def count_prepared_statements(table_name):
    statement = text("SELECT count(*) FROM pg_prepared_statements WHERE statement ~ :pattern")
    return db.session.scalar(statement, {"pattern": f"FROM {table_name}"})


def test_session_lookup_stays_prepared_between_reads(owner_client):
    for _ in range(REQUEST_COUNT):
        owner_client.get("/me")

    assert count_prepared_statements("user_sessions") == 1


def test_session_lookup_stays_prepared_between_writes(owner_client, lead):
    url = f"/leads/{lead.id}"

    for _ in range(REQUEST_COUNT):
        owner_client.patch(url, json={"notes": "Side gate"})

    assert count_prepared_statements("user_sessions") == 1


@pytest.mark.parametrize("url", ["/leads?search=pr", "/conversations?search=pr", "/leads/counts"])
def test_list_is_never_prepared(owner_client, url):
    for _ in range(REQUEST_COUNT):
        owner_client.get(url)

    assert count_prepared_statements("leads") == 0
