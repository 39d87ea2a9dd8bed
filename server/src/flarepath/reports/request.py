from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo


class PackFormat(StrEnum):
    PDF = auto()
    XLSX = auto()


@dataclass(frozen=True)
class Period:
    """Calendar days at the airport. Both days are included."""

    first_day: date
    last_day: date
    time_zone: ZoneInfo

    @cached_property
    def start(self) -> datetime:
        return datetime.combine(self.first_day, time.min, self.time_zone).astimezone(UTC)

    @cached_property
    def end(self) -> datetime:
        """The first instant after the period."""
        return datetime.combine(self.last_day + timedelta(days=1), time.min, self.time_zone).astimezone(UTC)

    def __contains__(self, timestamp: datetime | None) -> bool:
        return timestamp is not None and self.start <= timestamp < self.end

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(self.time_zone).date()


@dataclass(frozen=True)
class PackRequest:
    """`requested_by` is a supervisor's name, or None on the command line."""

    airport_id: UUID
    period: Period
    format: PackFormat
    surface_designator: str | None = None
    circuit_id: str | None = None
    requested_by: str | None = None

    @property
    def is_scoped(self) -> bool:
        return bool(self.surface_designator or self.circuit_id)
