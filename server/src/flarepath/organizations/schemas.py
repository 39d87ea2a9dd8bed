from uuid import UUID

from flarepath.api.schemas import ApiModel


class UserSummary(ApiModel):
    id: UUID
    display_name: str


class UserList(ApiModel):
    items: list[UserSummary]
