import pytest

from tests.support.factories import LeadFactory


@pytest.fixture
def staff_lead(staff):
    return LeadFactory(assignee=staff, name="Zoë Abbott")
