"""The page at which a customer picks a time."""

from http import HTTPStatus

from flask import Blueprint, redirect
from flask.typing import ResponseReturnValue

from porchlight.errors import ConflictError
from porchlight.formatting import (
    format_clock_time,
    format_day,
    format_day_and_time,
    format_duration,
)
from porchlight.models import SchedulingLink
from porchlight.operations.scheduling import self_booking
from porchlight.operations.scheduling.scheduling_links import (
    SCHEDULING_PATH,
    ExpiredLinkError,
    get_scheduling_link,
)
from porchlight.pages.common.link_pages import (
    create_change_limit,
    get_request_token,
    render_expired_page,
    render_link_page,
)
from porchlight.pages.common.slot_picker import build_slot_picker, get_requested_start
from porchlight.services import get_services

blueprint = Blueprint("scheduling", __name__)
blueprint.register_error_handler(ExpiredLinkError, render_expired_page)
for template_filter in (format_clock_time, format_day, format_day_and_time, format_duration):
    blueprint.add_app_template_filter(template_filter)


@blueprint.get(SCHEDULING_PATH)
def show_scheduling_page() -> str:
    return _render_scheduling_page(get_scheduling_link(get_request_token()))


@blueprint.post(SCHEDULING_PATH)
def book_slot() -> ResponseReturnValue:
    link = get_scheduling_link(get_request_token())
    start = get_requested_start()
    if start is None:
        return _render_scheduling_page(link), HTTPStatus.UNPROCESSABLE_ENTITY
    try:
        with create_change_limit(link.lead):
            management_url = self_booking.book_slot(get_services().push, link, start)
    except ConflictError as error:
        return _render_scheduling_page(link), error.status
    return redirect(management_url, HTTPStatus.SEE_OTHER)


def _render_scheduling_page(link: SchedulingLink) -> str:
    business = link.lead.business
    if booking := self_booking.find_upcoming_booking(link.lead):
        return render_link_page("already_booked.html", business, booking=booking)
    return render_link_page(
        "schedule.html",
        business,
        link=link,
        title=self_booking.get_link_title(link),
        picker=build_slot_picker(self_booking.find_link_slots(link), business.zone_info),
    )
