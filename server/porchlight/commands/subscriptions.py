from datetime import timedelta

import click
from flask import Blueprint

from porchlight.errors import NotFoundError
from porchlight.operations.billing import subscriptions
from porchlight.operations.form.public_business import get_business_by_slug

MAX_GRANT_DAYS = 36_500

blueprint = Blueprint("subscription_commands", __name__, cli_group="subscriptions")
blueprint.cli.help = "Manage Pro without an app store."


@blueprint.cli.command("grant")
@click.argument("slug")
@click.option(
    "--days",
    type=click.IntRange(0, MAX_GRANT_DAYS),
    default=365,
    show_default=True,
    help="Duration from now. It replaces an earlier grant, so 0 ends one.",
)
def grant_pro(slug: str, days: int) -> None:
    """Grant Pro to the business whose form is at /f/SLUG."""
    try:
        business = get_business_by_slug(slug)
    except NotFoundError as error:
        raise click.BadParameter(f"no business has slug {slug!r}", param_hint="SLUG") from error
    grant_ends_at = subscriptions.grant_pro(business, timedelta(days=days))
    click.echo(f"Granted Pro to {business.name} until {grant_ends_at:%Y-%m-%d %H:%M %Z}.")
