"""The findings that both formats present."""

from collections import Counter
from enum import StrEnum
from typing import NamedTuple

from flarepath.actions.models import ActionType
from flarepath.reports.coverage import Evidence, assess_days, assess_lights, list_unchecked
from flarepath.reports.faults import assess_faults
from flarepath.reports.records import PackRecords
from flarepath.reports.torques import find_out_of_range_torques, find_unfinished_work, summarize_wrenches
from flarepath.reports.wording import format_date_range
from flarepath.spreadsheets.sheet import Value


class Section(StrEnum):
    COVERAGE = "Coverage"
    MISSING_TORQUES = "Lights with no complete torque"
    FOLLOW_UP = "Torque follow-up"
    WRENCHES = "Wrenches"
    EXEMPTIONS = "Exemptions"
    FAULTS = "Faults"
    ROUNDS = "Inspection rounds"
    CORRECTIONS = "Corrections"
    METHOD = "How this pack is made"

    @property
    def numbered_title(self) -> str:
        return f"{list(Section).index(self) + 1}. {self}"


class Gap(NamedTuple):
    description: str
    item_count: int
    section: Section


class AuditPack:
    def __init__(self, records: PackRecords) -> None:
        self.records = records
        self.lights = list(assess_lights(records))
        self.torque_counts = Counter(item.torque for item in self.lights)
        self.inspection_counts = Counter(item.inspection for item in self.lights)
        self.out_of_range_torques = find_out_of_range_torques(records)
        due_ids = {item.light.id for item in self.lights if item.torque is not Evidence.EXEMPT}
        self.unfinished_work = [issue for issue in find_unfinished_work(records) if issue.light.id in due_ids]
        self.wrenches = summarize_wrenches(records)
        self.faults = list(assess_faults(records))
        self.has_round_by_day = assess_days(records)
        # Voids made in the period, and later ones that withdraw a record of the period.
        self.voids = [
            void
            for record_id, void in records.voids.items()
            if void.occurred_at in records.period
            or records.voided_records[record_id].occurred_at in records.period
        ]

    def list_facts(self) -> dict[str, Value]:
        records, request = self.records, self.records.request
        scope = {"Runway or taxiway": request.surface_designator, "Circuit": request.circuit_id}
        return {
            "Organisation": records.organization_name,
            "Airport": f"{records.airport.name} ({records.airport.icao})",
            "Period": format_date_range(records.period.first_day, records.period.last_day),
            "Scope": ", ".join(f"{name} {value}" for name, value in scope.items() if value)
            or "Whole airport",
            "Lights in service": len(self.lights),
            "Time zone": records.airport.time_zone,
            "Generated": records.generated_at,
            "Requested by": request.requested_by or "Server administrator",
        }

    def count_records(self) -> dict[str, int]:
        """Return the number of records of each kind in the period, voided ones included."""
        records = self.records
        action_counts = Counter(action.type for action in records.actions)
        events = records.select_in_period(records.fault_events)
        report_count = len(records.select_in_period(records.faults))
        return {
            "Torques": action_counts[ActionType.TORQUE] + action_counts[ActionType.RETORQUE],
            "Repairs": action_counts[ActionType.REPAIR],
            "Replacements": action_counts[ActionType.REPLACE],
            "Inspections": len(records.inspections),
            "Inspection rounds": len(records.rounds),
            "Fault reports": report_count,
            "Fault updates": len(events) - report_count,
            "Photometric readings": len(records.readings),
            "Exemption changes": len(records.select_in_period(records.exemptions)),
            "Voids": len(records.select_in_period(self.voids)),
        }

    def list_gaps(self) -> list[Gap]:
        records = self.records
        counts_by_section = {
            Section.COVERAGE: {
                "Lights with no inspection": self.inspection_counts[Evidence.MISSING],
                "Lights inspected only according to the register": self.inspection_counts[
                    Evidence.REGISTER_ONLY
                ],
            },
            Section.MISSING_TORQUES: {
                "Lights with no complete torque": self.torque_counts[Evidence.MISSING],
                "Lights torqued only according to the register": self.torque_counts[Evidence.REGISTER_ONLY],
            },
            Section.FOLLOW_UP: {
                "Out-of-range torques not followed up in the period": sum(
                    issue.is_outstanding for issue in self.out_of_range_torques
                ),
                "New units not torqued, and torques that left out bolts": len(self.unfinished_work),
            },
            Section.WRENCHES: {
                "Torques made after the wrench's calibration was due": sum(
                    use.overdue_count for use in self.wrenches
                ),
                "Torques with no calibration date recorded": sum(
                    len(use.torques) for use in self.wrenches if use.calibration_due_date is None
                ),
            },
            Section.EXEMPTIONS: {
                "Exempt lights with no author or reason": sum(
                    item.torque is Evidence.EXEMPT and item.exemption is None for item in self.lights
                ),
            },
            Section.FAULTS: {
                "Faults unresolved at the end of the period": sum(
                    item.resolution is None for item in self.faults
                ),
                "Faults resolved by an action that is now void": sum(
                    item.is_resolution_voided for item in self.faults
                ),
            },
            Section.ROUNDS: {
                "Days with no inspection round": list(self.has_round_by_day.values()).count(False),
                "Rounds that left systems unchecked": sum(
                    bool(list_unchecked(item)) for item in records.rounds
                ),
            },
        }
        if records.request.is_scoped:
            description = "Lights left out for lack of a runway, taxiway or circuit"
            counts_by_section[Section.COVERAGE][description] = records.unassigned_light_count
        return [
            Gap(*item, section) for section, counts in counts_by_section.items() for item in counts.items()
        ]
