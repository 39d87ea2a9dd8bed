from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base
from flarepath.organizations.models import User


class Photo(Base):
    """The airport and author of the first record that named a key. The file may not have arrived yet."""

    __tablename__ = "photos"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
