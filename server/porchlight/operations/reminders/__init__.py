"""Reminders, and the delivery of notifications to devices."""
