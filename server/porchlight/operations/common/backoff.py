from datetime import timedelta

INITIAL_RETRY_DELAY = timedelta(seconds=10)
MAX_DOUBLING_COUNT = 5


def compute_retry_delay(attempt_count: int) -> timedelta:
    """Return the exponential backoff after `attempt_count` failures: 10 s up to 320 s."""
    factor: int = 2 ** min(attempt_count - 1, MAX_DOUBLING_COUNT)
    return INITIAL_RETRY_DELAY * factor
