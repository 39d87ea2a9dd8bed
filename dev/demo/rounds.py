"""The nightly inspection rounds of a demo airport's runways."""

import re
from collections import Counter
from collections.abc import Iterator

from flarepath.faults.service import FaultWriter
from flarepath.lights.models import Light
from flarepath.rounds.service import InspectionRoundWriter

from .records import DemoRecord, get_shift_time

START_MINUTE = 35
END_MINUTE = 225
# Indexed by the shift's age in days.
NOTES = (
    "Lamps out are the first job tomorrow. Spare units are in the van.",
    "",
    "Fog closed in before the last three systems. Please drive them first.",
    "Grass is close to hiding the outer approach lights.",
    "",
    "Standing water at the runway edge after the rain.",
)
UNCHECKED_COUNTS_BY_AGE = {2: 3}

_RUNWAY_DESIGNATOR = re.compile(r"\d\d[LR]?(/\d\d[LR]?)?")


def generate_rounds(lights: list[Light], records: list[DemoRecord]) -> Iterator[DemoRecord]:
    """Yield one round a night, with the faults among `records` that were reported on its lights."""
    runway_lights = [
        light for light in lights if _RUNWAY_DESIGNATOR.fullmatch(light.surface_designator or "")
    ]
    light_ids = {light.id for light in runway_lights}
    reports = [item for item in records if item.writer is FaultWriter and item.body["lightId"] in light_ids]
    for age_days, note in enumerate(NOTES):
        body = {
            "airportId": lights[0].airport_id,
            "startedAt": get_shift_time(age_days, START_MINUTE),
            "coverage": _create_coverage(runway_lights, age_days),
            "faultIds": [report.body["id"] for report in reports if report.age_days == age_days],
            "note": note,
        }
        yield DemoRecord(InspectionRoundWriter, age_days, END_MINUTE, body)


def _create_coverage(lights: list[Light], age_days: int) -> list[dict[str, object]]:
    light_counts = Counter((light.surface_designator, light.lighting_system) for light in lights)
    checked_count = len(light_counts) - UNCHECKED_COUNTS_BY_AGE.get(age_days, 0)
    interval_minutes = (END_MINUTE - START_MINUTE) / (checked_count + 1)
    return [
        {
            "surfaceDesignator": designator,
            "lightingSystem": system,
            "lightCount": light_count,
            "checkedAt": get_shift_time(age_days, START_MINUTE + number * interval_minutes)
            if number <= checked_count
            else None,
        }
        for number, ((designator, system), light_count) in enumerate(sorted(light_counts.items()), start=1)
    ]
