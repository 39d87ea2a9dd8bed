"""Who may name, upload and read a photo."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.auth.sessions import AuthenticatedUser
from flarepath.database import insert_rows, match_any_id
from flarepath.errors import ApiError, ErrorCode
from flarepath.photos.models import Photo


def claim_photo_keys(
    session: Session, *, user: AuthenticatedUser, airport_id: UUID, keys: list[UUID]
) -> None:
    """Assign `keys` to the user and airport. If any belongs elsewhere, raise ApiError and assign none."""
    if not keys:
        return
    new_keys = set(keys)
    for photo in session.scalars(select(Photo).where(match_any_id(Photo.key, keys))):
        if (photo.user_id, photo.airport_id) != (user.id, airport_id):
            raise ApiError(
                ErrorCode.PHOTO_CONFLICT,
                f"key={photo.key} belongs to another author or airport",
                message="One of these photos belongs to another record.",
            )
        new_keys.remove(photo.key)
    insert_rows(
        session, Photo, [{"key": key, "airport_id": airport_id, "user_id": user.id} for key in new_keys]
    )


def get_accessible_photo(session: Session, *, user: AuthenticatedUser, key: UUID) -> Photo:
    photo = session.scalar(
        select(Photo).join(Airport).where(Photo.key == key, Airport.organization_id == user.organization_id)
    )
    if photo is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"no record in the caller's organisation names key={key}")
    return photo
