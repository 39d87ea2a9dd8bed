"""The write path that all record kinds share."""

from abc import ABC, abstractmethod
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from orjson import Fragment
from pydantic import ValidationError
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from flarepath.api.validation import convert_validation_problems
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.database import insert_rows, match_any_id
from flarepath.errors import ApiError
from flarepath.records.models import Record
from flarepath.records.results import RecordConflictError, RecordResult
from flarepath.records.schemas import RecordReference, RecordRequest
from flarepath.records.upload import Upload

# A long import holds the airport's lock. Uploads then get a retryable 503 and release their connections.
LOCK_TIMEOUT = "5s"

RequestT = TypeVar("RequestT", bound=RecordRequest)
RecordRow = Mapping[str, Any]
# Selects the id and the reply body of each record in the parameter `record_ids`.
ReplyStatement = Select[UUID, Fragment]


class RecordWriter(ABC, Generic[RequestT]):
    """Stores the records of one upload. A subclass supplies the rules of one record kind."""

    model: type[Record]
    request_schema: type[RequestT]
    reply_statement: ReplyStatement

    def __init__(self, session: Session, upload: Upload) -> None:
        self.session = session
        self.upload = upload
        # By the id of each locked airport.
        self.change_timestamps: dict[UUID, datetime] = {}
        self._rows_by_id: dict[UUID, RecordRow] = {}
        self._new_rows: list[RecordRow] = []

    @abstractmethod
    def find_airport_ids(self, requests: Sequence[RequestT]) -> set[UUID]:
        """Return the caller's airports that `requests` refer to. This runs before they are locked."""

    def load_state(self, requests: Sequence[RequestT], airport_ids: set[UUID]) -> None:
        """Read what `apply_request` needs, from `airport_ids` only. Those airports are locked."""

    @abstractmethod
    def apply_request(self, request: RequestT) -> RecordRow:
        """Return `airport_id` and the kind's computed columns, or raise ApiError to reject the record."""

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        """Update the state that depends on one airport's newly inserted `rows`."""

    def store_records(self, items: Sequence[object]) -> list[RecordResult]:
        """Validate and store `items` in order. A rejected item does not affect the others."""
        parsed_items = [self._parse_item(item) for item in items]
        requests = [request for _, request in parsed_items if not isinstance(request, ApiError)]
        airport_ids = self.find_airport_ids(requests)
        self.change_timestamps = self._lock_airports(airport_ids)
        self._load_stored_rows(record_id for record_id, _ in parsed_items if record_id)
        self.load_state(requests, airport_ids)

        results = [self._process_item(record_id, request) for record_id, request in parsed_items]

        insert_rows(self.session, self.model, self._new_rows)
        for airport_id, changed_at in self.change_timestamps.items():
            self.derive_state([row for row in self._new_rows if row["airport_id"] == airport_id], changed_at)
        return results

    def attach_replies(self, results: Iterable[RecordResult], statement: ReplyStatement) -> None:
        """Set `reply` on each of `results` whose stored record the caller may see."""
        visible_results = [result for result in results if result.is_reply_allowed]
        if not visible_results:
            return
        parameters = {"record_ids": [result.id for result in visible_results]}
        rows = self.session.connection().execute(statement, parameters).all()
        replies_by_id: dict[UUID | None, Fragment] = dict(rows)
        for result in visible_results:
            result.reply = replies_by_id[result.id]

    def _parse_item(self, item: object) -> tuple[UUID | None, RequestT | ApiError]:
        try:
            request = self.request_schema.model_validate(item)
        except ValidationError as error:
            return _parse_record_id(item), convert_validation_problems(error.errors())
        return request.id, request

    def _lock_airports(self, airport_ids: set[UUID]) -> dict[UUID, datetime]:
        self.session.connection().exec_driver_sql(f"SET LOCAL lock_timeout = '{LOCK_TIMEOUT}'")
        # A fixed order prevents deadlocks between batches that span airports.
        return {
            airport_id: allocate_change_timestamp(self.session, airport_id=airport_id)
            for airport_id in sorted(airport_ids)
        }

    def _load_stored_rows(self, record_ids: Iterable[UUID]) -> None:
        statement = select(self.model.__table__).where(match_any_id(self.model.id, record_ids))
        self._rows_by_id = {row["id"]: dict(row) for row in self.session.execute(statement).mappings()}

    def _process_item(self, record_id: UUID | None, request: RequestT | ApiError) -> RecordResult:
        """A repeated id precedes every other rule, because its first upload changed the state."""
        if record_id in self._rows_by_id:
            return RecordResult(record_id, error=self._find_conflict(self._rows_by_id[record_id], request))
        if isinstance(request, ApiError):
            return RecordResult(record_id, error=request)
        try:
            row = self._build_row(request)
        except ApiError as error:
            return RecordResult(record_id, error=error)
        self._rows_by_id[request.id] = row
        self._new_rows.append(row)
        return RecordResult(record_id, is_new=True)

    def _find_conflict(self, stored_row: RecordRow, request: RequestT | ApiError) -> ApiError | None:
        is_author = stored_row["user_id"] == self.upload.user.id
        if is_author and not isinstance(request, ApiError) and _has_same_content(stored_row, request):
            return None
        return RecordConflictError(stored_row["id"], is_author=is_author)

    def _build_row(self, request: RequestT) -> RecordRow:
        return {
            **request.model_dump(),
            **self.apply_request(request),
            "user_id": self.upload.user.id,
            "received_at": self.upload.received_at,
            "occurred_at": self.upload.correct_timestamp(request.created_at),
            "is_future_dated": self.upload.is_future_dated(request.created_at),
        }


def _has_same_content(stored_row: RecordRow, request: RecordRequest) -> bool:
    # An omitted `created_at` defaults to the current time, which differs between attempts.
    fields = request.model_dump(exclude={"created_at"} - request.model_fields_set)
    return all(stored_row[name] == value for name, value in fields.items())


def _parse_record_id(item: object) -> UUID | None:
    try:
        return RecordReference.model_validate(item).id
    except ValidationError:
        return None
