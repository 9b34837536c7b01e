"""Production entry point for gunicorn and the `flask` command."""

from porchlight.app import create_app
from porchlight.services import create_production_services
from porchlight.settings import Settings

settings = Settings()
app = create_app(settings, create_production_services(settings))
