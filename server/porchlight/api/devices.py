from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member, get_current_session
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.reminders import notifications
from porchlight.schemas.base import PageQuery
from porchlight.schemas.notifications import NotificationPage, ReceiptRequest

blueprint = Blueprint("devices", __name__)


@blueprint.put("/devices/<uuid:installation_id>")
@define_endpoint()
def register_device(installation_id: UUID) -> None:
    """Register an app installation for the notifications that are created from now on."""
    notifications.register_device(get_current_session(), installation_id)


@blueprint.get("/devices/<uuid:installation_id>/notifications")
@define_endpoint()
def list_pending_notifications(installation_id: UUID, query: PageQuery) -> NotificationPage:
    """List the notifications for which the device has sent no receipt, oldest first."""
    device = notifications.get_device(get_current_session(), installation_id)
    page = notifications.list_pending_notifications(get_current_member(), device, query)
    return NotificationPage.model_validate(page)


@blueprint.post("/devices/<uuid:installation_id>/receipts")
@define_endpoint()
def record_receipts(installation_id: UUID, json: ReceiptRequest) -> None:
    """Record that the device has received notifications."""
    device = notifications.get_device(get_current_session(), installation_id)
    notifications.record_receipts(get_current_member(), device, json.notification_ids)
