from datetime import datetime
from uuid import UUID

from porchlight.models import Plan
from porchlight.schemas.base import ResponseSchema


class BusinessResponse(ResponseSchema):
    id: UUID
    name: str
    slug: str
    timezone: str
    timezone_name: str
    phone: str | None
    privacy_policy_url: str | None
    gtm_id: str | None
    plan: Plan
    pro_expires_at: datetime | None
    is_acknowledgement_enabled: bool
    is_photo_upload_enabled: bool
    slot_minutes: int
    buffer_minutes: int
    is_self_booking_enabled: bool
    self_booking_title: str
    self_booking_duration_minutes: int
    minimum_notice_hours: int
    booking_window_days: int
    created_at: datetime
