from collections import Counter
from collections.abc import Callable, Iterable, Iterator
from datetime import date, timedelta

from reportlab.platypus import Flowable, KeepTogether

from flarepath.faults.models import FaultSeverity
from flarepath.pdf import create_paragraph
from flarepath.reports.faults import FaultOutcome, get_median_repair_time, list_repair_times
from flarepath.reports.pack import AuditPack
from flarepath.reports.pdf.figures import FAULT_SERIES_COLORS, create_fault_chart, create_legend
from flarepath.reports.pdf.layout import (
    BODY_STYLE,
    SUBHEADING_STYLE,
    Column,
    Flagged,
    create_subheading,
    create_table,
)
from flarepath.reports.records import PackRecords, Row
from flarepath.reports.wording import get_label

MAX_REPAIRED_ROW_COUNT = 50
MAX_CHART_BAR_COUNT = 15

_FAULT_COLUMNS = [
    Column("Reported", 3.7),
    Column("Light", 2.9),
    Column("Category", 2.6),
    Column("Severity", 1.8),
]


def create_faults(pack: AuditPack) -> Iterator[Flowable]:
    yield create_paragraph(
        "Faults that were unresolved at any time in the period, or whose repair was voided in it.",
        BODY_STYLE,
    )
    yield from _create_severity_table(pack)
    if pack.faults and pack.has_round_by_day:
        yield from _create_chart(pack)
    yield from create_subheading("Unresolved at the end of the period, oldest first")
    yield from _create_unresolved_table(pack)
    yield from create_subheading("Resolved, slowest first")
    yield from _create_resolved_table(pack)


def _create_severity_table(pack: AuditPack) -> Iterator[Flowable]:
    groups = {
        get_label(severity): [item for item in pack.faults if item.fault.severity == severity]
        for severity in reversed(FaultSeverity)
    }
    rows = [
        (
            label,
            sum(item.fault.occurred_at < pack.records.period.start for item in faults),
            sum(item.fault.occurred_at in pack.records.period for item in faults),
            sum(item.resolution is not None for item in faults),
            Flagged(sum(item.resolution is None for item in faults)),
            get_median_repair_time(faults),
            max(list_repair_times(faults), default=None),
        )
        for label, faults in (groups | {"All faults": pack.faults}).items()
    ]
    headers = [
        "Carried over",
        "Reported",
        "Resolved",
        "Unresolved",
        "Median time\nto repair",
        "Longest time\nto repair",
    ]
    columns = [Column("Severity", 1), *(Column(header, 1, is_numeric=True) for header in headers)]
    return create_table(columns, rows, pack.records.period.time_zone)


def _create_chart(pack: AuditPack) -> Iterator[Flowable]:
    """Count by the shortest interval that gives few enough bars."""
    intervals: dict[str, Callable[[date], str]] = {
        "day": lambda day: f"{day:%d %b}",
        "week": lambda day: f"{day - timedelta(day.weekday()):%d %b}",
        "month": lambda day: f"{day:%b %Y}",
        "year": lambda day: f"{day:%Y}",
    }
    days = list(pack.has_round_by_day)
    name = next(
        (name for name, get_key in intervals.items() if len(set(map(get_key, days))) <= MAX_CHART_BAR_COUNT),
        "year",
    )
    labels = list(dict.fromkeys(map(intervals[name], days)))[-MAX_CHART_BAR_COUNT:]

    def count_by_label(rows: Iterable[Row]) -> list[int]:
        dates = (
            pack.records.period.get_local_date(row.occurred_at) for row in pack.records.select_in_period(rows)
        )
        counts = Counter(map(intervals[name], dates))
        return [counts[label] for label in labels]

    reported = count_by_label(item.fault for item in pack.faults)
    resolved = count_by_label(item.resolution for item in pack.faults if item.resolution)
    yield KeepTogether(
        [
            create_paragraph(f"By {name}", SUBHEADING_STYLE),
            create_fault_chart(labels, [reported, resolved]),
            create_legend(FAULT_SERIES_COLORS),
        ]
    )


def _create_unresolved_table(pack: AuditPack) -> Iterator[Flowable]:
    records = pack.records
    end = min(records.period.end, records.generated_at)
    rows = [
        (
            *_describe_fault(records, item),
            get_label(item.status),
            end - item.fault.occurred_at,
            item.fault.description,
        )
        for item in pack.faults
        if item.resolution is None
    ]
    columns = [
        *_FAULT_COLUMNS,
        Column("Status", 2.2),
        Column("Age", 2.3, is_numeric=True),
        Column("Description", 5.2),
    ]
    return create_table(columns, rows, records.period.time_zone)


def _create_resolved_table(pack: AuditPack) -> Iterator[Flowable]:
    records = pack.records
    # A void resolution is a gap, so it must not be among the rows that are left out.
    faults = sorted(
        pack.faults,
        key=lambda item: (item.is_resolution_voided, item.repair_time or timedelta()),
        reverse=True,
    )
    rows = [
        (*_describe_fault(records, item), item.resolution.occurred_at, item.repair_time, _get_remark(item))
        for item in faults
        if item.resolution
    ]
    columns = [
        *_FAULT_COLUMNS,
        Column("Resolved", 3.7),
        Column("Time to\nrepair", 2.3, is_numeric=True),
        Column("Remark", 3.2),
    ]
    return create_table(columns, rows, records.period.time_zone, max_row_count=MAX_REPAIRED_ROW_COUNT)


def _describe_fault(records: PackRecords, outcome: FaultOutcome) -> tuple[object, ...]:
    fault = outcome.fault
    return (
        fault.occurred_at,
        records.lights[fault.light_id].code,
        get_label(fault.category),
        get_label(fault.severity),
    )


def _get_remark(outcome: FaultOutcome) -> object:
    if outcome.is_resolution_voided:
        return Flagged("Repair is void")
    if outcome.repair_time is None:
        return "Dated before the report"
    return f"Reopened {outcome.reopen_count}×" if outcome.reopen_count else ""
