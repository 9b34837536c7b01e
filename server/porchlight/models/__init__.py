"""SQLAlchemy models. Importing the package registers every table."""

from porchlight.models.attachment import Attachment, AttachmentContent
from porchlight.models.base import db
from porchlight.models.booking import Booking, BookingStatus
from porchlight.models.business import Business, Plan
from porchlight.models.form_field import FieldType, FormField
from porchlight.models.lead import Answer, ArchiveReason, Lead, LeadSource, Stage
from porchlight.models.member import CalendarStatus, Member, MemberStatus, Role
from porchlight.models.message import Direction, Message, MessageStatus
from porchlight.models.message_template import MessageTemplate
from porchlight.models.notification import Notification, NotificationKind
from porchlight.models.outgoing_email import OutgoingEmail
from porchlight.models.reminder import Reminder
from porchlight.models.subscription import Store, Subscription
from porchlight.models.time_off import TimeOff
from porchlight.models.user import EmailToken, TokenPurpose, User, UserSession

__all__ = [
    "Answer",
    "ArchiveReason",
    "Attachment",
    "AttachmentContent",
    "Booking",
    "BookingStatus",
    "Business",
    "CalendarStatus",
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
    "OutgoingEmail",
    "Plan",
    "Reminder",
    "Role",
    "Stage",
    "Store",
    "Subscription",
    "TimeOff",
    "TokenPurpose",
    "User",
    "UserSession",
    "db",
]
