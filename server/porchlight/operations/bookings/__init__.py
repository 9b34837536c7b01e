"""Availability, bookings and their emails."""
