"""The state of each fault at the end of the period."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import timedelta
from statistics import median
from typing import NamedTuple

from flarepath.faults.models import FaultEventType, FaultStatus
from flarepath.reports.records import PackRecords, Row


class FaultOutcome(NamedTuple):
    """`resolution` is the event that last resolved the fault, or None while the fault is unresolved."""

    fault: Row
    status: FaultStatus
    resolution: Row | None
    reopen_count: int
    is_resolution_voided: bool

    @property
    def repair_time(self) -> timedelta | None:
        """None also if the repair is void, or if wrong phone clocks put it before the report."""
        if (
            self.resolution is None
            or self.is_resolution_voided
            or self.resolution.occurred_at < self.fault.occurred_at
        ):
            return None
        duration: timedelta = self.resolution.occurred_at - self.fault.occurred_at
        return duration


def assess_faults(records: PackRecords) -> Iterator[FaultOutcome]:
    """Yield the faults that were unresolved at some time in the period, or whose repair was voided in it."""
    events_by_fault = defaultdict(list)
    for event in sorted(records.fault_events, key=lambda event: event.sequence_number):
        events_by_fault[event.fault_id].append(event)

    for fault in records.faults:
        if fault.occurred_at >= records.period.end:
            continue
        events = events_by_fault[fault.id]
        status = events[-1].status
        resolutions = [event for event in events if event.type == FaultEventType.RESOLVED]
        resolution = (
            resolutions[-1] if resolutions and status in (FaultStatus.RESOLVED, FaultStatus.CLOSED) else None
        )
        void = records.voids.get(resolution.action_id) if resolution else None
        was_unresolved = (
            resolution is None or max(fault.occurred_at, resolution.occurred_at) in records.period
        )
        if was_unresolved or (void and void.occurred_at in records.period):
            reopen_count = sum(event.type == FaultEventType.REOPENED for event in events)
            yield FaultOutcome(fault, status, resolution, reopen_count, void is not None)


def list_repair_times(faults: list[FaultOutcome]) -> list[timedelta]:
    return [item.repair_time for item in faults if item.repair_time is not None]


def get_median_repair_time(faults: list[FaultOutcome]) -> timedelta | None:
    seconds = [duration.total_seconds() for duration in list_repair_times(faults)]
    return timedelta(seconds=median(seconds)) if seconds else None
