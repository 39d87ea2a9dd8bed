"""Selects the lights of a demo airport that have faults, torques, inspections and exemptions."""

from collections import Counter
from collections.abc import Iterator
from random import Random
from uuid import uuid4

from flarepath.actions.service import ActionWriter
from flarepath.exemptions.service import TorqueExemptionWriter
from flarepath.inspections.service import InspectionWriter
from flarepath.lights.models import Light
from flarepath.voids.service import RecordVoidWriter

from .fault_records import FAULT_TEMPLATES, PASSED_ITEMS, WRENCH_FIELDS, generate_fault_records
from .records import DemoRecord

# State and category by code. The first two are neighbours.
FIXED_FAULTS = {
    "RCL-09L-071": ("open", "lamp_out"),
    "RCL-09L-072": ("open", "lamp_out"),
    "RCL-09L-074": ("in_progress", "dim"),
    "REL-09L-027": ("open", "damaged"),
    "TCL-A-112": ("resolved", "water_ingress"),
}
RANDOM_FAULT_COUNTS = {
    "EGXX": Counter(open=19, reopened=1, in_progress=8, resolved=13, closed=212),
    "EGXY": Counter(open=2, resolved=1, closed=6),
}
# In the order of FAULT_TEMPLATES.
CATEGORY_WEIGHTS = (6, 3, 4, 3, 2, 1)
# Resolving a fault includes a torque, and the centre line of 09L is to stay due for one.
FAULT_FREE_PREFIXES = ("RCL-09L", "TDZ-09L", "PAPI")

TORQUE_AGE_DAYS = {"TDZ-09L-0": 3, "THR-09L": 1, "TDZ-09L-1": 0, "THR-09-": 2}
INSPECTION_AGE_DAYS = {"TDZ-09L-0": 4, "PAPI": 2, "STB-A1": 0}
TORQUE_DEVIATIONS: dict[str, dict[str, object]] = {
    "TDZ-09L-047": {"torqueNm": 31, "note": "Thread slips before the wrench clicks."},
    "TDZ-09L-096": {"torqueNm": 50},
    "TDZ-09L-133": {"torqueNm": 34},
    "TDZ-09L-179": {"torqueNm": 50},
    "THR-09L-005": {"boltsChecked": 5, "note": "One bolt head is rounded off."},
    "THR-09L-018": {"boltsChecked": 4},
}
VOID_REASONS = {"REL-09L-002": "Recorded against the wrong light."}
EXEMPTION_NOTES = {"STD-101-001": "Bonded into the slab during the apron repair."}


def generate_activity(icao: str, lights: list[Light]) -> Iterator[DemoRecord]:
    """Yield the records of an airport. `lights` is sorted by code."""
    yield from _generate_faults(lights, RANDOM_FAULT_COUNTS[icao])
    for light, age_days, minute in _schedule_visits(lights, TORQUE_AGE_DAYS):
        torque = {"type": "torque", "torqueNm": Random(light.code).choice((40, 40, 41)), "boltsChecked": 6}
        body = {"lightId": light.id, **torque, **WRENCH_FIELDS, **TORQUE_DEVIATIONS.get(light.code, {})}
        yield DemoRecord(ActionWriter, age_days, minute, body)
    for light, age_days, minute in _schedule_visits(lights, INSPECTION_AGE_DAYS):
        body = {"lightId": light.id, "items": PASSED_ITEMS}
        yield DemoRecord(InspectionWriter, age_days, minute - 2, body, is_by_supervisor=True)
    for light in lights:
        if note := EXEMPTION_NOTES.get(light.code):
            body = {"lightId": light.id, "torqueNever": True, "note": note}
            yield DemoRecord(TorqueExemptionWriter, age_days=2, minute=30, body=body, is_by_supervisor=True)
        if reason := VOID_REASONS.get(light.code):
            yield from _generate_voided_torque(light, reason)


def _generate_voided_torque(light: Light, reason: str) -> Iterator[DemoRecord]:
    torque = {"id": uuid4(), "lightId": light.id, "type": "torque", "torqueNm": 40, "boltsChecked": 6}
    yield DemoRecord(ActionWriter, age_days=3, minute=60, body={**torque, **WRENCH_FIELDS})
    void = {"recordKind": "action", "recordId": torque["id"], "reason": reason}
    yield DemoRecord(RecordVoidWriter, age_days=2, minute=20, body=void, is_by_supervisor=True)


def _generate_faults(lights: list[Light], state_counts: Counter[str]) -> Iterator[DemoRecord]:
    random = Random("faults")
    codes = [
        light.code for light in lights if not light.code.startswith((*FAULT_FREE_PREFIXES, *FIXED_FAULTS))
    ]
    faults = FIXED_FAULTS | {
        code: (state, random.choices(list(FAULT_TEMPLATES), CATEGORY_WEIGHTS)[0])
        for code, state in zip(
            random.sample(codes, state_counts.total()), state_counts.elements(), strict=True
        )
    }
    for light in lights:
        if light.code in faults:
            state, category = faults[light.code]
            yield from generate_fault_records(light, state=state, category=category)


def _schedule_visits(
    lights: list[Light], ages_by_prefix: dict[str, int]
) -> Iterator[tuple[Light, int, float]]:
    """Yield each light that has one of the code prefixes, with the shift's age in days and the minute."""
    for prefix, age_days in ages_by_prefix.items():
        group = [light for light in lights if light.code.startswith(prefix)]
        for index, light in enumerate(reversed(group)):
            yield light, age_days, 215 - 1.5 * index
