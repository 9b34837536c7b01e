from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.leads.insights import compute_insights
from porchlight.schemas.insights import InsightsQuery, InsightsResponse

blueprint = Blueprint("insights", __name__)


@blueprint.get("/insights")
@define_endpoint()
def get_insights(query: InsightsQuery) -> InsightsResponse:
    """Summarize the leads of the last `dayCount` days, for the owner."""
    return compute_insights(get_current_member(), query.day_count)
