"""Production entry point for the Celery worker and beat."""

from celery import Celery

from porchlight.wsgi import app as flask_app

celery: Celery = flask_app.extensions["celery"]
