"""The light register of a demo airfield, as a CSV file. Equal arguments give an identical file."""

import csv
from collections import Counter
from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import chain, islice
from pathlib import Path
from random import Random

from . import fixtures
from .airfield import Airfield
from .fixtures import Light
from .runway_lights import generate_runway_lights
from .taxiway_lights import generate_stand_lights, generate_taxiway_lights

Row = dict[str, object]

# The other groups get a pseudorandom age.
TORQUE_AGE_DAYS_BY_GROUP = {"RCL-09L": 131, "TDZ-09L": 93, "THR-09L": 92, "REL-09L": 38, "TCL-A2": 152}
OVERDUE_GROUP_RATIO = 0.2
PHOTOMETRIC_FAILURE_RATIO = 0.002


def write_register(airfield: Airfield, path: Path, *, today: date) -> None:
    rows = list(_generate_rows(airfield, today))
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, fieldnames=list(dict.fromkeys(chain.from_iterable(rows))))
        writer.writeheader()
        writer.writerows(rows)


def _generate_lights(airfield: Airfield) -> Iterator[Light]:
    """Yield exactly `airfield.light_count` lights: the last stands are left unlit."""
    lights = chain(
        *map(generate_runway_lights, airfield.runways),
        generate_taxiway_lights(airfield),
        generate_stand_lights(airfield),
    )
    return islice(lights, airfield.light_count)


def _generate_rows(airfield: Airfield, today: date) -> Iterator[Row]:
    lights = list(_generate_lights(airfield))
    group_sizes: Counter[str] = Counter()
    for index, (light, circuit_fields) in enumerate(zip(lights, _assign_circuits(lights), strict=True)):
        group_sizes[light.group_code] += 1
        number = group_sizes[light.group_code]
        code = f"{light.group_code}-{number:03}"
        lon, lat = airfield.convert_to_lon_lat(*light.position)
        random = Random(code)
        yield {
            "code": code,
            "lat": lat,
            "lon": lon,
            **_get_asset_fields(light, index),
            **circuit_fields,
            **_get_layout_fields(light),
            **_get_torque_fields(light, number, today, random),
            **_get_photometric_fields(light, today, random),
            "lastInspectedAt": _get_last_inspection_time(light, today),
        }


def _assign_circuits(lights: list[Light]) -> Iterator[Row]:
    """Yield each light's circuit fields. Consecutive lights of a row alternate between two circuits."""
    areas_by_prefix: dict[str, list[str]] = {}
    circuit_sizes: Counter[str] = Counter()
    for light in lights:
        areas = areas_by_prefix.setdefault(light.fixture.code_prefix, [])
        area = _get_circuit_area(light)
        if area not in areas:
            areas.append(area)
        _, index = light.row or light.barrette or ("", 1)
        loop_index = (index - 1) % 2
        circuit_id = f"{light.fixture.code_prefix}-{2 * areas.index(area) + loop_index + 1}"
        circuit_sizes[circuit_id] += 1
        yield {
            "circuitId": circuit_id,
            "ccr": f"CCR-{list(circuit_sizes).index(circuit_id) + 1:02}",
            "loop": "AB"[loop_index],
            "seriesPos": circuit_sizes[circuit_id],
        }


def _get_circuit_area(light: Light) -> str:
    """Return the key shared by the lights of one fixture prefix that are on one pair of circuits."""
    if light.fixture in (fixtures.TAXIWAY_CENTER_LINE, fixtures.STOP_BAR):
        return light.surface_designator[0]
    if light.fixture in (fixtures.TAXIWAY_EDGE, fixtures.RUNWAY_GUARD, fixtures.STAND_LEAD_IN):
        return "north" if light.position[1] > 0 else "south"
    return light.surface_designator


def _get_asset_fields(light: Light, index: int) -> Row:
    install_date = date(2018, 4, 1) + timedelta(days=Random(light.group_code).randrange(2000))
    return {
        "type": light.fixture.type,
        "manufacturer": fixtures.MANUFACTURER,
        "model": light.fixture.model,
        "serial": f"LF{install_date:%y}-{40_001 + index}",
        "installDate": install_date,
    }


def _get_layout_fields(light: Light) -> Row:
    fields: Row = {
        "lightingSystem": light.fixture.lighting_system,
        "surfaceDesignator": light.surface_designator,
    }
    if light.row:
        fields |= {"lightRowId": f"{light.group_code}-{light.row[0]}", "lightRowIndex": light.row[1]}
    if light.barrette:
        name, index = light.barrette
        fields |= {"barretteId": f"{light.group_code}-{name}", "barretteIndex": index}
    return fields


def _get_torque_fields(light: Light, number: int, today: date, random: Random) -> Row:
    """Return torque fields as if each group had been torqued in code order during one night."""
    required_torque_nm = light.fixture.required_torque_nm
    if required_torque_nm is None:
        return {"torqueNever": "true"}
    shift_start = datetime.combine(today - timedelta(days=_get_torque_age_days(light)), time(0, 30), UTC)
    return {
        "torqueNever": "false",
        "requiredTorqueNm": required_torque_nm,
        "boltCount": light.fixture.bolt_count,
        "lastTorqueAt": (shift_start + timedelta(seconds=50 * number)).isoformat(),
        "lastTorqueNm": required_torque_nm + random.choice((-1, -0.5, 0, 0, 0.5, 1, 1.5)),
    }


def _get_torque_age_days(light: Light) -> int:
    random = Random(f"torque {light.group_code}")
    age_days = random.randint(95, 200) if random.random() < OVERDUE_GROUP_RATIO else random.randint(2, 80)
    return TORQUE_AGE_DAYS_BY_GROUP.get(light.group_code, age_days)


def _get_last_inspection_time(light: Light, today: date) -> datetime:
    age_days = round(Random(f"inspection {light.group_code}").triangular(5, 42, 8))
    return datetime.combine(today - timedelta(days=age_days), time(2), UTC)


def _get_photometric_fields(light: Light, today: date, random: Random) -> Row:
    minimum_cd = light.fixture.photometric_min_cd
    if light.fixture.lighting_system in ("taxiway_edge", "other"):
        return {"photometricMinCd": minimum_cd}
    is_failed = light.fixture != fixtures.RUNWAY_CENTER_LINE and random.random() < PHOTOMETRIC_FAILURE_RATIO
    intensity_ratio = random.uniform(0.7, 0.95) if is_failed else random.uniform(1.4, 2.2)
    age_days = Random(f"photometry {light.surface_designator}").randint(5, 60)
    return {
        "photometricMinCd": minimum_cd,
        "lastIntensityCd": round(minimum_cd * intensity_ratio),
        "photometricDate": today - timedelta(days=age_days),
    }
