"""The base model and field types of all request and response bodies."""

from contextlib import suppress
from datetime import date, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from flarepath.timestamps import format_timestamp, normalize_timestamp

# Wide enough for any misconfigured device clock, narrow enough that date arithmetic cannot overflow.
MIN_YEAR = 1900
MAX_YEAR = 2999
MAX_SHORT_TEXT_LENGTH = 254
MAX_NOTE_LENGTH = 2000


def _parse_timestamp(value: object) -> datetime:
    """Accept only ISO 8601 text. Pydantic would also read a number, or text of digits, as Unix time."""
    if isinstance(value, datetime):
        return value
    if isinstance(value, str):
        with suppress(ValueError):
            return datetime.fromisoformat(value)
    raise ValueError("Input should be an ISO 8601 timestamp")


def _check_timestamp(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"The year should be between {MIN_YEAR} and {MAX_YEAR}")
    return normalize_timestamp(timestamp)


def _parse_date(value: object) -> date:
    """Accept only ISO 8601 text, as `_parse_timestamp` does."""
    if isinstance(value, str):
        with suppress(ValueError):
            if MIN_YEAR <= (day := date.fromisoformat(value)).year <= MAX_YEAR:
                return day
    raise ValueError(f"Input should be an ISO 8601 date in the years {MIN_YEAR} to {MAX_YEAR}")


def _check_text(text: str) -> str:
    """Refuse NUL, which PostgreSQL cannot store. Pydantic's length check refuses lone surrogates."""
    if "\0" in text:
        raise PydanticCustomError("string_nul", "Text should not contain a NUL character")
    return text


Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(_parse_timestamp),
    AfterValidator(_check_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, BeforeValidator(_parse_date)]
ShortText = Annotated[str, Field(max_length=MAX_SHORT_TEXT_LENGTH), AfterValidator(_check_text)]
TrimmedText = Annotated[ShortText, AfterValidator(str.strip)]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), AfterValidator(_check_text)]
FiniteNumber = Annotated[float, Field(strict=True, allow_inf_nan=False)]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class Error(ApiModel):
    code: str = Field(description="Stable identifier of the error.")
    message: str = Field(description="A sentence to show to the user.")
    detail: str = Field(description="The technical cause, with parameters and values.")


ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    cursor: str | None = Field(description="Requests what follows. Null until an item has been returned.")
    has_more: bool


class ChangePage(Page[ItemT], Generic[ItemT]):
    dataset_id: UUID = Field(description="When it changes, discard the cache and its cursor.")
