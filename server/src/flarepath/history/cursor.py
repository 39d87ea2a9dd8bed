"""The history's keyset cursor: the sort key of the last item returned."""

from datetime import datetime
from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError

from flarepath.api.schemas import Timestamp
from flarepath.errors import ApiError, ErrorCode
from flarepath.timestamps import format_timestamp

_SEPARATOR = "_"
_SORT_KEY_ADAPTER = TypeAdapter(tuple[Timestamp, Annotated[int, Field(ge=0, lt=2**63)]])


def format_history_cursor(occurred_at: datetime, sequence_number: int) -> str:
    return f"{format_timestamp(occurred_at)}{_SEPARATOR}{sequence_number}"


def parse_history_cursor(cursor: str) -> tuple[datetime, int]:
    try:
        return _SORT_KEY_ADAPTER.validate_python(cursor.split(_SEPARATOR))
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"cursor={cursor!r} is not a history cursor") from error
