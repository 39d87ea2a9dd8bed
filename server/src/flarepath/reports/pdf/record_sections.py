"""The sections about torque follow-up, wrenches, rounds and corrections."""

from collections.abc import Iterator
from datetime import date
from uuid import UUID

from reportlab.platypus import Flowable

from flarepath.actions.models import ActionType
from flarepath.pdf import create_paragraph
from flarepath.reports.coverage import list_unchecked
from flarepath.reports.pack import AuditPack
from flarepath.reports.pdf.layout import (
    BODY_STYLE,
    Column,
    Flagged,
    create_subheading,
    create_table,
    format_value,
)
from flarepath.reports.records import PackRecords, Row
from flarepath.reports.torques import TorqueIssue
from flarepath.reports.wording import (
    describe_check,
    format_date_range,
    get_inspection_result,
    get_label,
    group_consecutive,
)
from flarepath.voids.models import VoidableKind

_ISSUE_COLUMNS = [Column("Performed", 4), Column("Light", 3), Column("Author", 3.2)]


def create_follow_up(pack: AuditPack) -> Iterator[Flowable]:
    records, time_zone = pack.records, pack.records.period.time_zone
    yield create_paragraph(
        "A follow-up is the light's next complete torque of all bolts. One after the period leaves a gap.",
        BODY_STYLE,
    )
    yield from create_subheading("Out-of-range torques, gaps first")
    rows = [
        (
            *_identify_issue(records, issue),
            issue.action.torque_nm,
            issue.light.required_torque_nm,
            _describe_follow_up(records, issue),
            issue.action.note,
        )
        for issue in sorted(pack.out_of_range_torques, key=lambda issue: not issue.is_outstanding)
    ]
    torque_columns = [
        Column("Torque\n(N·m)", 1.6, is_numeric=True),
        Column("Required\n(N·m)", 2, is_numeric=True),
    ]
    yield from create_table(
        [*_ISSUE_COLUMNS, *torque_columns, Column("Follow-up", 4.3), Column("Note", 3.5)], rows, time_zone
    )
    yield from create_subheading("New units not torqued, and torques that left out bolts")
    rows = [
        (
            *_identify_issue(records, issue),
            _describe_unfinished_work(issue),
            _describe_follow_up(records, issue),
            issue.action.note,
        )
        for issue in pack.unfinished_work
    ]
    yield from create_table(
        [*_ISSUE_COLUMNS, Column("Finding", 4.4), Column("Follow-up", 4.3), Column("Note", 3.5)],
        rows,
        time_zone,
    )


def create_wrenches(pack: AuditPack) -> Iterator[Flowable]:
    yield create_paragraph("Wrench IDs and calibration dates are as the engineers entered them.", BODY_STYLE)
    rows = [
        (
            use.wrench_id or "Not recorded",
            use.calibration_due_date or Flagged("Not recorded"),
            use.torques[0].occurred_at,
            use.torques[-1].occurred_at,
            len(use.torques),
            Flagged(use.overdue_count),
        )
        for use in pack.wrenches
    ]
    columns = [
        *(Column(header, 4) for header in ("Wrench", "Calibration due", "First used", "Last used")),
        Column("Torques", 2, is_numeric=True),
        Column("After due date", 3, is_numeric=True),
    ]
    yield from create_table(columns, rows, pack.records.period.time_zone)


def create_rounds(pack: AuditPack) -> Iterator[Flowable]:
    records = pack.records
    yield create_paragraph(
        "A round is a drive past whole lighting systems. It is not a close inspection of each light.",
        BODY_STYLE,
    )
    missed_days = group_consecutive(
        day.toordinal() for day, has_round in pack.has_round_by_day.items() if not has_round
    )
    ranges = [format_date_range(date.fromordinal(run[0]), date.fromordinal(run[-1])) for run in missed_days]
    yield from create_subheading("Days with no round")
    yield create_paragraph(f"{'; '.join(ranges) or 'None'}.", BODY_STYLE)
    yield from create_subheading("Rounds, those with unchecked systems first")
    fault_ids = {fault.id for fault in records.faults}
    rounds = sorted(records.rounds, key=lambda item: not list_unchecked(item))
    columns = [
        Column("Finished", 3.7),
        Column("Author", 3.2),
        Column("Checked", 2.1, is_numeric=True),
        Column("Faults", 1.4, is_numeric=True),
        Column("Not checked", 4.2),
        Column("Note", 5.9),
    ]
    yield from create_table(
        columns, [_describe_round(records, item, fault_ids) for item in rounds], records.period.time_zone
    )


def create_corrections(pack: AuditPack) -> Iterator[Flowable]:
    records = pack.records
    yield create_paragraph(
        "A supervisor voided these records. They are kept, but are no evidence of work.", BODY_STYLE
    )
    rows = [
        (
            void.occurred_at,
            records.lights[void.light_id].code,
            records.user_names[void.user_id],
            _describe_voided_record(records, void),
            void.reason,
        )
        for void in pack.voids
    ]
    columns = [
        Column("Voided", 3.7),
        Column("Light", 3),
        Column("Voided by", 3.2),
        Column("Record", 5),
        Column("Reason", 5.4),
    ]
    yield from create_table(columns, rows, records.period.time_zone)


def _identify_issue(records: PackRecords, issue: TorqueIssue) -> tuple[object, ...]:
    return issue.action.occurred_at, issue.light.code, records.user_names[issue.action.user_id]


def _describe_origin(records: PackRecords, record: Row) -> str:
    return (
        f"{format_value(record.occurred_at, records.period.time_zone)}\n{records.user_names[record.user_id]}"
    )


def _describe_follow_up(records: PackRecords, issue: TorqueIssue) -> object:
    torque = issue.follow_up
    if torque is None:
        return Flagged("None")
    text = f"{torque.torque_nm:g} N·m\n{_describe_origin(records, torque)}"
    return Flagged(f"Late: {text}") if issue.is_outstanding else text


def _describe_unfinished_work(issue: TorqueIssue) -> Flagged:
    is_replacement = issue.action.type == ActionType.REPLACE
    return Flagged("New unit not torqued" if is_replacement else _describe_bolts(issue.action, issue.light))


def _describe_bolts(torque: Row, light: Row) -> str:
    return f"{torque.bolts_checked} of {light.bolt_count} bolts"


def _describe_round(records: PackRecords, item: Row, pack_fault_ids: set[UUID]) -> tuple[object, ...]:
    unchecked = list_unchecked(item)
    return (
        item.occurred_at,
        records.user_names[item.user_id],
        f"{len(item.coverage) - len(unchecked)} of {len(item.coverage)}",
        len(pack_fault_ids.intersection(item.fault_ids)),
        Flagged("\n".join(map(describe_check, unchecked))),
        item.note,
    )


def _describe_voided_record(records: PackRecords, void: Row) -> str:
    record = records.voided_records[void.record_id]
    if void.record_kind == VoidableKind.INSPECTION:
        summary = f"Inspection: {get_inspection_result(record.items)}"
    else:
        summary = get_label(record.type) + (f" {record.torque_nm:g} N·m" if record.torque_nm else "")
    return f"{summary}\n{_describe_origin(records, record)}"
