"""Demo records, and their upload through the server's record writers."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from flarepath.auth.sessions import AuthenticatedUser
from flarepath.organizations.models import User
from flarepath.photos.storage import store_photo
from flarepath.records.upload import Upload
from flarepath.records.writer import RecordWriter

SHIFT_DURATION_MINUTES = 240


@dataclass(frozen=True)
class DemoRecord:
    """A record made `minute` minutes into the night shift that was `age_days` before the latest one."""

    writer: type[RecordWriter[Any]]
    age_days: int
    minute: float
    body: dict[str, object]
    is_by_supervisor: bool = False
    photos: dict[UUID, bytes] = field(default_factory=dict)


def upload_records(
    session: Session, records: Iterable[DemoRecord], *, users: list[User], media_directory: Path
) -> None:
    """Upload the records at the end of their shift. A record may depend only on those of earlier shifts."""
    users_by_role = {user.is_supervisor: user for user in reversed(users)}
    batches: defaultdict[tuple[object, ...], list[DemoRecord]] = defaultdict(list)
    photos = {}
    for record in sorted(records, key=lambda record: (-record.age_days, record.minute)):
        batches[record.age_days, record.writer, record.is_by_supervisor].append(record)
        photos.update(record.photos)
    for batch in batches.values():
        _upload_batch(session, batch, users_by_role[batch[0].is_by_supervisor])
    asyncio.run(_store_photos(photos, media_directory))


def _upload_batch(session: Session, batch: list[DemoRecord], user: User) -> None:
    items = [
        {"id": uuid4(), "createdAt": get_shift_time(record.age_days, record.minute), **record.body}
        for record in batch
    ]
    author = AuthenticatedUser(
        user.id,
        user.organization_id,
        user.email,
        user.display_name,
        user.is_supervisor,
        auth_session_id=uuid4(),
    )
    upload = Upload(author, get_shift_time(batch[0].age_days, SHIFT_DURATION_MINUTES), timedelta(0))
    for result in batch[0].writer(session, upload).store_records(items):
        if result.error:
            raise result.error


def get_shift_time(age_days: int, minute: float) -> datetime:
    """Shifts begin at UTC midnight. `age_days` is 0 for the latest finished one."""
    latest_day = (datetime.now(UTC) - timedelta(minutes=SHIFT_DURATION_MINUTES)).date()
    return datetime.combine(latest_day, time.min, UTC) + timedelta(days=-age_days, minutes=minute)


async def _store_photos(photos: dict[UUID, bytes], media_directory: Path) -> None:
    await asyncio.gather(
        *(store_photo(media_directory, key=key, content=data) for key, data in photos.items())
    )
