from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.database import Base, GeneratedId


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[GeneratedId]
    name: Mapped[str]
    tenant_id: Mapped[str] = mapped_column(unique=True)


class User(Base):
    __tablename__ = "users"

    id: Mapped[GeneratedId]
    organization_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    # As returned by `normalize_email`.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    is_supervisor: Mapped[bool] = mapped_column(server_default="false")
    deactivated_at: Mapped[datetime | None]
