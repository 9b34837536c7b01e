from flask import Blueprint

from porchlight import timezones
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.common.pagination import Page
from porchlight.schemas.timezones import TimezonePage

blueprint = Blueprint("timezones", __name__)


@blueprint.get("/timezones")
@define_endpoint()
def list_timezones() -> TimezonePage:
    """List the time zones that a business can use, with their everyday names."""
    return TimezonePage.model_validate(Page(timezones.list_timezones()))
