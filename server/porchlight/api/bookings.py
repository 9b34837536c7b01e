from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from porchlight.api.common.authentication import get_current_member
from porchlight.api.common.endpoint import define_endpoint
from porchlight.operations.bookings import bookings
from porchlight.operations.common.visibility import get_visible_booking
from porchlight.schemas.bookings import (
    BookingPage,
    BookingQuery,
    BookingResponse,
    CreateBookingRequest,
    DismissBookingQuery,
    RescheduleBookingRequest,
    UpdateBookingRequest,
)
from porchlight.services import get_services

blueprint = Blueprint("bookings", __name__)


@blueprint.get("/bookings")
@define_endpoint()
def list_bookings(query: BookingQuery) -> BookingPage:
    """List scheduled bookings."""
    return BookingPage.model_validate(bookings.list_bookings(get_current_member(), query))


@blueprint.post("/bookings")
@define_endpoint(status=HTTPStatus.CREATED)
def create_booking(json: CreateBookingRequest) -> BookingResponse:
    """Book a lead. An overlap answers 409 `slot_taken`; a repeated id returns its booking."""
    booking = bookings.create_booking(get_services().push, get_current_member(), json)
    return BookingResponse.model_validate(booking)


@blueprint.get("/bookings/<uuid:booking_id>")
@define_endpoint()
def get_booking(booking_id: UUID) -> BookingResponse:
    """Get a scheduled or dismissed booking."""
    return BookingResponse.model_validate(get_visible_booking(get_current_member(), booking_id))


@blueprint.patch("/bookings/<uuid:booking_id>")
@define_endpoint()
def update_booking(booking_id: UUID, json: UpdateBookingRequest) -> BookingResponse:
    """Replace a booking's notes."""
    booking = bookings.update_booking_notes(get_current_member(), booking_id, json.notes)
    return BookingResponse.model_validate(booking)


@blueprint.post("/bookings/<uuid:booking_id>/reschedule")
@define_endpoint()
def reschedule_booking(booking_id: UUID, json: RescheduleBookingRequest) -> BookingResponse:
    """Move a booking to another time, which needs Pro, or to another member."""
    push = get_services().push
    booking = bookings.reschedule_booking(push, get_current_member(), booking_id, json)
    return BookingResponse.model_validate(booking)


@blueprint.post("/bookings/<uuid:booking_id>/dismiss")
@define_endpoint()
def dismiss_booking(booking_id: UUID, query: DismissBookingQuery) -> BookingResponse:
    """Dismiss a booking, which frees its slot."""
    booking = bookings.dismiss_booking(
        get_services().push,
        get_current_member(),
        booking_id,
        should_email_customer=query.should_email_customer,
    )
    return BookingResponse.model_validate(booking)
