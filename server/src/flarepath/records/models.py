from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Sequence
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base
from flarepath.lights.models import Light
from flarepath.organizations.models import User

RECORD_SEQUENCE = Sequence("record_sequence", metadata=Base.metadata)


class Record(Base):
    """The columns of every record table. Rows are immutable."""

    __abstract__ = True

    # Chosen by the device, so that a repeated upload is recognised.
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # The device's timestamp, as sent.
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # `created_at`, corrected if it is in the future. Records are ordered by this, then `sequence_number`.
    occurred_at: Mapped[datetime]
    is_future_dated: Mapped[bool]
    # Insertion order across all record tables.
    sequence_number: Mapped[int] = mapped_column(BigInteger, server_default=RECORD_SEQUENCE.next_value())


class LightRecord(Record):
    """A record about one light, indexed for the light's history and the airport's."""

    __abstract__ = True

    light_id: Mapped[UUID] = mapped_column(ForeignKey(Light.id))

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return tuple(
            Index(None, owner, "occurred_at", "sequence_number") for owner in ("light_id", "airport_id")
        )
