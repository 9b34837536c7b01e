"""Runs one fault under traffic on a new deployment, and waits for the recovery."""

import shutil
import time
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path

from fault_check.deployment import Deployment, run_deployment
from fault_check.faults import Fault
from fault_check.traffic import TrafficLog, run_traffic
from fault_check.verification import (
    count_email_copies,
    find_calendar_failures,
    find_write_failures,
)

HEALTHY_TRAFFIC_SECONDS = 3
RECOVERY_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 3
MAX_FORM_LATENCY_SECONDS = 1


@dataclass(frozen=True)
class ScenarioResult:
    lead_count: int
    unavailable_response_count: int
    max_form_latency_seconds: float
    recovery_seconds: float
    # Not a failure: SMTP has no idempotency key, so delivery is at least once.
    duplicate_email_count: int
    failures: list[str]


def run_scenario(fault: Fault, log_directory: Path) -> ScenarioResult:
    """Run `fault`, and copy the log of each process to `log_directory`."""
    with run_deployment() as deployment:
        try:
            with run_traffic(deployment) as traffic:
                time.sleep(HEALTHY_TRAFFIC_SECONDS)
                fault.inject(deployment)
                fault_end_time = time.monotonic()
                time.sleep(HEALTHY_TRAFFIC_SECONDS)
            return _collect_result(deployment, fault, traffic, fault_end_time)
        finally:
            _copy_logs(deployment, log_directory)


def _collect_result(
    deployment: Deployment, fault: Fault, traffic: TrafficLog, fault_end_time: float
) -> ScenarioResult:
    failures = _wait_for_recovery(deployment, traffic)
    recovery_seconds = time.monotonic() - fault_end_time
    unavailable_response_count = deployment.client.status_counts[HTTPStatus.SERVICE_UNAVAILABLE]
    max_form_latency_seconds = max(traffic.form_latencies_seconds)
    if not fault.affects_database:
        if unavailable_response_count:
            failures.append(f"{unavailable_response_count} responses with status 503")
        if max_form_latency_seconds > MAX_FORM_LATENCY_SECONDS:
            failures.append(f"form latency above {MAX_FORM_LATENCY_SECONDS} s")
    copy_counts = count_email_copies(deployment, traffic.customers)
    return ScenarioResult(
        lead_count=len(traffic.customers),
        unavailable_response_count=unavailable_response_count,
        max_form_latency_seconds=max_form_latency_seconds,
        recovery_seconds=recovery_seconds,
        duplicate_email_count=sum(count > 1 for count in copy_counts),
        failures=failures,
    )


def _wait_for_recovery(deployment: Deployment, traffic: TrafficLog) -> list[str]:
    """Return the failures that remain after at most RECOVERY_TIMEOUT_SECONDS."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while (failures := _find_failures(deployment, traffic)) and time.monotonic() < deadline:
        time.sleep(POLL_INTERVAL_SECONDS)
    return failures


def _find_failures(deployment: Deployment, traffic: TrafficLog) -> list[str]:
    failures = find_write_failures(deployment, traffic.customers)
    failures += find_calendar_failures(deployment, traffic.customers)
    if missing_email_count := count_email_copies(deployment, traffic.customers).count(0):
        failures.append(f"{missing_email_count} missing emails")
    return failures


def _copy_logs(deployment: Deployment, log_directory: Path) -> None:
    log_directory.mkdir(parents=True, exist_ok=True)
    for log_path in deployment.stack.directory.glob("*.log"):
        shutil.copy(log_path, log_directory)
