from typing import Annotated
from uuid import UUID

from pydantic import Field

from flarepath.api.schemas import ApiModel

MAX_PHOTO_COUNT = 5

PhotoKeys = Annotated[list[UUID], Field(default_factory=list, max_length=MAX_PHOTO_COUNT)]


class PhotoReply(ApiModel):
    key: UUID
    size: int = Field(description="The stored file's length in bytes.")
