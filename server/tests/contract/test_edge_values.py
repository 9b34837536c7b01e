"""Puts each edge value in each field of a request that is otherwise valid."""

from itertools import product

import pytest

from tests.contract.strategies import EDGE_JSON_VALUES, EDGE_TEXTS
from tests.contract.support import (
    OPERATIONS,
    fill_valid_values,
    generate_simplest_case,
    list_body_fields,
    list_query_parameters,
    send_and_validate_case,
)


def filter_operation_ids(list_fields):
    return [operation_id for operation_id in OPERATIONS if list_fields(OPERATIONS[operation_id])]


@pytest.mark.parametrize("operation_id", filter_operation_ids(list_query_parameters))
def test_response_to_edge_value_in_query_matches_schema(owner_client, valid_values, operation_id):
    case = generate_simplest_case(OPERATIONS[operation_id])

    for name, value in product(list_query_parameters(case.operation), EDGE_TEXTS):
        edge_case = fill_valid_values(case, valid_values, query={name: value})
        send_and_validate_case(owner_client, edge_case)


@pytest.mark.parametrize("operation_id", filter_operation_ids(list_body_fields))
def test_response_to_edge_value_in_body_matches_schema(owner_client, valid_values, operation_id):
    case = generate_simplest_case(OPERATIONS[operation_id])

    for name, value in product(list_body_fields(case.operation), EDGE_TEXTS + EDGE_JSON_VALUES):
        edge_case = fill_valid_values(case, valid_values, body={name: value})
        send_and_validate_case(owner_client, edge_case)
