"""Gunicorn settings. WEB_CONCURRENCY sets the process count, and --bind the address."""

import gc

# Do not enable preload_app: psycopg cooperates with gevent only if it is imported after patching.
worker_class = "gevent"
worker_connections = 2000
# WebSockets never finish on their own, so a restart always waits for the whole timeout.
graceful_timeout = 5
wsgi_app = "porchlight.wsgi:app"


def post_worker_init(_worker: object) -> None:
    """Exclude the imported modules from garbage collection, whose full passes stall requests."""
    gc.freeze()
