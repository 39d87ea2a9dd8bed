"""The API's timestamps: UTC, with millisecond precision."""

from datetime import UTC, datetime

EARLIEST_TIMESTAMP = datetime.min.replace(tzinfo=UTC)


def normalize_timestamp(timestamp: datetime) -> datetime:
    timestamp = timestamp.astimezone(UTC)
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_timestamp() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
