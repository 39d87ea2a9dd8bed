from datetime import timedelta
from operator import attrgetter

from flarepath.reports.gaps import list_gaps
from flarepath.reports.pack import AuditPack
from flarepath.reports.record_sheets import Columns, create_sheet, list_record_sheets
from flarepath.reports.records import PackRecords
from flarepath.reports.wording import get_label, get_system_label
from flarepath.spreadsheets.sheet import Sheet
from flarepath.spreadsheets.xlsx_writer import render_xlsx


def render_workbook(pack: AuditPack) -> bytes:
    records = pack.records
    sheets = [
        _create_summary_sheet(pack),
        create_sheet("Lights", pack.lights, _get_light_columns(records)),
        create_sheet("Out of range", pack.out_of_range_torques, _get_issue_columns(records)),
        create_sheet("Unfinished work", pack.unfinished_work, _get_issue_columns(records)),
        create_sheet("Faults", pack.faults, _get_fault_columns(records)),
        *list_record_sheets(pack),
    ]
    return render_xlsx(sheets, time_zone=records.period.time_zone)


def _create_summary_sheet(pack: AuditPack) -> Sheet:
    rows = [
        *(("Audit pack", name, value) for name, value in pack.list_facts().items()),
        *(("Gaps", gap.description, gap.item_count) for gap in list_gaps(pack)),
        *(("Records", name, count) for name, count in pack.count_records().items()),
    ]
    return Sheet("Summary", ["Part", "Item", "Value"], rows)


def _get_light_columns(records: PackRecords) -> Columns:
    return {
        "Light": attrgetter("light.code"),
        "Runway or taxiway": attrgetter("light.surface_designator"),
        "System": lambda item: get_system_label(item.light.lighting_system),
        "Circuit": attrgetter("light.circuit_id"),
        "Required (N·m)": attrgetter("light.required_torque_nm"),
        "Torque": attrgetter("torque"),
        "Last complete torque": attrgetter("last_torque_at"),
        "Inspection": attrgetter("inspection"),
        "Exemption changed by": lambda item: item.exemption and records.user_names[item.exemption.user_id],
        "Reason": lambda item: item.exemption and item.exemption.note,
    }


def _get_issue_columns(records: PackRecords) -> Columns:
    return {
        "Performed": attrgetter("action.occurred_at"),
        "Light": attrgetter("light.code"),
        "Author": lambda item: records.user_names[item.action.user_id],
        "Type": lambda item: get_label(item.action.type),
        "Torque (N·m)": attrgetter("action.torque_nm"),
        "Required (N·m)": attrgetter("light.required_torque_nm"),
        "Bolts checked": attrgetter("action.bolts_checked"),
        "Bolts": attrgetter("light.bolt_count"),
        "At period end": lambda item: "Outstanding" if item.is_outstanding else "Followed up",
        "Follow-up": lambda item: item.follow_up.occurred_at if item.follow_up else "None",
        "Follow-up (N·m)": lambda item: item.follow_up and item.follow_up.torque_nm,
        "Follow-up by": lambda item: item.follow_up and records.user_names[item.follow_up.user_id],
    }


def _get_fault_columns(records: PackRecords) -> Columns:
    return {
        "Reported": attrgetter("fault.occurred_at"),
        "Light": lambda item: records.lights[item.fault.light_id].code,
        "Category": lambda item: get_label(item.fault.category),
        "Severity": lambda item: get_label(item.fault.severity),
        "Description": attrgetter("fault.description"),
        "Photos": lambda item: len(item.fault.photo_keys),
        "Status at period end": lambda item: get_label(item.status),
        "Resolved": lambda item: item.resolution and item.resolution.occurred_at,
        "Hours to repair": lambda item: (
            None if item.repair_time is None else round(item.repair_time / timedelta(hours=1), 2)
        ),
        "Times reopened": attrgetter("reopen_count"),
        "Resolving action": lambda item: "Void" if item.is_resolution_voided else None,
        "Fault ID": lambda item: str(item.fault.id),
    }
