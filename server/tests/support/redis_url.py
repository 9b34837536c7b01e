import os
from urllib.parse import urlsplit

from dev.settings import DEFAULT_ENVIRONMENT


def get_test_redis_url():
    """Return TEST_REDIS_URL, or database 15 of the server at REDIS_URL. Tests flush it."""
    server_url = urlsplit(os.environ.get("REDIS_URL", DEFAULT_ENVIRONMENT["REDIS_URL"]))
    return os.environ.get("TEST_REDIS_URL", server_url._replace(path="/15").geturl())
