"""SQLAlchemy models. Importing the package registers every table."""

from porchlight.models.acknowledgement import Acknowledgement
from porchlight.models.answer import Answer
from porchlight.models.attachment import Attachment, AttachmentContent
from porchlight.models.base import db
from porchlight.models.booking import Booking, BookingStatus
from porchlight.models.business import Business, Plan, RetiredSlug
from porchlight.models.calendar import CalendarAuthorization, CalendarConnection, CalendarSync
from porchlight.models.form_field import FieldType, FormField
from porchlight.models.lead import ArchiveReason, Lead, LeadSource, Stage
from porchlight.models.member import CalendarStatus, Member, MemberStatus, Role
from porchlight.models.message import Direction, Message, MessageStatus
from porchlight.models.message_template import MessageTemplate
from porchlight.models.notification import (
    Device,
    Notification,
    NotificationKind,
    NotificationReceipt,
)
from porchlight.models.outgoing_email import OutgoingEmail
from porchlight.models.reminder import Reminder
from porchlight.models.scheduling_link import BookingManagementLink, SchedulingLink
from porchlight.models.subscription import Store, StorePurchase, Subscription, SubscriptionStatus
from porchlight.models.time_off import TimeOff
from porchlight.models.user import EmailToken, TokenPurpose, User, UserSession

__all__ = [
    "Acknowledgement",
    "Answer",
    "ArchiveReason",
    "Attachment",
    "AttachmentContent",
    "Booking",
    "BookingManagementLink",
    "BookingStatus",
    "Business",
    "CalendarAuthorization",
    "CalendarConnection",
    "CalendarStatus",
    "CalendarSync",
    "Device",
    "Direction",
    "EmailToken",
    "FieldType",
    "FormField",
    "Lead",
    "LeadSource",
    "Member",
    "MemberStatus",
    "Message",
    "MessageStatus",
    "MessageTemplate",
    "Notification",
    "NotificationKind",
    "NotificationReceipt",
    "OutgoingEmail",
    "Plan",
    "Reminder",
    "RetiredSlug",
    "Role",
    "SchedulingLink",
    "Stage",
    "Store",
    "StorePurchase",
    "Subscription",
    "SubscriptionStatus",
    "TimeOff",
    "TokenPurpose",
    "User",
    "UserSession",
    "db",
]
