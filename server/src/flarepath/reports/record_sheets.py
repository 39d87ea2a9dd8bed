"""One sheet for each kind of record."""

from collections.abc import Callable, Iterable
from datetime import datetime
from operator import attrgetter
from zoneinfo import ZoneInfo

from flarepath.reports.coverage import list_unchecked
from flarepath.reports.pack import AuditPack
from flarepath.reports.records import PackRecords, Row
from flarepath.reports.torques import is_calibration_overdue
from flarepath.reports.wording import describe_check, get_inspection_result, get_label
from flarepath.spreadsheets.sheet import Sheet, Value

Columns = dict[str, Callable[[Row], Value]]


def create_sheet(title: str, items: Iterable[object], columns: Columns) -> Sheet:
    return Sheet(
        title, list(columns), [[get_value(item) for get_value in columns.values()] for item in items]
    )


def list_record_sheets(pack: AuditPack) -> list[Sheet]:
    records = pack.records

    def create_record_sheet(title: str, rows: list[Row], columns: Columns) -> Sheet:
        light_column: Columns = {"Light": lambda row: records.lights[row.light_id].code}
        return create_sheet(title, rows, _add_provenance(records, light_column | columns))

    exemption_columns: Columns = {
        "Change": lambda row: "Exempted" if row.torque_never else "Lifted",
        "Reason": attrgetter("note"),
    }
    void_columns: Columns = {
        "Kind": lambda row: get_label(row.record_kind),
        "Reason": attrgetter("reason"),
        "Voided record ID": lambda row: str(row.record_id),
    }
    return [
        create_record_sheet("Actions", records.actions, _get_action_columns(records)),
        create_record_sheet("Inspections", records.inspections, _get_inspection_columns(records)),
        create_record_sheet(
            "Fault events", records.select_in_period(records.fault_events), _get_event_columns(records)
        ),
        create_record_sheet("Exemptions", records.select_in_period(records.exemptions), exemption_columns),
        create_sheet("Rounds", records.rounds, _add_provenance(records, _ROUND_COLUMNS)),
        create_sheet("Photometry", records.readings, _get_reading_columns(records)),
        create_record_sheet("Voids", pack.voids, void_columns),
    ]


def _add_provenance(records: PackRecords, columns: Columns) -> Columns:
    return {
        "Performed": attrgetter("occurred_at"),
        "Author": lambda row: records.user_names[row.user_id],
        **columns,
        "Received": attrgetter("received_at"),
        "Phone time, if corrected": lambda row: row.created_at if row.is_future_dated else None,
        "Zone, if ambiguous": lambda row: _get_ambiguous_zone(row.occurred_at, records.period.time_zone),
        "Record ID": lambda row: str(row.id),
    }


def _get_ambiguous_zone(timestamp: datetime, time_zone: ZoneInfo) -> str | None:
    """Return "BST" or "GMT", for example, within the repeated hour of a clock-change night."""
    local_time = timestamp.astimezone(time_zone)
    is_repeated = local_time.fold or local_time.utcoffset() != local_time.replace(fold=1).utcoffset()
    return local_time.tzname() if is_repeated else None


def _get_void_columns(records: PackRecords) -> Columns:
    return {
        "Voided by": lambda row: (void := records.voids.get(row.id)) and records.user_names[void.user_id],
        "Void reason": lambda row: (void := records.voids.get(row.id)) and void.reason,
    }


def _get_action_columns(records: PackRecords) -> Columns:
    return {
        "Type": lambda row: get_label(row.type),
        "Result": lambda row: (
            "Void" if row.id in records.voids else "Complete" if row.complete else "Out of range"
        ),
        "Torque (N·m)": attrgetter("torque_nm"),
        "Bolts checked": attrgetter("bolts_checked"),
        "Wrench": attrgetter("wrench_id"),
        "Calibration due": attrgetter("wrench_calibration_due_date"),
        "Calibration": lambda row: "Overdue" if is_calibration_overdue(records, row) else None,
        "New serial": attrgetter("new_serial"),
        "Previous serial": attrgetter("previous_serial"),
        "Note": attrgetter("note"),
        **_get_void_columns(records),
        "Fault ID": lambda row: row.fault_id and str(row.fault_id),
    }


def _get_inspection_columns(records: PackRecords) -> Columns:
    return {
        "Result": lambda row: "Void" if row.id in records.voids else get_inspection_result(row.items),
        "Checklist": lambda row: "; ".join(
            f"{get_label(key)}: {get_label(result)}" for key, result in row.items.items()
        ),
        "Note": attrgetter("note"),
        "Photos": lambda row: len(row.photo_keys),
        **_get_void_columns(records),
    }


def _get_event_columns(records: PackRecords) -> Columns:
    faults = {fault.id: fault for fault in records.faults}
    return {
        "Event": lambda row: get_label(row.type),
        "Status after": lambda row: get_label(row.status),
        "Category": lambda row: get_label(faults[row.fault_id].category),
        "Note": lambda row: faults[row.fault_id].description if row.id == row.fault_id else row.note,
        "Fault ID": lambda row: str(row.fault_id),
        "Action ID": lambda row: row.action_id and str(row.action_id),
    }


def _get_reading_columns(records: PackRecords) -> Columns:
    return {
        "Measured": attrgetter("measured_on"),
        "Light": lambda row: records.lights[row.light_id].code,
        "Intensity (cd)": attrgetter("intensity_cd"),
        "Minimum (cd)": lambda row: records.lights[row.light_id].photometric_min_cd,
        "Received": attrgetter("received_at"),
        "Record ID": lambda row: str(row.id),
    }


_ROUND_COLUMNS: Columns = {
    "Started": attrgetter("started_at"),
    "Checked": lambda row: ", ".join(describe_check(check) for check in row.coverage if check["checkedAt"]),
    "Not checked": lambda row: ", ".join(map(describe_check, list_unchecked(row))),
    "Fault IDs": lambda row: ", ".join(map(str, row.fault_ids)),
    "Note": attrgetter("note"),
}
