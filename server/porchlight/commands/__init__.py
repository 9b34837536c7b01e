"""Operator commands for the `flask` CLI. Each module defines `blueprint`."""
