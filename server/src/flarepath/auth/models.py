from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.database import Base, GeneratedId
from flarepath.organizations.models import User


class SignInCode(Base):
    """One request for a code. Unknown addresses get rows too, so that the rate limits reveal nothing."""

    __tablename__ = "sign_in_codes"

    id: Mapped[GeneratedId]
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    created_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[GeneratedId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    expires_at: Mapped[datetime]
