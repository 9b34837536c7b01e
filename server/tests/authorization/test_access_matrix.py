import re
from collections import defaultdict
from pathlib import Path
from uuid import uuid4

import pytest

from tests.authorization.request_bodies import build_request_bodies

# API routes that take no session token. The pages package has no authenticated route.
PUBLIC_API_RULES = {
    "/auth/invitations/accept",
    "/auth/invitations/preview",
    "/auth/login",
    "/auth/magic",
    "/auth/magic/verify",
    "/auth/signup",
    "/events",
    "/health",
    "/inbound/email",
    "/public/<slug>/leads",
    "/subscription/apple-notifications",
}
QUERY_VALUES = {
    "date_range": "startDate=2027-01-12&endDate=2027-01-13",
    "form_url": "https://book.example.com/f/maple-cleaning",
}


def load_access_matrix():
    """Return the expected status by route, then by caller."""
    lines = Path(__file__).with_name("access_matrix.txt").read_text().splitlines()
    header, *rows = [re.split(" {2,}", line) for line in lines if line and line[0] != "#"]
    return {
        route: dict(zip(header[1:], map(int, statuses), strict=True)) for route, *statuses in rows
    }


ACCESS_MATRIX = load_access_matrix()
ACCESS_CASES = [
    (route, caller, expected_status)
    for route, statuses in ACCESS_MATRIX.items()
    for caller, expected_status in statuses.items()
]


def send_request(client, route, row_ids):
    method, path = route.format(**row_ids, **QUERY_VALUES).split()
    return client.open(path, method=method, json=build_request_bodies(row_ids).get(route))


def find_endpoint(app, route):
    method, url = route.format_map(defaultdict(uuid4)).split()
    endpoint, _ = app.url_map.bind("localhost").match(url.partition("?")[0], method)
    return endpoint


@pytest.mark.parametrize(("route", "caller", "expected_status"), ACCESS_CASES)
def test_route_answers_with_the_expected_status(request, row_ids, route, caller, expected_status):
    client = request.getfixturevalue(f"{caller}_client")

    response = send_request(client, route, row_ids)

    assert response.status_code == expected_status


@pytest.mark.parametrize("caller", ["removed", "other_business", "unassigned"])
def test_no_get_route_reveals_a_lead_that_is_not_visible(request, row_ids, caller):
    client = request.getfixturevalue(f"{caller}_client")
    lead_pattern = re.compile(f"Priya|{row_ids['lead']}".encode())

    revealing_routes = [
        route
        for route in ACCESS_MATRIX
        if route.startswith("GET")
        and lead_pattern.search(send_request(client, route, row_ids).data)
    ]

    assert revealing_routes == []


def test_matrix_lists_every_authenticated_route(app):
    authenticated_endpoints = {
        rule.endpoint
        for rule in app.url_map.iter_rules()
        if app.view_functions[rule.endpoint].__module__.startswith("porchlight.api.")
        and rule.rule not in PUBLIC_API_RULES
    }

    assert {find_endpoint(app, route) for route in ACCESS_MATRIX} == authenticated_endpoints
