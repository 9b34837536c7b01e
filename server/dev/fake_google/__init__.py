from flask import Blueprint

from porchlight.integrations.google_calendar import CalendarClient
from porchlight.settings import Settings

blueprint = Blueprint("fake_google", __name__)


def create_dev_calendar_client(settings: Settings) -> CalendarClient | None:
    return None
