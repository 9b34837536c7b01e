import pytest
from sqlalchemy import update

from porchlight.models import Lead, db


def change_model(lead_id):
    db.session.get(Lead, lead_id).name = "Changed"


def flush_changed_model(lead_id):
    change_model(lead_id)
    db.session.flush()


def execute_update(lead_id):
    db.session.execute(update(Lead).filter_by(id=lead_id).values(name="Changed"))


@pytest.mark.parametrize("write_lead", [change_model, flush_changed_model, execute_update])
def test_uncommitted_write_is_discarded_with_its_context(app, lead, write_lead):
    with app.app_context():
        write_lead(lead.id)

    db.session.refresh(lead)
    assert lead.name == "Priya Raman"
