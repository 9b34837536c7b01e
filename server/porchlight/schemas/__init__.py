"""Request and response schemas, which are the source of openapi.json."""
