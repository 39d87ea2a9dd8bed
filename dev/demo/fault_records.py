"""The records that take a demo fault from its report to a given status."""

from collections.abc import Iterator
from random import Random
from typing import NamedTuple
from uuid import uuid4

from flarepath.actions.service import ActionWriter
from flarepath.faults.service import FaultTransitionWriter, FaultWriter
from flarepath.inspections.service import InspectionWriter
from flarepath.lights.models import Light

from .photos import draw_photos
from .records import DemoRecord, get_shift_time

WORK_MINUTES = (40, 218)
WRENCH_FIELDS = {
    "wrenchId": "TW-07",
    "wrenchCalibrationDueDate": str(get_shift_time(age_days=-140, minute=0).date()),
}
PASSED_ITEMS = {"lensClean": "pass", "noDamage": "pass", "lampLit": "pass", "fixingSecure": "pass"}


class FaultTemplate(NamedTuple):
    """`repair_note` is None for a fault that is resolved by replacing the unit."""

    severity: str
    failed_item: str
    description: str
    repair_note: str | None = None


FAULT_TEMPLATES = {
    "lamp_out": FaultTemplate("high", "lampLit", "No output at any brightness step."),
    "damaged": FaultTemplate("medium", "noDamage", "Prism cracked, probably by the sweeper."),
    "dim": FaultTemplate("low", "lensClean", "Dimmer than its neighbours.", "Rubber cleaned off the prism."),
    "water_ingress": FaultTemplate("medium", "noDamage", "Water behind the lens. Flickers after rain."),
    "loose": FaultTemplate(
        "high", "fixingSecure", "Two bolts turn by hand.", "New bolts and washers fitted."
    ),
    "other": FaultTemplate("low", "noDamage", "Sealant lifting around the base.", "Joint resealed."),
}

# The age in days of each step, by the state that the fault ends in. One timeline is chosen for each fault.
TIMELINES: dict[str, list[dict[str, int]]] = {
    "open": [{"report": age_days} for age_days in (0, 0, 1, 2, 4)],
    "reopened": [{"report": 5, "resolve": 4, "reopen": 1}],
    "in_progress": [{"report": 2, "progress": 0}, {"report": 5, "progress": 3}],
    "resolved": [{"report": 3, "progress": 2, "resolve": 0}, {"report": 2, "resolve": 1}],
    "closed": [
        {"report": 3, "resolve": 2, "close": 0},
        {"report": 14, "resolve": 13, "close": 12},
        {"report": 29, "progress": 28, "resolve": 25, "close": 24},
        {"report": 47, "resolve": 46, "close": 44},
        {"report": 76, "resolve": 74, "close": 73},
    ],
}


def generate_fault_records(light: Light, *, state: str, category: str) -> Iterator[DemoRecord]:
    """Yield the records of one fault. `state` is a key of TIMELINES."""
    random = Random(f"fault {light.code}")
    ages = random.choice(TIMELINES[state])
    minute = random.uniform(*WORK_MINUTES)
    fault_id = uuid4()
    template = FAULT_TEMPLATES[category]

    photos = (
        {} if state == "closed" else {uuid4(): data for data in draw_photos(category)[: random.randint(1, 2)]}
    )
    report = {"category": category, "severity": template.severity, "description": template.description}
    body = {"id": fault_id, "lightId": light.id, "photoKeys": list(photos), **report}
    yield DemoRecord(FaultWriter, ages["report"], minute, body, photos=photos)
    if state != "closed":
        items = PASSED_ITEMS | {template.failed_item: "fail"}
        yield DemoRecord(InspectionWriter, ages["report"], minute - 1, {"lightId": light.id, "items": items})

    link: dict[str, object] = {"lightId": light.id, "faultId": fault_id}
    if "progress" in ages:
        repair = {"type": "repair", "note": "Checked and made safe. Parts ordered."}
        yield DemoRecord(ActionWriter, ages["progress"], random.uniform(*WORK_MINUTES), link | repair)
    if "resolve" in ages:
        yield from _generate_resolution(light, link, template, ages["resolve"], random)
    if "reopen" in ages:
        body = {"faultId": fault_id, "type": "reopened", "note": "The same fault is back."}
        yield DemoRecord(FaultTransitionWriter, ages["reopen"], random.uniform(*WORK_MINUTES), body)
    if "close" in ages:
        body = {"faultId": fault_id, "type": "closed"}
        yield DemoRecord(
            FaultTransitionWriter, ages["close"], random.uniform(*WORK_MINUTES), body, is_by_supervisor=True
        )


def _generate_resolution(
    light: Light, link: dict[str, object], template: FaultTemplate, age_days: int, random: Random
) -> Iterator[DemoRecord]:
    minute = random.uniform(*WORK_MINUTES)
    if template.repair_note:
        action = {"type": "repair", "note": template.repair_note}
    else:
        action = {"type": "replace", "newSerial": f"LF26-{random.randint(60_000, 99_999)}"}
    yield DemoRecord(ActionWriter, age_days, minute, {**link, **action, "resolvesFault": True})
    if light.required_torque_nm:
        torque = {"type": "retorque", "torqueNm": light.required_torque_nm, "boltsChecked": light.bolt_count}
        yield DemoRecord(ActionWriter, age_days, minute + 3, {"lightId": light.id, **torque, **WRENCH_FIELDS})
