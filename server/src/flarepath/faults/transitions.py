"""Fault status rules. The app has the same rules; `contract/` holds the cases for both."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flarepath.errors import ApiError, ErrorCode
from flarepath.faults.models import FaultEventType, FaultStatus
from flarepath.timestamps import format_timestamp

STATUS_AFTER_EVENT = {
    FaultEventType.REPORTED: FaultStatus.OPEN,
    FaultEventType.PROGRESSED: FaultStatus.IN_PROGRESS,
    FaultEventType.RESOLVED: FaultStatus.RESOLVED,
    FaultEventType.CLOSED: FaultStatus.CLOSED,
    FaultEventType.REOPENED: FaultStatus.OPEN,
}


class InvalidTransitionError(ApiError):
    def __init__(self, status: FaultStatus, *, detail: str, message: str | None = None) -> None:
        super().__init__(ErrorCode.INVALID_TRANSITION, detail, message=message)
        self.body["status"] = status


@dataclass
class FaultStateMachine:
    """One fault's status, as it advances through the records of an upload."""

    airport_id: UUID
    light_id: UUID
    status: FaultStatus
    resolved_at: datetime | None
    reopened_at: datetime | None

    def apply_action(self, *, occurred_at: datetime, is_resolving: bool) -> FaultEventType | None:
        """Return the event that a linked action causes, or None if the action comes too late to matter."""
        if self.status in {FaultStatus.RESOLVED, FaultStatus.CLOSED}:
            return None
        if self.reopened_at and occurred_at < self.reopened_at:
            return None
        event_type = FaultEventType.RESOLVED if is_resolving else FaultEventType.PROGRESSED
        self.status = STATUS_AFTER_EVENT[event_type]
        return event_type

    def apply_transition(self, event_type: FaultEventType, *, occurred_at: datetime) -> None:
        """Close or reopen the fault, or raise InvalidTransitionError."""
        if self.status != FaultStatus.RESOLVED:
            status_label = self.status.replace("_", " ")
            raise InvalidTransitionError(
                self.status,
                detail=f"status={self.status}, expected {FaultStatus.RESOLVED}",
                message=f"This fault is {status_label}. Only a resolved fault can be {event_type}.",
            )
        if self.resolved_at and occurred_at < self.resolved_at:
            detail = f"createdAt is before resolvedAt={format_timestamp(self.resolved_at)}"
            raise InvalidTransitionError(self.status, detail=detail)
        self.status = STATUS_AFTER_EVENT[event_type]
