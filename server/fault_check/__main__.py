import signal
import sys

import click
from requests import RequestException

from benchmarks.processes import SERVER_DIRECTORY
from fault_check.faults import FAULTS
from fault_check.scenario import ScenarioResult, run_scenario

LOG_DIRECTORY = SERVER_DIRECTORY / ".state" / "fault-check"


@click.command()
@click.argument("fault_names", nargs=-1, type=click.Choice(list(FAULTS)))
def check_faults(fault_names: tuple[str, ...]) -> None:
    """Check that no acknowledged write is lost under the named faults, or under all of them."""
    failed_names = [name for name in fault_names or FAULTS if not check_fault(name)]
    click.echo(f"The process logs are in {LOG_DIRECTORY}")
    sys.exit(1 if failed_names else 0)


def check_fault(name: str) -> bool:
    """Run the fault `name`, print its result, and return whether it passed."""
    try:
        result = run_scenario(FAULTS[name], LOG_DIRECTORY / name)
    except (RequestException, LookupError, TimeoutError) as error:
        click.echo(f"FAIL {name}: {error!r}")
        return False
    click.echo(format_result(name, result))
    return not result.failures


def format_result(name: str, result: ScenarioResult) -> str:
    summary = (
        f"{'FAIL' if result.failures else 'PASS'} {name}: {result.lead_count} leads,"
        f" slowest form post {result.max_form_latency_seconds:.2f} s,"
        f" {result.unavailable_response_count} retries after 503,"
        f" recovery {result.recovery_seconds:.0f} s,"
        f" {result.duplicate_email_count} duplicated emails"
    )
    return "\n  ".join([summary, *result.failures])


if __name__ == "__main__":
    # Raise KeyboardInterrupt on SIGTERM too, so that the stack is stopped and deleted.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    check_faults()
