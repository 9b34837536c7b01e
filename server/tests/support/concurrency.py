from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app


def run_concurrently(function, arguments):
    """Call `function` with each of `arguments` in its own thread, and return the results."""
    barrier = Barrier(len(arguments))
    create_app_context = current_app.app_context

    def call_function(argument):
        with create_app_context():
            barrier.wait()
            return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
