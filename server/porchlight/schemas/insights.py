from datetime import date
from enum import IntEnum

from porchlight.models import LeadSource
from porchlight.schemas.base import QuerySchema, ResponseSchema


class InsightsDayCount(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class InsightsQuery(QuerySchema):
    day_count: InsightsDayCount = InsightsDayCount.MONTH


class DayInsightResponse(ResponseSchema):
    date: date
    lead_count: int


class SourceInsightResponse(ResponseSchema):
    source: LeadSource
    lead_count: int
    booked_count: int


class CampaignInsightResponse(ResponseSchema):
    source: str | None
    campaign: str | None
    lead_count: int
    booked_count: int


class InsightsResponse(ResponseSchema):
    lead_count: int
    booked_count: int
    waiting_count: int
    conversion_rate: float | None
    median_first_response_seconds: float | None
    days: list[DayInsightResponse]
    sources: list[SourceInsightResponse]
    campaigns: list[CampaignInsightResponse]
