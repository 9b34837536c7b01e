"""The email outbox and its delivery."""
