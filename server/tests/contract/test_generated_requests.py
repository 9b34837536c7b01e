import pytest
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.contract.support import (
    OPERATIONS,
    fill_valid_values,
    fuzz_settings,
    generate_simplest_case,
    select_valid_values,
    send_and_validate_case,
)

# These validate their input, then refuse it for lack of a credential or a precondition.
REFUSED_OPERATION_IDS = {
    "log_in",
    "redeem_email_token",
    "create_business",
    "restore_lead",
    "accept_invitation",
    "decline_invitation",
    "preview_invitation",
    "resend_invitation",
    "join_business",
    "start_trial",
    "claim_purchase",
    "receive_apple_notification",
    "start_calendar_authorization",
    "connect_calendar",
    "update_calendar_connection",
}
OPERATION_IDS_WITH_INPUT = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.query or operation.body
]


def replace_generated_values(case, valid_values):
    for fields in (case.path_parameters, case.query, case.body):
        if isinstance(fields, dict):
            fields |= select_valid_values(fields, valid_values)


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() - REFUSED_OPERATION_IDS))
def test_valid_values_reach_the_operation(owner_client, valid_values, operation_id):
    case = fill_valid_values(generate_simplest_case(OPERATIONS[operation_id]), valid_values)

    response = send_and_validate_case(owner_client, case)

    assert response.status_code in (200, 201, 204), response.text


@pytest.mark.parametrize("operation_id", sorted(REFUSED_OPERATION_IDS))
def test_missing_precondition_is_refused(owner_client, valid_values, operation_id):
    case = fill_valid_values(generate_simplest_case(OPERATIONS[operation_id]), valid_values)

    response = send_and_validate_case(owner_client, case)

    assert response.status_code in range(400, 500)


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)
@fuzz_settings
@given(data=st.data())
def test_response_to_valid_request_matches_schema(owner_client, valid_values, operation_id, data):
    case = data.draw(OPERATIONS[operation_id].as_strategy(GenerationMode.POSITIVE))
    replace_generated_values(case, valid_values)

    send_and_validate_case(owner_client, case)


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)
@fuzz_settings
@given(data=st.data(), mode=st.sampled_from(GenerationMode))
def test_response_to_arbitrary_request_matches_schema(
    owner_client, row_ids, operation_id, data, mode
):
    case = data.draw(OPERATIONS[operation_id].as_strategy(mode))
    replace_generated_values(case, row_ids)

    send_and_validate_case(owner_client, case)
