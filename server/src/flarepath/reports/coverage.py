"""Which lights were torqued and inspected, and which days had a round."""

from collections.abc import Iterator
from datetime import date, datetime
from enum import StrEnum
from typing import Any, NamedTuple

from flarepath.reports.records import PackRecords, Row
from flarepath.reports.torques import list_valid_torques


class Evidence(StrEnum):
    RECORDED = "Recorded"
    # The imported register gives a date in the period, but there is no record and no author.
    REGISTER_ONLY = "Register only"
    MISSING = "Missing"
    EXEMPT = "Exempt"


class LightCoverage(NamedTuple):
    """The state of a light at the end of the period. `exemption` is its latest record, if it has one."""

    light: Row
    torque: Evidence
    last_torque_at: datetime | None
    inspection: Evidence
    exemption: Row | None


def assess_lights(records: PackRecords) -> Iterator[LightCoverage]:
    """Yield the lights that were in service at the end of the period."""
    period = records.period
    torque_times = {light_id: torque.occurred_at for light_id, torque in records.earlier_torques.items()}
    torque_times |= {item.light_id: item.occurred_at for item in list_valid_torques(records) if item.complete}
    inspection_times = {
        item.light_id: item.occurred_at for item in records.exclude_voided(records.inspections)
    }
    exemptions = {exemption.light_id: exemption for exemption in records.exemptions}

    def get_evidence(recorded_at: datetime | None, register_time: datetime | None) -> Evidence:
        if recorded_at in period:
            return Evidence.RECORDED
        return Evidence.REGISTER_ONLY if register_time in period else Evidence.MISSING

    for light in records.lights.values():
        if light.decommissioned_at and light.decommissioned_at < period.end:
            continue
        exemption = exemptions.get(light.id)
        is_exempt = exemption.torque_never if exemption else light.register_torque_never
        times = torque_times.get(light.id), light.register_last_torque_at
        yield LightCoverage(
            light=light,
            torque=Evidence.EXEMPT if is_exempt else get_evidence(*times),
            last_torque_at=max((time for time in times if time and time < period.end), default=None),
            inspection=get_evidence(inspection_times.get(light.id), light.register_last_inspected_at),
            exemption=exemption,
        )


def list_unchecked(inspection_round: Row) -> list[dict[str, Any]]:
    return [check for check in inspection_round.coverage if not check["checkedAt"]]


def assess_days(records: PackRecords) -> dict[date, bool]:
    """Return whether a round with at least one check ended on each day of the period, up to today."""
    period = records.period
    rounds = (item for item in records.rounds if len(list_unchecked(item)) < len(item.coverage))
    round_days = {period.get_local_date(item.occurred_at) for item in rounds}
    last_day = min(period.last_day, period.get_local_date(records.generated_at))
    days = map(date.fromordinal, range(period.first_day.toordinal(), last_day.toordinal() + 1))
    return {day: day in round_days for day in days}
