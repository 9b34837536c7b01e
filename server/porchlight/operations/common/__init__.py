"""Steps that every domain shares: visibility, permissions, paging, locks and events."""
