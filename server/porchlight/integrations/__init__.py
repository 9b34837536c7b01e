"""Adapters for systems outside this server. They hold no business rules."""
