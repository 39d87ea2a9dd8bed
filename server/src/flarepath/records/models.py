from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Sequence
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base
from flarepath.lights.models import Light
from flarepath.organizations.models import User

RECORD_SEQUENCE = Sequence("record_sequence", metadata=Base.metadata)


class Entry(Base):
    """An immutable row of an airport's history."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id))
    received_at: Mapped[datetime]
    # Entries are ordered by this, then `sequence_number`. It is never after `received_at`.
    occurred_at: Mapped[datetime]
    # Insertion order across all tables of entries.
    sequence_number: Mapped[int] = mapped_column(BigInteger, server_default=RECORD_SEQUENCE.next_value())


class LightEntry(Entry):
    """An entry about one light, indexed for the light's history and the airport's."""

    __abstract__ = True

    light_id: Mapped[UUID] = mapped_column(ForeignKey(Light.id))

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return tuple(
            Index(None, owner, "occurred_at", "sequence_number") for owner in ("light_id", "airport_id")
        )


class Record(Entry):
    """An entry that a user uploads. The device chooses `id`, so that a repeated upload is recognised."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # The device's timestamp, as sent. `occurred_at` is this, corrected if it is in the future.
    created_at: Mapped[datetime]
    is_future_dated: Mapped[bool]


class LightRecord(Record, LightEntry):
    __abstract__ = True
