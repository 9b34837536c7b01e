"""Builds openapi.json from the routes that use the decorators in `endpoint`."""

import json
from collections.abc import Iterable
from http import HTTPStatus
from typing import Any

import click
from flask.cli import with_appcontext
from pydantic import BaseModel
from spectree import Response, SecurityScheme, SecuritySchemeData, SpecTree
from spectree.models import SecureType

from porchlight.integrations.events import LiveEvent
from porchlight.schemas.base import ErrorBody

SECURITY_SCHEME_NAME = "sessionToken"
INBOUND_SECURITY_SCHEME_NAME = "inboundEmailSecret"
ERROR_STATUSES = (400, 401, 402, 403, 404, 409, 413, 415, 422, 429, 503)
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
# SpecTree describes only JSON and form bodies.
INBOUND_EMAIL_REQUEST = {
    "requestBody": {"required": True, "content": {"message/rfc822": BINARY_CONTENT}},
    "security": [{INBOUND_SECURITY_SCHEME_NAME: []}],
}


class ResponseSpec(Response):
    """The success response of a route, and the error responses that all routes share."""

    def __init__(self, status: HTTPStatus, schema: type[BaseModel] | None) -> None:
        schemas = {status.value: schema} | dict.fromkeys(ERROR_STATUSES, ErrorBody)
        super().__init__(**{f"HTTP_{code}": schema for code, schema in schemas.items()})


class FileResponseSpec(ResponseSpec):
    def __init__(self, media_types: Iterable[str]) -> None:
        super().__init__(HTTPStatus.OK, None)
        self._content = dict.fromkeys(media_types, BINARY_CONTENT)

    def generate_spec(self, *args: Any, **kwargs: Any) -> dict[str, Any]:
        responses = super().generate_spec(*args, **kwargs)
        responses["200"]["content"] = self._content
        return responses


def format_schema_name(class_name: str) -> str:
    """Name `LeadResponse` `Lead`. The suffix only keeps it apart from the model in Python."""
    return class_name.removesuffix("Response")


spec_tree = SpecTree(
    "flask",
    title="Porchlight API",
    version="1.0.0",
    mode="strict",
    page_templates={},
    validation_error_model=ErrorBody,
    naming_strategy=lambda schema: format_schema_name(schema.__name__),
    nested_naming_strategy=lambda _parent_name, class_name: format_schema_name(class_name),
    security_schemes=[
        SecurityScheme(
            name=SECURITY_SCHEME_NAME,
            data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"),
        ),
        SecurityScheme(
            name=INBOUND_SECURITY_SCHEME_NAME,
            data=SecuritySchemeData(type=SecureType.HTTP, scheme="basic"),
        ),
    ],
)


@click.command("openapi")
@with_appcontext
def print_openapi_document() -> None:
    """Print the OpenAPI document, with the schema of the WebSocket's events."""
    document = spec_tree.spec
    document["paths"]["/inbound/email"]["post"] |= INBOUND_EMAIL_REQUEST
    event_schema = LiveEvent.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"] |= {**event_schema.pop("$defs"), "LiveEvent": event_schema}
    click.echo(json.dumps(document, indent=2, sort_keys=True))
