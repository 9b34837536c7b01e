"""Fixtures that run the app on a temporary database, real Redis and a local SMTP sink."""

import pytest
import time_machine
from flask_migrate import upgrade
from redis import Redis

from porchlight.models import Stage, db
from porchlight.settings import Settings
from tests.support.apps import create_temporary_database, create_test_app
from tests.support.client import create_client
from tests.support.clock import FROZEN_TIME
from tests.support.factories import (
    BookingFactory,
    BusinessFactory,
    LeadFactory,
    OwnerFactory,
    StaffFactory,
    update_row,
)
from tests.support.plans import grant_pro
from tests.support.redis_url import get_test_redis_url
from tests.support.smtp_sink import SmtpSink


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def smtp_sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture(scope="session")
def settings(database_url, smtp_sink):
    return Settings(
        database_url=database_url,
        redis_url=get_test_redis_url(),
        public_url="https://book.example.com",
        app_url="porchlight://",
        secret_key="test-secret-key-0123456789-0123456789",
        trusted_proxy_count=1,
        smtp_url=smtp_sink.url,
        mail_domain="mail.example.com",
        inbound_email_secret="test-inbound-secret",
    )


@pytest.fixture(scope="session")
def app(settings):
    app = create_test_app(settings)
    app.extensions["celery"].loader.import_default_modules()
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app, settings, smtp_sink):
    """Give each test an app context, empty tables, an empty Redis database and no emails."""
    Redis.from_url(str(settings.redis_url)).flushdb()
    smtp_sink.reset_state()
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        yield


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(FROZEN_TIME, tick=False) as clock_controller:
        yield clock_controller


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def owner():
    business = BusinessFactory(name="Maple Cleaning Co.", slug="maple-cleaning")
    return OwnerFactory(business=business, name="Dana Reyes", email="dana@example.com")


@pytest.fixture
def business(owner):
    return owner.business


@pytest.fixture
def owner_client(owner):
    return create_client(owner.user)


@pytest.fixture
def staff(business):
    """A staff member. Requesting this fixture puts the business on Pro."""
    grant_pro(business)
    return StaffFactory(business=business, name="Luis Ortega", email="luis@example.com")


@pytest.fixture
def staff_client(staff):
    return create_client(staff.user)


@pytest.fixture
def lead(owner):
    return LeadFactory(assignee=owner, name="Priya Raman", email="priya@example.com")


@pytest.fixture
def booking(lead):
    """The owner's booking of `lead`, on Tuesday from 10:00 to 11:00."""
    update_row(lead, stage=Stage.BOOKED)
    return BookingFactory(lead=lead)


@pytest.fixture
def pro_plan(business):
    grant_pro(business)
