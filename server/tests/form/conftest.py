import pytest

from tests.support.factories import FormFieldFactory
from tests.support.form import CUSTOMER, LEADS_PATH


@pytest.fixture
def submit_json(client, business):
    def post_json(*, forwarded_for="203.0.113.1", **values):
        headers = {"X-Forwarded-For": forwarded_for}
        return client.post(LEADS_PATH, json=CUSTOMER | values, headers=headers)

    return post_json


@pytest.fixture
def submit_form(client, business):
    def post_form(path="/f/maple-cleaning", **values):
        return client.post(path, data=CUSTOMER | values)

    return post_form


@pytest.fixture
def create_field(business):
    return lambda **values: FormFieldFactory(business_id=business.id, **values)
