"""A customer's booking operations, which a link token authorizes."""
