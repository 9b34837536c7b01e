"""The trial, store purchases and operator grants."""
