"""Factories that commit each row. A lead's business is its assignee's."""

from datetime import timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory

from porchlight import models
from porchlight.models import db
from porchlight.operations.accounts.passwords import hash_password
from tests.support.clock import FROZEN_TIME

PASSWORD = "correct horse battery"


def build_weekday_hours():
    open_days = {day: [["09:00", "17:00"]] for day in ("mon", "tue", "wed", "thu", "fri")}
    return {**open_days, "sat": [], "sun": []}


def update_row(row, **values):
    for name, value in values.items():
        setattr(row, name, value)
    db.session.commit()


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = models.User

    email = Sequence(lambda index: f"user{index}@example.com")
    password_hash = hash_password(PASSWORD)
    is_email_verified = True


class BusinessFactory(BaseFactory):
    class Meta:
        model = models.Business

    name = "Oak Plumbing"
    slug = Sequence(lambda index: f"business-{index}")
    timezone = "America/New_York"
    slot_minutes = 60
    subscription = LazyFunction(models.Subscription)


class OwnerFactory(BaseFactory):
    class Meta:
        model = models.Member

    business = SubFactory(BusinessFactory)
    user = SubFactory(UserFactory, email=SelfAttribute("..email"))
    name = "Robin Hale"
    email = Sequence(lambda index: f"member{index}@example.com")
    role = models.Role.OWNER
    status = models.MemberStatus.ACTIVE
    hours = LazyFunction(build_weekday_hours)


class StaffFactory(OwnerFactory):
    role = models.Role.STAFF


class FormFieldFactory(BaseFactory):
    class Meta:
        model = models.FormField

    label = Sequence(lambda index: f"Question {index}")
    type = models.FieldType.TEXT
    order = Sequence(int)


class LeadFactory(BaseFactory):
    class Meta:
        model = models.Lead

    assignee = SubFactory(OwnerFactory)
    business = SelfAttribute("assignee.business")
    name = Sequence(lambda index: f"Customer {index}")
    email = Sequence(lambda index: f"customer{index}@example.com")
    source = models.LeadSource.LINK


class ReminderFactory(BaseFactory):
    class Meta:
        model = models.Reminder

    lead = SubFactory(LeadFactory)
    member = SelfAttribute("lead.assignee")
    due_at = FROZEN_TIME + timedelta(days=1)


class MessageFactory(BaseFactory):
    class Meta:
        model = models.Message

    lead = SubFactory(LeadFactory)
    direction = models.Direction.OUT
    status = models.MessageStatus.SENT
    body = "Would Wednesday suit?"


class BookingFactory(BaseFactory):
    """Defaults to Tuesday 2027-01-12, 10:00 to 11:00 in America/New_York."""

    class Meta:
        model = models.Booking

    lead = SubFactory(LeadFactory, stage=models.Stage.BOOKED)
    business_id = SelfAttribute("lead.business_id")
    member = SelfAttribute("lead.assignee")
    start = FROZEN_TIME + timedelta(days=1, hours=3)
    end = LazyAttribute(lambda booking: booking.start + timedelta(hours=1))


class AttachmentFactory(BaseFactory):
    class Meta:
        model = models.Attachment

    order = 0
    filename = "plan.pdf"
    content_type = "application/pdf"
    size_bytes = 4
    content = LazyFunction(lambda: models.AttachmentContent(data=b"%PDF"))
