"""The findings that both formats present."""

from collections import Counter

from flarepath.actions.models import ActionType
from flarepath.reports.coverage import Evidence, assess_days, assess_lights
from flarepath.reports.faults import assess_faults
from flarepath.reports.records import PackRecords
from flarepath.reports.torques import find_out_of_range_torques, find_unfinished_work, summarize_wrenches
from flarepath.reports.wording import format_date_range
from flarepath.spreadsheets.sheet import Value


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
