"""How the pack names and formats values."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from functools import cache
from itertools import groupby
from typing import Any

_LABELS = {
    "approach_inner": "Inner approach",
    "approach_outer": "Outer approach",
    "runway_centerline": "Runway centre line",
    "taxiway_centerline": "Taxiway centre line",
    "papi": "PAPI",
    "na": "Not applicable",
}


@cache
def get_label(key: str) -> str:
    """Return "Lamp out" for "lamp_out" or "lampOut"."""
    return _LABELS.get(key) or re.sub(r"_|(?<=[a-z])(?=[A-Z])", " ", key).capitalize()


def get_system_label(system: str | None) -> str:
    return get_label(system) if system else "No system given"


def get_inspection_result(items: dict[str, str]) -> str:
    return get_label(next((result for result in ("fail", "pass") if result in items.values()), "na"))


def describe_check(check: dict[str, Any]) -> str:
    return f"{check['surfaceDesignator'] or ''} {get_system_label(check['lightingSystem'])}".strip()


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_date_range(first_day: date, last_day: date) -> str:
    return " to ".join(dict.fromkeys(map(format_date, (first_day, last_day))))


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    days, hours = divmod(hours, 24)
    if days:
        return f"{days} d {hours} h"
    return f"{hours} h {minutes} min" if hours else f"{minutes} min"


def format_percentage(count: int, total: int) -> str:
    """Round down, so that only a complete result reads as 100 %."""
    return f"{1000 * count // total / 10:g} %" if total else "–"


def get_natural_key(text: str) -> list[str | int]:
    return [
        int(part) if index % 2 else part for index, part in enumerate(re.split(r"(\d+)", text.casefold()))
    ]


def group_consecutive(numbers: Iterable[int]) -> list[list[int]]:
    runs = groupby(enumerate(numbers), key=lambda item: item[1] - item[0])
    return [[number for _, number in run] for _, run in runs]


def compress_codes(codes: Iterable[str]) -> list[str]:
    """Write three or more consecutive codes as "A-001 to A-003". `codes` is in natural order."""
    runs: list[list[str]] = []
    for code in codes:
        if runs and code == _increment_code(runs[-1][-1]):
            runs[-1].append(code)
        else:
            runs.append([code])
    return [f"{run[0]} to {run[-1]}" if len(run) > 2 else ", ".join(run) for run in runs]


def _increment_code(code: str) -> str:
    return re.sub(r"\d+$", lambda match: str(int(match[0]) + 1).zfill(len(match[0])), code)
