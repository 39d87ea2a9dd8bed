from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from flarepath.api.schemas import ApiModel, Error, Timestamp

# A device's copy of a record has these fields, but the server never takes them from a request.
IGNORED_FIELDS = {"userId", "reportedBy", "complete", "status", "syncState"}


class RecordReference(ApiModel):
    id: UUID = Field(description="Chosen by the device. Uploading the same record again is harmless.")


class RecordRequest(RecordReference):
    """Each field is stored in the column of the same name."""

    # Dropping a field that a newer app sends would acknowledge evidence that was not stored.
    model_config = ConfigDict(extra="forbid")

    created_at: Timestamp

    @model_validator(mode="before")
    @classmethod
    def drop_null_and_ignored_fields(cls, body: object) -> object:
        if not isinstance(body, dict):
            return body
        return {
            name: value for name, value in body.items() if value is not None and name not in IGNORED_FIELDS
        }


class LightRecordRequest(RecordRequest):
    light_id: UUID


class StoredRecord(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    created_at: Timestamp = Field(description="The device's timestamp, as sent.")
    received_at: Timestamp
    occurred_at: Timestamp = Field(description="`createdAt`, corrected if it was in the future.")
    is_future_dated: bool


class VoidSummary(ApiModel):
    id: UUID
    reason: str
    user_name: str
    occurred_at: Timestamp


class VoidableRecord(StoredRecord):
    void: VoidSummary | None


class RecordError(Error):
    record: dict[str, object] | None = Field(
        default=None,
        description="With `record_conflict`, the reply for the stored version, for its author only.",
    )
    status: str | None = Field(
        default=None, description="With `invalid_transition`, the fault's current status."
    )
