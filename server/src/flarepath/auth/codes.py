"""One-time sign-in codes and their rate limits. Known and unknown addresses are treated alike."""

import hmac
import math
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from flarepath.auth.models import SignInCode
from flarepath.database import SessionFactory
from flarepath.errors import ApiError, ErrorCode

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS_PER_CODE = 5


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_code: ErrorCode

    def check_events(self, timestamps: Sequence[datetime]) -> None:
        """Raise if the window is already full. `timestamps` are sorted newest first."""
        if len(timestamps) < self.max_count:
            return
        remaining_time = timestamps[self.max_count - 1] + self.window - datetime.now(UTC)
        if remaining_time > timedelta(0):
            raise ApiError(
                self.error_code,
                f"email reached the limit of {self.max_count} in {self.window.total_seconds():.0f} s",
                retry_after_seconds=math.ceil(remaining_time.total_seconds()),
            )


REQUEST_LIMIT = RateLimit(10, timedelta(hours=1), ErrorCode.TOO_MANY_CODE_REQUESTS)
HOURLY_FAILURE_LIMIT = RateLimit(10, timedelta(hours=1), ErrorCode.TOO_MANY_ATTEMPTS)
DAILY_FAILURE_LIMIT = RateLimit(30, timedelta(days=1), ErrorCode.TOO_MANY_ATTEMPTS)


def issue_code(database: SessionFactory, *, email: str, secret_key: SecretStr) -> str:
    """Store and return a new code, which supersedes the address's earlier ones."""
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    with database.begin() as session:
        stored_codes = _lock_codes(session, email)
        _check_failure_limits(stored_codes)
        REQUEST_LIMIT.check_events([stored_code.created_at for stored_code in stored_codes])
        code_hash = _hash_code(email, code, secret_key)
        session.add(SignInCode(email=email, code_hash=code_hash, created_at=datetime.now(UTC)))
    return code


def redeem_code(database: SessionFactory, *, email: str, code: str, secret_key: SecretStr) -> None:
    """Consume the code and reset the address's limits, or commit the failed attempt and raise ApiError."""
    with database.begin() as session:
        stored_codes = _lock_codes(session, email)
        _check_failure_limits(stored_codes)
        stored_code = _get_redeemable_code(stored_codes)
        if hmac.compare_digest(stored_code.code_hash, _hash_code(email, "".join(code.split()), secret_key)):
            session.execute(delete(SignInCode).where(SignInCode.email == email))
            return
        stored_code.failed_attempt_count += 1
    raise ApiError(ErrorCode.INVALID_CODE, "code does not match the newest code issued for email")


def purge_codes(session: Session) -> None:
    """Delete the codes that no rate limit counts any more."""
    cutoff = datetime.now(UTC) - DAILY_FAILURE_LIMIT.window
    session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))


def _lock_codes(session: Session, email: str) -> Sequence[SignInCode]:
    """Return the address's codes, newest first. The lock keeps parallel requests within the limits."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    return session.scalars(
        select(SignInCode).filter_by(email=email).order_by(SignInCode.created_at.desc())
    ).all()


def _check_failure_limits(stored_codes: Sequence[SignInCode]) -> None:
    timestamps = [code.created_at for code in stored_codes for _ in range(code.failed_attempt_count)]
    DAILY_FAILURE_LIMIT.check_events(timestamps)
    HOURLY_FAILURE_LIMIT.check_events(timestamps)


def _get_redeemable_code(stored_codes: Sequence[SignInCode]) -> SignInCode:
    if not stored_codes or stored_codes[0].created_at + CODE_LIFETIME <= datetime.now(UTC):
        raise ApiError(
            ErrorCode.INVALID_CODE,
            "email has no unused, unexpired code",
            message="That code has expired or was already used. Ask for a new one.",
        )
    if stored_codes[0].failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE:
        raise ApiError(
            ErrorCode.INVALID_CODE,
            f"code was invalidated by {MAX_FAILED_ATTEMPTS_PER_CODE} failed attempts",
            message="That code no longer works after too many wrong tries. Ask for a new one.",
        )
    return stored_codes[0]


def _hash_code(email: str, code: str, secret_key: SecretStr) -> bytes:
    message = f"sign-in-code:{email}:{code}"
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256")
