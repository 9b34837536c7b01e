from io import BytesIO

from bs4 import BeautifulSoup
from PIL import Image
from sqlalchemy import select

from porchlight.models import Lead, db

LEADS_PATH = "/public/maple-cleaning/leads"
CUSTOMER = {"name": "Priya Raman", "email": "priya@example.com"}
SUBMISSION_ID = "3f0e7a52-6c1d-4b8e-9a37-5d2c8e1f4b60"


def list_leads():
    return db.session.scalars(select(Lead)).all()


def get_only_lead():
    return db.session.scalars(select(Lead)).one()


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def list_alerts(response):
    return [alert.text for alert in parse_page(response).select("[role=alert]")]


def get_input_value(response, name):
    return parse_page(response).find("input", attrs={"name": name})["value"]


def encode_image(size=(60, 40), *, image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
