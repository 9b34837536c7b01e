"""Builds requests from openapi.json. FUZZ_EXAMPLE_COUNT sets the depth of a run."""

import json
import os
from pathlib import Path
from uuid import uuid4

import schemathesis
from hypothesis import HealthCheck, Phase, find, settings
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from porchlight.extensions import limiter

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok()
    for result in schemathesis.openapi.from_dict(DOCUMENT).get_all_operations()
}
RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# The examples of one test share its fixtures, so each sees the rows that earlier ones wrote.
fuzz_settings = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate, Phase.shrink],
    suppress_health_check=list(HealthCheck),
)

schemathesis.serializer.alias("message/rfc822", "application/octet-stream")


def list_query_parameters(operation):
    return [parameter.name for parameter in operation.query]


def list_body_fields(operation):
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(DOCUMENT["components"]["schemas"][schema_name]["properties"])


def select_valid_values(names, valid_values):
    # A repeated `id` would return the first result without reaching the write.
    values = valid_values | {"id": str(uuid4())}
    return {name: values[to_snake(name)] for name in names if to_snake(name) in values}


def generate_simplest_case(operation):
    return find(operation.as_strategy(), lambda case: True, settings=fuzz_settings)


def fill_valid_values(case, valid_values, *, query=None, body=None):
    """Return a copy of `case` with every field that `valid_values`, `query` or `body` names."""
    operation = case.operation
    filled_case = operation.Case(
        path_parameters=select_valid_values(case.path_parameters, valid_values),
        query=case.query | select_valid_values(list_query_parameters(operation), valid_values),
        body=case.body,
        media_type=case.media_type,
    )
    filled_case.query |= query or {}
    if body_fields := list_body_fields(operation):
        filled_case.body = case.body | select_valid_values(body_fields, valid_values) | (body or {})
    return filled_case


def send_and_validate_case(client, case):
    """Return the response to `case`. Raise if it is a 5xx or does not match openapi.json."""
    limiter.reset()
    is_inbound_email = case.operation is OPERATIONS["receive_email"]
    response = case.call(
        app=client.application,
        session=client,
        auth=("inbound", "test-inbound-secret") if is_inbound_email else None,
        headers={
            "Accept-Encoding": "identity",
            "Authorization": client.environ_base["HTTP_AUTHORIZATION"],
        },
    )
    case.validate_response(response, checks=RESPONSE_CHECKS)
    return response
