"""Actions that called for another torque, and the use of wrenches."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from typing import NamedTuple

from flarepath.actions.models import TORQUE_ACTION_TYPES, ActionType
from flarepath.reports.records import PackRecords, Row


class TorqueIssue(NamedTuple):
    """`follow_up` is the light's next complete torque of all bolts, even if it was after the period."""

    action: Row
    light: Row
    follow_up: Row | None
    # True if there was no follow-up before the period ended.
    is_outstanding: bool


class WrenchUse(NamedTuple):
    wrench_id: str | None
    calibration_due_date: date | None
    torques: list[Row]
    overdue_count: int


def list_valid_torques(records: PackRecords) -> list[Row]:
    return [
        action for action in records.exclude_voided(records.actions) if action.type in TORQUE_ACTION_TYPES
    ]


def find_out_of_range_torques(records: PackRecords) -> list[TorqueIssue]:
    return [issue for issue in _pair_with_next_torque(records) if not issue.action.complete][::-1]


def find_unfinished_work(records: PackRecords) -> list[TorqueIssue]:
    """Return the replacements and the torques that left out bolts, if outstanding at the period's end."""
    return [
        issue
        for issue in _pair_with_next_torque(records)
        if issue.is_outstanding and issue.action.complete
        if issue.action.type == ActionType.REPLACE or has_unchecked_bolts(issue.action, issue.light)
    ][::-1]


def has_unchecked_bolts(action: Row, light: Row) -> bool:
    return bool(action.bolts_checked and light.bolt_count and action.bolts_checked < light.bolt_count)


def is_calibration_overdue(records: PackRecords, action: Row) -> bool:
    due_date = action.wrench_calibration_due_date
    return due_date is not None and records.period.get_local_date(action.occurred_at) > due_date


def summarize_wrenches(records: PackRecords) -> list[WrenchUse]:
    torques_by_wrench = defaultdict(list)
    for torque in list_valid_torques(records):
        torques_by_wrench[torque.wrench_id or None, torque.wrench_calibration_due_date].append(torque)
    uses = [
        WrenchUse(*wrench, torques, sum(is_calibration_overdue(records, torque) for torque in torques))
        for wrench, torques in torques_by_wrench.items()
    ]
    return sorted(uses, key=lambda use: -use.overdue_count)


def _pair_with_next_torque(records: PackRecords) -> Iterator[TorqueIssue]:
    """Yield every unvoided action, newest first."""
    next_torques = dict(records.later_torques)
    for action in reversed(records.exclude_voided(records.actions)):
        light, follow_up = records.lights[action.light_id], next_torques.get(action.light_id)
        is_outstanding = follow_up is None or follow_up.occurred_at not in records.period
        yield TorqueIssue(action, light, follow_up, is_outstanding)
        if action.type in TORQUE_ACTION_TYPES and action.complete and not has_unchecked_bolts(action, light):
            next_torques[action.light_id] = action
