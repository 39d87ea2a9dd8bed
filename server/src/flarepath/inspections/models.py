from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.records.models import LightRecord


class Inspection(LightRecord):
    __tablename__ = "inspections"

    # JSON rather than JSONB, which would reorder the checklist.
    items: Mapped[dict[str, str]] = mapped_column(JSON)
    note: Mapped[str]
    photo_keys: Mapped[list[UUID]]
