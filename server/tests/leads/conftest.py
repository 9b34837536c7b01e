import pytest


@pytest.fixture
def list_lead_names(owner_client):
    """Return a function that lists the names of the leads that match its query parameters."""

    def fetch_names(client=owner_client, **query):
        return [lead["name"] for lead in client.get("/leads", query_string=query).json["items"]]

    return fetch_names
