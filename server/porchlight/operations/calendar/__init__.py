"""Google Calendar connections, event sync and busy times."""
