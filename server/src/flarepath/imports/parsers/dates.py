"""Dates in any common spelling. A date that is incomplete or has two readings is refused."""

import re
from collections.abc import Callable, Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time
from functools import cache
from zoneinfo import ZoneInfo

from dateutil import parser as dateutil_parser

from flarepath.imports.options import DateOrder
from flarepath.imports.parsers.column import ColumnContext

MIN_YEAR = 1950
MIN_TIMESTAMP_YEAR = 1900

_NUMERIC_DATE = re.compile(r"(\d{1,4})([-/. ]) ?(\d{1,2})\2 ?(\d{1,4})(?![\d:])")
_CLOCK_TIME = re.compile(r" (0?\d|1[0-2])((?::\d\d){1,2})(?: ?([AP])M)?$")
_COMPACT_DATE = re.compile(r"\d{5,7}(?!\d)")
# As ArcGIS writes dates in GeoJSON.
_EPOCH_MILLISECONDS = re.compile(r"(?:1\d|[3-9])\d{11}")
# dateutil reads "UTC+1" by the POSIX convention, as one hour behind UTC.
_OFFSET_PREFIX = re.compile(r"(?:UTC|GMT)(?=[+-])")
# A component that a text lacks is taken from the default, so the two results then differ.
_DEFAULTS = datetime(2000, 1, 1), datetime(2004, 3, 3)  # noqa: DTZ001 (the time zone is applied later)
_INVALID_DATE = "is not a complete date, such as 2024-03-31"


def has_time_of_day(value: datetime) -> bool:
    """Files write a plain date as midnight, often in UTC."""
    return value.time() != time.min


def get_local_date(value: datetime, time_zone: ZoneInfo) -> date:
    return (value.astimezone(time_zone) if has_time_of_day(value) else value).date()


def create_date_parser(context: ColumnContext) -> Callable[[str], date]:
    """Return a parser for past dates. A time of day only decides the date at the airport."""
    parse_past_datetime = create_datetime_parser(context)
    return lambda text: get_local_date(parse_past_datetime(text), context.time_zone)


def create_timestamp_parser(context: ColumnContext) -> Callable[[str], datetime]:
    """Return a parser for past instants. A text without a UTC offset is in the airport's time zone."""
    parse_past_datetime = create_datetime_parser(context)
    return lambda text: parse_past_datetime(text).astimezone(UTC)


def create_datetime_parser(context: ColumnContext) -> Callable[[str], datetime]:
    date_orders = (
        {context.options.date_order} if context.options.date_order else _infer_date_orders(context.texts)
    )
    swapped_values = _find_swapped_values(context)
    now = datetime.now(UTC)

    def parse_past_datetime(text: str) -> datetime:
        if text in swapped_values:
            raise ValueError("may have day and month swapped, as other dates in its column are only text")
        value = _parse_datetime(_rewrite_numeric_date(text, date_orders))
        if value.tzinfo is None:
            value = value.replace(tzinfo=context.time_zone)
        # An early plain date is a placeholder. With a time, it is the export of a phone's wrong clock.
        if value.year < (MIN_TIMESTAMP_YEAR if has_time_of_day(value) else MIN_YEAR):
            raise ValueError(f"is before {MIN_YEAR}")
        if value > now:
            raise ValueError("is in the future")
        return value

    return parse_past_datetime


def _parse_datetime(text: str) -> datetime:
    if _EPOCH_MILLISECONDS.fullmatch(text):
        return datetime.fromtimestamp(int(text) / 1000, UTC)
    with suppress(ValueError):
        return datetime.fromisoformat(_CLOCK_TIME.sub(_convert_to_24_hours, text))
    if _COMPACT_DATE.match(text):
        raise ValueError("is a number, not a date: format the column as dates, such as 2024-03-31")
    try:
        values: list[datetime] = [
            dateutil_parser.parse(
                _OFFSET_PREFIX.sub("", " ".join(text.split())), default=default, tzinfos=_get_utc_offset
            )
            for default in _DEFAULTS
        ]
        is_complete = values[0].isoformat() == values[1].isoformat()
    except LookupError as error:
        raise ValueError(f"has the time zone abbreviation {error}: write an offset, such as +01:00") from None
    except (ValueError, ArithmeticError):
        raise ValueError(_INVALID_DATE) from None
    if not is_complete:
        raise ValueError(_INVALID_DATE)
    return values[0]


def _convert_to_24_hours(match: re.Match[str]) -> str:
    """Give "2:30 PM" its ISO 8601 form, which is parsed far faster than by dateutil."""
    hour = int(match[1]) % 12 + (12 if match[3] == "P" else 0) if match[3] else int(match[1])
    return f" {hour:02}{match[2]}"


def _get_utc_offset(abbreviation: str | None, offset_seconds: int | None) -> int | None:
    if abbreviation and offset_seconds is None:
        raise LookupError(abbreviation)
    return offset_seconds


def _rewrite_numeric_date(text: str, date_orders: set[DateOrder]) -> str:
    """Replace an all-numeric date in `text` with its ISO 8601 form."""
    match = _NUMERIC_DATE.search(text)
    if not match:
        return text
    candidates = _get_candidates(*match.group(1, 3, 4))
    if candidates and len(match[1]) < 4:
        if not date_orders:
            raise ValueError("is in a column that mixes day-first and month-first dates")
        candidates = {order: value for order, value in candidates.items() if order in date_orders}
        if not candidates:
            raise ValueError(f"is not a date in {' or '.join(date_orders)} order")
    values = sorted({value.isoformat() for value in candidates.values()})
    if not values:
        raise ValueError(_INVALID_DATE)
    if len(values) > 1:
        raise ValueError(f"could be {' or '.join(values)}: pass --date-order {' or '.join(candidates)}")
    return text[: match.start()] + values[0] + text[match.end() :]


@cache
def _get_candidates(*numbers: str) -> dict[DateOrder, date]:
    """Return the date under each order in which the three `numbers` are valid."""
    candidates = {}
    for date_order in DateOrder:
        parts = dict(zip(date_order.value, numbers, strict=True))
        if len(parts["y"]) in (2, 4) and len(parts["d"]) <= 2:
            year = dateutil_parser.DEFAULTPARSER.info.convertyear(int(parts["y"]), len(parts["y"]) == 4)
            with suppress(ValueError):
                candidates[date_order] = date(year, int(parts["m"]), int(parts["d"]))
    return candidates


def _infer_date_orders(texts: Iterable[str]) -> set[DateOrder]:
    """Return the orders in which all numeric dates are valid, ignoring those that start with a year."""
    date_orders = set(DateOrder)
    for match in filter(None, map(_NUMERIC_DATE.search, texts)):
        if len(match[1]) < 4 and (candidates := _get_candidates(*match.group(1, 3, 4))):
            date_orders &= candidates.keys()
    return date_orders


def _find_swapped_values(context: ColumnContext) -> set[str]:
    """Return the dates that a spreadsheet in another locale may have misread.

    It converts 01/02/2024 with day and month swapped, and leaves 25/02/2024 as text.
    """
    matches = list(filter(None, map(_NUMERIC_DATE.match, context.typed_values)))
    if (
        not matches
        or any(int(match[4]) > 12 for match in matches)
        or _infer_date_orders(context.texts) == set(DateOrder)
    ):
        return set()
    return {match.string for match in matches if match[3] != match[4]}
