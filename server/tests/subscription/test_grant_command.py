import pytest

from tests.support.plans import expire_pro
from tests.support.purchases import get_subscription


@pytest.fixture
def run_grant_command(app):
    return lambda arguments: app.test_cli_runner().invoke(args=f"subscriptions grant {arguments}")


def test_grant_lasts_a_year_by_default(run_grant_command, owner_client):
    run_grant_command("maple-cleaning")

    subscription = get_subscription(owner_client)
    assert (subscription["status"], subscription["expiresAt"]) == (
        "granted",
        "2028-01-11T12:00:00Z",
    )


def test_grant_prints_its_end_time(run_grant_command, business):
    result = run_grant_command("maple-cleaning --days 30")

    assert result.output == "Granted Pro to Maple Cleaning Co. until 2027-02-10 12:00 UTC.\n"


def test_grant_of_zero_days_ends_an_earlier_grant(run_grant_command, owner_client):
    run_grant_command("maple-cleaning")

    run_grant_command("maple-cleaning --days 0")

    assert get_subscription(owner_client)["status"] == "lapsed"


def test_grant_restores_write_access_of_staff(run_grant_command, business, staff_client):
    expire_pro(business)

    run_grant_command("maple-cleaning")

    assert staff_client.get("/me").json["member"]["isReadOnly"] is False


def test_trial_cannot_start_during_a_grant(run_grant_command, owner_client):
    run_grant_command("maple-cleaning")

    assert owner_client.post("/subscription/trial").status_code == 409


def test_unknown_slug_is_a_usage_error(run_grant_command):
    result = run_grant_command("unknown")

    assert result.exit_code == 2
    assert "no business has slug 'unknown'" in result.output
