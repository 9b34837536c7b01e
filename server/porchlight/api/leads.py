from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.common.visibility import get_visible_lead
from porchlight.operations.leads import lead_archive, lead_queries, lead_removal, leads
from porchlight.schemas.base import PageQuery
from porchlight.schemas.leads import (
    ArchiveLeadRequest,
    CreateLeadRequest,
    LeadCountsResponse,
    LeadPage,
    LeadQuery,
    LeadResponse,
    UpdateLeadRequest,
)
from porchlight.services import get_services

blueprint = Blueprint("leads", __name__)


@blueprint.get("/leads")
@define_endpoint()
def list_leads(query: LeadQuery) -> LeadPage:
    """List or search leads, newest first. Staff see only the leads assigned to them."""
    return LeadPage.model_validate(lead_queries.list_leads(get_current_member(), query))


@blueprint.get("/leads/counts")
@define_endpoint()
def get_lead_counts() -> LeadCountsResponse:
    """Count the leads in each stage, other than archived and deleted ones."""
    counts = lead_queries.count_leads_by_stage(get_current_member())
    return LeadCountsResponse.model_validate(counts)


@blueprint.post("/leads")
@define_endpoint(status=HTTPStatus.CREATED)
def create_manual_lead(json: CreateLeadRequest) -> LeadResponse:
    """Create a manual lead. Requires Pro."""
    return LeadResponse.model_validate(leads.create_manual_lead(get_current_member(), json))


@blueprint.get("/leads/<uuid:lead_id>")
@define_endpoint()
def get_lead(lead_id: UUID) -> LeadResponse:
    """Get a lead."""
    return LeadResponse.model_validate(get_visible_lead(get_current_member(), lead_id))


@blueprint.patch("/leads/<uuid:lead_id>")
@define_endpoint()
def update_lead(lead_id: UUID, json: UpdateLeadRequest) -> LeadResponse:
    """Update a lead. Answers 409 if someone else changed its stage after lastSeenUpdatedAt."""
    lead = leads.update_lead(get_services().push, get_current_member(), lead_id, json)
    return LeadResponse.model_validate(lead)


@blueprint.get("/leads/<uuid:lead_id>/related")
@define_endpoint()
def list_related_leads(lead_id: UUID, query: PageQuery) -> LeadPage:
    """List the earlier leads that have the same email or phone number."""
    page = lead_queries.list_related_leads(get_current_member(), lead_id, query)
    return LeadPage.model_validate(page)


@blueprint.post("/leads/<uuid:lead_id>/archive")
@define_endpoint()
def archive_lead(lead_id: UUID, json: ArchiveLeadRequest) -> LeadResponse:
    """Take a lead out of the pipeline. It stays searchable."""
    lead = lead_removal.archive_lead(get_services().push, get_current_member(), lead_id, json)
    return LeadResponse.model_validate(lead)


@blueprint.post("/leads/<uuid:lead_id>/unarchive")
@define_endpoint()
def unarchive_lead(lead_id: UUID) -> LeadResponse:
    """Return an archived lead to the pipeline."""
    return LeadResponse.model_validate(lead_archive.unarchive_lead(get_current_member(), lead_id))


@blueprint.delete("/leads/<uuid:lead_id>")
@define_endpoint()
def delete_lead(lead_id: UUID) -> None:
    """Delete a lead and dismiss its bookings. It can be restored for 30 days. Owner only."""
    lead_removal.delete_lead(get_services().push, get_current_member(), lead_id)


@blueprint.post("/leads/<uuid:lead_id>/restore")
@define_endpoint()
def restore_lead(lead_id: UUID) -> LeadResponse:
    """Restore a deleted lead, without its bookings. Owner only."""
    return LeadResponse.model_validate(lead_removal.restore_lead(get_current_member(), lead_id))
