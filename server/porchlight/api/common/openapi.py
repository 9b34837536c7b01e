"""Builds openapi.json from the routes that `define_endpoint` decorates."""

import json

import click
from flask.cli import with_appcontext
from spectree import SecurityScheme, SecuritySchemeData, SpecTree
from spectree.models import SecureType

from porchlight.integrations.events import LiveEvent
from porchlight.schemas.base import ErrorBody

SECURITY_SCHEME_NAME = "sessionToken"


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
        )
    ],
)


@click.command("openapi")
@with_appcontext
def print_openapi_document() -> None:
    """Print the OpenAPI document, with the schema of the WebSocket's events."""
    document = spec_tree.spec
    event_schema = LiveEvent.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"] |= {**event_schema.pop("$defs"), "LiveEvent": event_schema}
    click.echo(json.dumps(document, indent=2, sort_keys=True))
