from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.database import Base, GeneratedId
from flarepath.organizations.models import Organization


class RunwayOperation(StrEnum):
    CAT_II_III = auto()
    CAT_I = auto()
    TAKEOFF_LOW_RVR = auto()
    TAKEOFF = auto()


class Airport(Base):
    __tablename__ = "airports"
    __table_args__ = (UniqueConstraint("organization_id", "icao"),)

    id: Mapped[GeneratedId]
    organization_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    icao: Mapped[str]
    name: Mapped[str]
    time_zone: Mapped[str]
    inspection_interval_days: Mapped[int] = mapped_column(server_default="30")
    # Keyed by a zero-padded direction such as "09L".
    runway_operations: Mapped[dict[str, list[RunwayOperation]]] = mapped_column(JSON, server_default="{}")
    plan_updated_at: Mapped[datetime | None]
    # The latest result of `allocate_change_timestamp`.
    last_change_at: Mapped[datetime] = mapped_column(server_default=text("date_trunc('milliseconds', now())"))
    # Cursors are valid only within one dataset id. It is rotated after a database restore.
    dataset_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
