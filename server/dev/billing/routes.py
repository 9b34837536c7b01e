from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request, url_for
from sqlalchemy import select, update
from werkzeug import Response

from dev.fake_purchases import build_fake_purchase
from porchlight.clock import get_current_time
from porchlight.models import Business, StorePurchase, Subscription, db
from porchlight.operations.billing.purchase_records import record_purchase
from porchlight.operations.billing.subscriptions import TRIAL_DURATION
from porchlight.operations.common.live_events import publish_account_updated

LISTED_BUSINESS_COUNT = 20

blueprint = Blueprint(
    "dev_billing",
    __name__,
    url_prefix="/dev/billing",
    template_folder="templates",
    static_folder="static",
)


@blueprint.get("")
def show_businesses() -> str:
    statement = select(Business).order_by(Business.created_at.desc()).limit(LISTED_BUSINESS_COUNT)
    return render_template("dev_billing.html", businesses=db.session.scalars(statement))


@blueprint.post("/<uuid:business_id>")
def set_subscription_status(business_id: UUID) -> Response:
    subscription = db.session.get(Subscription, business_id) or abort(404)
    now = get_current_time()
    _reset_subscription(subscription)
    match request.form["status"]:
        case "trial":
            subscription.trial_ends_at = now + TRIAL_DURATION
        case "paid":
            record_purchase(build_fake_purchase(business_id, now))
        case "lapsed":
            subscription.trial_ends_at = now
    publish_account_updated(business_id)
    db.session.commit()
    return redirect(url_for(".show_businesses"))


def _reset_subscription(subscription: Subscription) -> None:
    subscription.trial_ends_at = subscription.grant_ends_at = subscription.renews_at = None
    subscription.store = None
    subscription.will_renew = False
    # The row stays, so that the app cannot get Pro back by sending its earlier token again.
    db.session.execute(
        update(StorePurchase)
        .where(StorePurchase.business_id == subscription.business_id)
        .values(expires_at=None, will_renew=False, reported_at=get_current_time())
    )
