"""The gaps that a pack counts, each with the section that has its details."""

from collections.abc import Iterator
from enum import StrEnum
from typing import NamedTuple

from flarepath.reports.coverage import Evidence, list_unchecked
from flarepath.reports.pack import AuditPack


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


def list_gaps(pack: AuditPack) -> list[Gap]:
    return [
        *_count_coverage_gaps(pack),
        *_count_torque_gaps(pack),
        *_count_fault_gaps(pack),
        *_count_round_gaps(pack),
    ]


def _count_coverage_gaps(pack: AuditPack) -> Iterator[Gap]:
    counts, section = pack.inspection_counts, Section.COVERAGE
    yield Gap("Lights with no inspection", counts[Evidence.MISSING], section)
    yield Gap("Lights inspected only according to the register", counts[Evidence.REGISTER_ONLY], section)
    if pack.records.request.is_scoped:
        unassigned_count = pack.records.unassigned_light_count
        yield Gap("Lights left out for lack of a runway, taxiway or circuit", unassigned_count, section)

    counts, section = pack.torque_counts, Section.MISSING_TORQUES
    yield Gap("Lights with no complete torque", counts[Evidence.MISSING], section)
    yield Gap("Lights torqued only according to the register", counts[Evidence.REGISTER_ONLY], section)


def _count_torque_gaps(pack: AuditPack) -> Iterator[Gap]:
    outstanding_count = sum(issue.is_outstanding for issue in pack.out_of_range_torques)
    unfinished_count = len(pack.unfinished_work)
    overdue_count = sum(use.overdue_count for use in pack.wrenches)
    undated_count = sum(len(use.torques) for use in pack.wrenches if use.calibration_due_date is None)
    unexplained_count = sum(item.torque is Evidence.EXEMPT and not item.exemption for item in pack.lights)
    yield Gap("Out-of-range torques not followed up in the period", outstanding_count, Section.FOLLOW_UP)
    yield Gap("New units not torqued, and torques that left out bolts", unfinished_count, Section.FOLLOW_UP)
    yield Gap("Torques made after the wrench's calibration was due", overdue_count, Section.WRENCHES)
    yield Gap("Torques with no calibration date recorded", undated_count, Section.WRENCHES)
    yield Gap("Exempt lights with no author or reason", unexplained_count, Section.EXEMPTIONS)


def _count_fault_gaps(pack: AuditPack) -> Iterator[Gap]:
    unresolved_count = sum(item.resolution is None for item in pack.faults)
    voided_count = sum(item.is_resolution_voided for item in pack.faults)
    yield Gap("Faults unresolved at the end of the period", unresolved_count, Section.FAULTS)
    yield Gap("Faults resolved by an action that is now void", voided_count, Section.FAULTS)


def _count_round_gaps(pack: AuditPack) -> Iterator[Gap]:
    missed_day_count = list(pack.has_round_by_day.values()).count(False)
    partial_count = sum(bool(list_unchecked(item)) for item in pack.records.rounds)
    yield Gap("Days with no inspection round", missed_day_count, Section.ROUNDS)
    yield Gap("Rounds that left systems unchecked", partial_count, Section.ROUNDS)
