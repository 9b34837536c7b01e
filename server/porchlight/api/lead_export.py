from flask import Blueprint, Response, stream_with_context

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_file_endpoint
from porchlight.operations.leads import lead_export

blueprint = Blueprint("lead_export", __name__)


@blueprint.get("/leads/export")
@define_file_endpoint("text/csv")
def export_leads() -> Response:
    """Download all leads as CSV, for the owner."""
    return Response(
        stream_with_context(lead_export.export_leads(get_current_member())),
        mimetype="text/csv",
        headers={"Content-Disposition": "attachment; filename=leads.csv"},
    )
