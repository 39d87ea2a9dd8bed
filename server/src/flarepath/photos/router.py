from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from flarepath.api.dependencies import Database, Settings
from flarepath.auth.dependencies import CurrentUser
from flarepath.errors import ApiError, ErrorCode
from flarepath.photos.jpeg import check_jpeg
from flarepath.photos.models import Photo
from flarepath.photos.schemas import PhotoReply
from flarepath.photos.service import get_accessible_photo
from flarepath.photos.storage import get_photo_path, store_photo

router = APIRouter(prefix="/photos", tags=["photos"])


def load_photo(key: UUID, user: CurrentUser, database: Database) -> Photo:
    with database.begin() as session:
        return get_accessible_photo(session, user=user, key=key)


AccessiblePhoto = Annotated[Photo, Depends(load_photo)]


@router.put("/{key}")
async def upload_photo(
    photo: AccessiblePhoto, file: UploadFile, user: CurrentUser, settings: Settings
) -> PhotoReply:
    """Store the JPEG for a key that one of the caller's records names. Repeating this is harmless."""
    if photo.user_id != user.id:
        raise ApiError(ErrorCode.NOT_PHOTO_AUTHOR, f"key={photo.key} belongs to another user's record")
    content = await file.read()
    await run_in_threadpool(check_jpeg, content)
    await store_photo(settings.media_directory, key=photo.key, content=content)
    return PhotoReply(key=photo.key, size=len(content))


@router.get("/{key}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}})
def download_photo(photo: AccessiblePhoto, settings: Settings) -> FileResponse:
    path = get_photo_path(settings.media_directory, key=photo.key)
    if not path.is_file():
        raise ApiError(
            ErrorCode.PHOTO_NOT_FOUND,
            f"key={photo.key} has no file",
            message="This photo hasn't been uploaded yet.",
        )
    return FileResponse(path, media_type="image/jpeg")
