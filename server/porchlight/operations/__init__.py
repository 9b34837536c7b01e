"""Business rules and transactions.

An operation that a route or task calls commits once, at its end. A step that several operations
share does not commit. Emails, tasks, events and notifications take effect only on commit.
"""
