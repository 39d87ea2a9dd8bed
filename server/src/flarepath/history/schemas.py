from typing import Literal
from uuid import UUID

from flarepath.actions.schemas import Action
from flarepath.api.schemas import ApiModel, Page, Timestamp


class HistoryItem(ApiModel):
    id: UUID
    kind: Literal["action"]
    occurred_at: Timestamp
    light_id: UUID
    light_code: str
    user_id: UUID
    user_name: str
    record: Action


class HistoryPage(Page[HistoryItem]):
    pass
