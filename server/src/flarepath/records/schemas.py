from uuid import UUID

from pydantic import Field

from flarepath.api.schemas import ApiModel, Timestamp


class RecordReference(ApiModel):
    id: UUID = Field(description="Chosen by the device. Uploading the same record again is harmless.")


class RecordRequest(RecordReference):
    """Each field is stored in the column of the same name."""

    created_at: Timestamp


class StoredRecord(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    created_at: Timestamp = Field(description="The device's timestamp, as sent.")
    received_at: Timestamp
    occurred_at: Timestamp = Field(description="`createdAt`, corrected if it was in the future.")
    is_future_dated: bool
