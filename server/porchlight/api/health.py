from flask import Blueprint
from sqlalchemy import text

from porchlight.api.common.endpoint import define_endpoint
from porchlight.models import db
from porchlight.schemas.health import HealthResponse

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_endpoint(is_public=True)
def check_health() -> HealthResponse:
    """Check that the database answers."""
    db.session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
