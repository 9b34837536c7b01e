from contextvars import Context

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from porchlight.models import db
from porchlight.operations.accounts.sessions import add_session


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's app context, so it has its own database session."""

    def open(self, *args, **kwargs):
        response = Context().run(super().open, *args, **{**kwargs, "buffered": True})
        # A followed redirect calls open() again, outside the test's app context.
        if has_app_context():
            db.session.expire_all()
        return response


def create_session_token(user):
    token = add_session(user)
    db.session.commit()
    return token


def create_token_client(token):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_client(user):
    return create_token_client(create_session_token(user))
