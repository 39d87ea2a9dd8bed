from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.records.models import Record


class InspectionRound(Record):
    """A drive past whole lighting systems, which ends at `created_at`. It changes no light's state."""

    __tablename__ = "inspection_rounds"
    __table_args__ = (
        Index(None, "airport_id", "occurred_at", "sequence_number"),
        Index(None, "airport_id", "updated_at"),
    )

    started_at: Mapped[datetime]
    # `CoverageItem` objects, as the API serialises them.
    coverage: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    # Not checked against `faults`, so that a discarded or lost fault cannot block the round.
    fault_ids: Mapped[list[UUID]]
    note: Mapped[str]
    # The result of `allocate_change_timestamp` when the row was inserted.
    updated_at: Mapped[datetime]
