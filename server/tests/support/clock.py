from datetime import UTC, datetime

# Monday, 07:00 in America/New_York, which is the factories' time zone (UTC-5 in January).
FROZEN_TIME = datetime(2027, 1, 11, 12, tzinfo=UTC)
