"""Checks that PostgreSQL and Redis answer, then creates, migrates and seeds the database."""

import os
import sys

from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import create_database_if_missing, drop_database
from dev.demo import seed_demo_business
from dev.wsgi import app, settings
from porchlight.database import register_migrations


def prepare_redis(*, should_reset: bool) -> None:
    client = Redis.from_url(str(settings.redis_url), socket_timeout=5)
    try:
        client.ping()
    except RedisError as error:
        sys.exit(f"Cannot reach Redis; start it or set REDIS_URL. {error}")
    if should_reset:
        client.flushdb()


def prepare_database(*, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except OperationalError as error:
        url, reason = make_url(settings.database_url), str(error.orig).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL at {url}; start it or set DATABASE_URL. {reason}")
    register_migrations(app)
    with app.app_context():
        upgrade()
        seed_demo_business()


if __name__ == "__main__":
    should_reset = os.environ.get("DEV_RESET_DATA") == "1"
    prepare_redis(should_reset=should_reset)
    prepare_database(should_reset=should_reset)
