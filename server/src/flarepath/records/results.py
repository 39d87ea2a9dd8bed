"""The outcome of uploading one record, as a response of its own or as an item of a batch."""

from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from orjson import Fragment

from flarepath.api.responses import JsonResponse
from flarepath.errors import ApiError, ErrorCode


class RecordConflictError(ApiError):
    def __init__(self, record_id: UUID, *, is_author: bool) -> None:
        super().__init__(ErrorCode.RECORD_CONFLICT, f"id={record_id} is stored with other content or author")
        self.is_author = is_author


@dataclass
class RecordResult:
    id: UUID | None
    is_new: bool = False
    error: ApiError | None = None
    # The stored record and the state derived from it. Loaded only if `is_reply_allowed`.
    reply: Fragment | None = None

    @property
    def is_reply_allowed(self) -> bool:
        return self.error is None or (isinstance(self.error, RecordConflictError) and self.error.is_author)

    @property
    def status(self) -> int:
        if self.error:
            return self.error.status
        return HTTPStatus.CREATED if self.is_new else HTTPStatus.OK

    def build_response(self) -> JsonResponse:
        return JsonResponse(self._build_error_body() or self.reply, self.status)

    def build_batch_item(self) -> dict[str, object]:
        return {
            "id": self.id,
            "status": self.status,
            "record": None if self.error else self.reply,
            "error": self._build_error_body(),
        }

    def _build_error_body(self) -> dict[str, object] | None:
        if self.error is None:
            return None
        return {**self.error.body, "record": self.reply} if self.reply else {**self.error.body}
