"""Photo files under the media directory. A file is either absent or whole, and never changes."""

import os
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from flarepath.errors import ApiError, CommandError, ErrorCode


def prepare_media_directory(media_directory: Path) -> None:
    """Create the directory if it is missing. Raise CommandError unless `store_photo` can work in it."""
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=media_directory) as directory:
            Path(directory, "file").touch()
            Path(directory, "link").hardlink_to(Path(directory, "file"))
    except OSError as error:
        raise CommandError(
            f"cannot create files and hard links in FLAREPATH_MEDIA_DIRECTORY={media_directory}: "
            f"{error.strerror}"
        ) from error


def get_photo_path(media_directory: Path, *, key: UUID) -> Path:
    return media_directory / "photos" / key.hex[:2] / f"{key}.jpg"


async def store_photo(media_directory: Path, *, key: UUID, content: bytes) -> None:
    """Return once `content` is durable. Raise `photo_conflict` if `key` already has other content."""
    path = get_photo_path(media_directory, key=key)
    try:
        await _create_file(path, content)
    except FileExistsError:
        async with aiofiles.open(path, "rb") as stored_file:
            if await stored_file.read() != content:
                raise ApiError(ErrorCode.PHOTO_CONFLICT, f"key={key} is stored with other content") from None
    await run_in_threadpool(_sync_directory, path.parent)


async def _create_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.partial")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        # Unlike a rename, a link fails if the target exists.
        await aiofiles.os.link(temporary_path, path)
    finally:
        await run_in_threadpool(temporary_path.unlink, missing_ok=True)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
