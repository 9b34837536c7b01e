from datetime import timedelta

from porchlight.clock import get_current_time
from porchlight.models import db


def grant_pro(business):
    business.subscription.trial_ends_at = get_current_time() + timedelta(days=7)
    db.session.commit()


def expire_pro(business):
    business.subscription.trial_ends_at = get_current_time() - timedelta(days=1)
    db.session.commit()
