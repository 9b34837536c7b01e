from sqlalchemy import select

from porchlight.models import Notification, db


def list_notification_titles(member):
    statement = select(Notification.title).where(Notification.member_id == member.id)
    return list(db.session.scalars(statement))
