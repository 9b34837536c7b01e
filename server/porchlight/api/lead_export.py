from flask import Blueprint, Response, stream_with_context

from porchlight.api.common.authentication import get_current_member
from porchlight.operations import lead_export

blueprint = Blueprint("lead_export", __name__)


# define_endpoint is not used here, because SpecTree would buffer the whole stream.
@blueprint.get("/leads/export")
def export_leads() -> Response:
    """Download all leads as CSV, for the owner."""
    return Response(
        stream_with_context(lead_export.export_leads(get_current_member())),
        mimetype="text/csv",
        headers={"Content-Disposition": "attachment; filename=leads.csv"},
    )
