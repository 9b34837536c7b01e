"""Gunicorn settings. WEB_CONCURRENCY sets the process count, and --bind the address."""

import gc

# Do not enable preload_app: psycopg cooperates with gevent only if it is imported after patching.
worker_class = "gevent"
worker_connections = 2000
# With the default of 2 s, a client often reuses a connection just as it is being closed.
keepalive = 75
# WebSockets never finish on their own, so a restart always waits for the whole timeout.
graceful_timeout = 5
# The default control socket is one path under $HOME, which every instance would share.
control_socket_disable = True
wsgi_app = "porchlight.wsgi:app"


def post_worker_init(_worker: object) -> None:
    # A later garbage collection over the imported modules would stall every open request.
    gc.collect()
    gc.freeze()
    # With the default threshold of 700 objects, one page of leads triggers several collections.
    gc.set_threshold(20_000)
