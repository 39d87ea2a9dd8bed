"""Sessions. A token is a signed reference to a session row, so revoking one takes effect at once."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from flarepath.auth.models import AuthSession
from flarepath.database import match_any_id
from flarepath.errors import ApiError, ErrorCode
from flarepath.organizations.models import User

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    organization_id: UUID
    email: str
    display_name: str
    is_supervisor: bool
    auth_session_id: UUID


_SELECT_SESSION_USER = (
    select(User.id, User.organization_id, User.email, User.display_name, User.is_supervisor, AuthSession.id)
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("auth_session_id"), User.deactivated_at.is_(None))
)
_SELECT_ACTIVE_SESSIONS = (
    select(AuthSession.id)
    .join(User)
    .where(
        match_any_id(AuthSession.id, parameter_name="ids"),
        AuthSession.expires_at > bindparam("now"),
        User.deactivated_at.is_(None),
    )
)


def find_active_user(session: Session, *, email: str) -> User | None:
    return session.scalar(select(User).filter_by(email=email, deactivated_at=None))


def create_session_token(session: Session, *, user_id: UUID, secret_key: SecretStr) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(session: Session, *, token: str, secret_key: SecretStr) -> AuthenticatedUser:
    try:
        claims = jwt.decode(
            token, secret_key.get_secret_value(), [TOKEN_ALGORITHM], options={"require": ["jti", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"token is invalid: {type(error).__name__}") from error
    row = session.connection().execute(_SELECT_SESSION_USER, {"auth_session_id": UUID(claims["jti"])}).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the session was revoked or its user was deactivated")
    return AuthenticatedUser(*row)


def find_active_sessions(session: Session, *, auth_session_ids: list[UUID]) -> set[UUID]:
    """Return the ids of the sessions whose tokens `authenticate_token` would still accept."""
    parameters = {"ids": auth_session_ids, "now": datetime.now(UTC)}
    return set(session.connection().scalars(_SELECT_ACTIVE_SESSIONS, parameters))


def require_supervisor(user: AuthenticatedUser) -> None:
    if not user.is_supervisor:
        raise ApiError(ErrorCode.SUPERVISOR_REQUIRED, f"userId={user.id} has isSupervisor=false")


def revoke_session(session: Session, *, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def purge_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < datetime.now(UTC)))
