from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.form import CUSTOMER, LEADS_PATH, SUBMISSION_ID, list_leads
from tests.support.pages import get_input_value, list_alerts


@pytest.fixture
def exhausted_limit(submit_json):
    """Use all five submissions of 127.0.0.1, the address from which `submit_form` posts."""
    for _ in range(5):
        submit_json(forwarded_for="127.0.0.1")


def submit_concurrently(client, body, request_count):
    def post_json(json):
        return client.post(LEADS_PATH, json=json).status_code

    return sorted(run_concurrently(post_json, [body] * request_count))


def test_sixth_submission_is_429(submit_json):
    statuses = [submit_json().status_code for _ in range(6)]

    assert statuses == [201] * 5 + [429]


@pytest.mark.parametrize(
    ("address_template", "expected_lead_count"),
    [("2001:db8:1:2::{}", 5), ("2001:db8:1:{}::1", 6), ("::ffff:203.0.113.{}", 6)],
    ids=["one_network", "six_networks", "six_mapped_ipv4_addresses"],
)
def test_ipv6_clients_are_limited_by_network(submit_json, address_template, expected_lead_count):
    for index in range(6):
        submit_json(forwarded_for=address_template.format(index))

    assert len(list_leads()) == expected_lead_count


@pytest.mark.parametrize("path", ["/f/maple-cleaning", "/b/maple-cleaning", LEADS_PATH])
def test_all_paths_share_the_limit(exhausted_limit, submit_form, path):
    assert submit_form(path).status_code == 429


def test_limit_resets_after_ten_minutes(exhausted_limit, submit_form, clock):
    clock.shift(timedelta(minutes=10, seconds=1))

    assert submit_form().status_code == 200


def test_rate_limited_page_says_when_to_retry(exhausted_limit, submit_form):
    [alert] = list_alerts(submit_form())

    assert "Wait 10 minutes" in alert


def test_rate_limited_page_keeps_input_values(exhausted_limit, submit_form):
    assert get_input_value(submit_form(), "name") == "Priya Raman"


@pytest.mark.parametrize(
    "values",
    [{"email": ""}, {"leaveBlank": "spam"}, {"submissionId": SUBMISSION_ID}],
    ids=["invalid", "honeypot", "repeat"],
)
def test_only_accepted_submissions_are_counted(submit_json, values):
    for _ in range(6):
        submit_json(**values)

    assert submit_json().status_code == 201


def test_thirty_concurrent_submissions_create_five_leads(client, business):
    statuses = submit_concurrently(client, CUSTOMER, request_count=30)

    assert (statuses, len(list_leads())) == ([201] * 5 + [429] * 25, 5)


def test_concurrent_repeats_create_one_lead(client, business):
    body = CUSTOMER | {"submissionId": SUBMISSION_ID}

    statuses = submit_concurrently(client, body, request_count=10)

    assert (statuses, len(list_leads())) == ([201] * 10, 1)


def test_six_customers_behind_one_proxy_create_six_leads(submit_json):
    for index in range(6):
        submit_json(forwarded_for=f"203.0.113.{index}")

    assert len(list_leads()) == 6


def test_forged_forwarded_for_prefix_does_not_evade_the_limit(submit_json):
    responses = [submit_json(forwarded_for=f"192.0.2.{index}, 203.0.113.1") for index in range(6)]

    assert responses[-1].status_code == 429
