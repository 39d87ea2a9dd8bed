"""The author and timing of one upload request."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Header

from flarepath.api.schemas import Timestamp
from flarepath.auth.dependencies import CurrentUser
from flarepath.auth.sessions import AuthenticatedUser
from flarepath.timestamps import get_current_timestamp

# A device estimates the server's time across a network delay, so a small lead is no sign of a wrong clock.
CLOCK_TOLERANCE = timedelta(seconds=60)
# A correction that makes a record older than this means that the clock changed after it was saved.
MAX_CORRECTED_AGE = timedelta(days=7)


@dataclass(frozen=True)
class Upload:
    user: AuthenticatedUser
    received_at: datetime
    # The device's clock minus the server's; zero if unknown.
    clock_skew: timedelta

    def is_future_dated(self, created_at: datetime) -> bool:
        return created_at > self.received_at + CLOCK_TOLERANCE

    def correct_timestamp(self, created_at: datetime) -> datetime:
        """Return the time by which a record is ordered, which is never after `received_at`."""
        corrected_at = created_at - self.clock_skew
        if self.is_future_dated(created_at) and corrected_at >= self.received_at - MAX_CORRECTED_AGE:
            return min(corrected_at, self.received_at)
        return min(created_at, self.received_at)


async def describe_upload(
    user: CurrentUser,
    device_time: Annotated[
        Timestamp | None,
        Header(alias="X-Device-Time", description="The time of sending, on the clock that sets `createdAt`."),
    ] = None,
) -> Upload:
    received_at = get_current_timestamp()
    return Upload(user=user, received_at=received_at, clock_skew=(device_time or received_at) - received_at)


CurrentUpload = Annotated[Upload, Depends(describe_upload)]
