"""Statistics of the leads that were created in a period, excluding spam and deleted leads."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, Subquery, case, func, select
from sqlalchemy.dialects.postgresql import array

from porchlight.clock import get_current_date
from porchlight.models import ArchiveReason, Booking, BookingStatus, Lead, Member, Stage, db
from porchlight.operations.common.permissions import require_owner
from porchlight.operations.common.visibility import build_lead_visibility
from porchlight.schemas.insights import DayInsightResponse, InsightsResponse

GOOGLE_CLICK_ID_KEYS = ["gclid", "gbraid", "wbraid"]
MAX_GROUP_COUNT = 100


def compute_insights(member: Member, day_count: int) -> InsightsResponse:
    """Summarize the last `day_count` calendar days in the business's time zone, today included."""
    require_owner(member)
    today = get_current_date(member.business.zone_info)
    dates = [today - timedelta(days=offset) for offset in reversed(range(day_count))]
    leads = _build_lead_subquery(member, dates)

    totals = (
        db.session.execute(
            select(
                *_build_count_columns(leads),
                func.count().filter(leads.c.is_waiting).label("waiting_count"),
                func.percentile_cont(0.5)
                .within_group(leads.c.first_response_seconds)
                .label("median_first_response_seconds"),
            )
        )
        .mappings()
        .one()
    )
    lead_count = totals["lead_count"]
    return InsightsResponse.model_validate(
        {
            **totals,
            "conversion_rate": totals["booked_count"] / lead_count if lead_count else None,
            "days": _count_by_day(leads, dates),
            "sources": _count_by_group(leads, leads.c.source),
            "campaigns": _count_by_group(
                leads, leads.c.utm_source.label("source"), leads.c.campaign
            ),
        }
    )


def _build_lead_subquery(member: Member, dates: list[date]) -> Subquery:
    # Python computes the day boundaries, because PostgreSQL may not know every zone name.
    day_starts = [datetime.combine(day, time.min, member.business.zone_info) for day in dates]
    has_booking = (
        select(Booking.id)
        .where(Booking.lead_id == Lead.id, Booking.status == BookingStatus.SCHEDULED)
        .exists()
    )
    click_id_source = case((Lead.utm.has_any(array(GOOGLE_CLICK_ID_KEYS)), "Google Ads"))
    return (
        select(
            Lead.source,
            func.coalesce(func.lower(Lead.utm["utm_source"].astext), click_id_source).label(
                "utm_source"
            ),
            func.lower(Lead.utm["utm_campaign"].astext).label("campaign"),
            (func.width_bucket(Lead.created_at, array(day_starts)) - 1).label("day_index"),
            ((Lead.stage == Stage.BOOKED) | has_booking).label("is_booked"),
            ((Lead.stage == Stage.NEW) & Lead.archived_at.is_(None)).label("is_waiting"),
            func.extract("epoch", Lead.first_response_at - Lead.created_at).label(
                "first_response_seconds"
            ),
        )
        .where(
            build_lead_visibility(member),
            Lead.created_at >= day_starts[0],
            Lead.archive_reason.is_distinct_from(ArchiveReason.SPAM),
        )
        .subquery()
    )


def _build_count_columns(leads: Subquery) -> list[ColumnElement[int]]:
    return [
        func.count().label("lead_count"),
        func.count().filter(leads.c.is_booked).label("booked_count"),
    ]


def _count_by_day(leads: Subquery, dates: list[date]) -> list[DayInsightResponse]:
    statement = select(leads.c.day_index, func.count()).group_by(leads.c.day_index)
    lead_counts = dict(db.session.execute(statement).all())
    return [
        DayInsightResponse(date=day, lead_count=lead_counts.get(index, 0))
        for index, day in enumerate(dates)
    ]


def _count_by_group(leads: Subquery, *group_columns: ColumnElement[Any]) -> Sequence[RowMapping]:
    """Count leads and bookings per group, with the most bookings first."""
    lead_count, booked_count = _build_count_columns(leads)
    statement = (
        select(*group_columns, lead_count, booked_count)
        .group_by(*group_columns)
        .order_by(booked_count.desc(), lead_count.desc(), *group_columns)
        .limit(MAX_GROUP_COUNT)
    )
    return db.session.execute(statement).mappings().all()
