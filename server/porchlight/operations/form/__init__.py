"""The public quote form and its submissions."""
