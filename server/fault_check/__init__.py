"""Injects faults into a temporary stack. Run `poetry run python -m fault_check --help`."""
