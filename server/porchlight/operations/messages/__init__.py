"""Conversations with customers, in both directions."""
