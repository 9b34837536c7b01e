from sqlalchemy import select

from porchlight.models import Lead, db

LEADS_PATH = "/public/maple-cleaning/leads"
CUSTOMER = {"name": "Priya Raman", "email": "priya@example.com"}
SUBMISSION_ID = "3f0e7a52-6c1d-4b8e-9a37-5d2c8e1f4b60"


def list_leads():
    return db.session.scalars(select(Lead)).all()


def get_only_lead():
    return db.session.scalars(select(Lead)).one()
