"""Quarterly photometric readings of a demo runway, which decline to the register's value."""

from datetime import timedelta

from flarepath.lights.models import Light
from flarepath.photometry.service import Reading

MEASURED_PREFIXES = ("RCL-09L", "TDZ-09L", "REL-09")
INTENSITY_RATIOS_BY_AGE_DAYS = {182: 1.14, 91: 1.06, 0: 1}


def list_readings(lights: list[Light]) -> list[Reading]:
    return [
        Reading(
            light.id, light.photometric_date - timedelta(age_days), round(light.last_intensity_cd * ratio)
        )
        for light in lights
        if light.code.startswith(MEASURED_PREFIXES) and light.photometric_date and light.last_intensity_cd
        for age_days, ratio in INTENSITY_RATIOS_BY_AGE_DAYS.items()
    ]
