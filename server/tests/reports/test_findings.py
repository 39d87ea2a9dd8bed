import pytest

from tests.reports.uploads import (
    upload_record,
    upload_repaired_fault,
    upload_round,
    upload_torque,
    upload_void,
)
from tests.support.records import build_record, build_repair, build_replace, format_hour, post_exemption

FEBRUARY = "2024-02-10T02:00:00.000Z"
APRIL = "2024-04-10T02:00:00.000Z"


def test_each_light_has_its_torque_evidence(export_sheets, factory, airport, supervisor):
    lights = factory.create_lights(airport, ["complete", "early", "late", "out of range", "void", "exempt"])
    upload_torque(supervisor, lights[0])
    upload_torque(supervisor, lights[1], createdAt=FEBRUARY)
    upload_torque(supervisor, lights[2], createdAt=APRIL)
    upload_torque(supervisor, lights[3], torqueNm=50)
    upload_void(supervisor, upload_torque(supervisor, lights[4]), createdAt=APRIL)
    post_exemption(supervisor, lights[5], createdAt=FEBRUARY)
    factory.create_light(airport, "imported", register_last_torque_at=format_hour(2))

    assert {row["Light"]: row["Torque"] for row in export_sheets()["Lights"]} == {
        "complete": "Recorded",
        "early": "Missing",
        "late": "Missing",
        "out of range": "Missing",
        "void": "Missing",
        "exempt": "Exempt",
        "imported": "Register only",
    }


def test_later_exemption_or_decommissioning_hides_no_gap(export_summary, factory, airport, supervisor, light):
    post_exemption(supervisor, light, createdAt=APRIL).raise_for_status()
    factory.create_light(airport, "A2", decommissioned_at=APRIL)
    factory.create_light(airport, "A3", decommissioned_at=FEBRUARY)

    assert export_summary()["Lights with no complete torque"] == 2


@pytest.mark.parametrize(
    ("created_at", "expected_count"), [("2024-03-31T22:59:59.999Z", 1), ("2024-03-31T23:00:00.000Z", 0)]
)
def test_period_ends_at_the_airports_midnight(export_summary, engineer, light, created_at, expected_count):
    upload_torque(engineer, light, createdAt=created_at)

    assert export_summary()["Torques"] == expected_count


def test_follow_up_is_the_next_valid_torque_even_after_the_period(export_sheets, supervisor, light):
    upload_torque(supervisor, light, torqueNm=38, createdAt=format_hour(1))
    upload_torque(supervisor, light, torqueNm=50, createdAt=format_hour(2))
    upload_void(supervisor, upload_torque(supervisor, light, torqueNm=39, createdAt=format_hour(3)))
    upload_torque(supervisor, light, torqueNm=42, createdAt=APRIL)

    [row] = export_sheets()["Out of range"]

    assert (row["Torque (N·m)"], row["Required (N·m)"], row["Follow-up (N·m)"]) == (50, 40, 42)


def test_untorqued_unit_and_unchecked_bolts_are_gaps_unless_exempt(
    export_summary, factory, airport, engineer, light
):
    upload_torque(engineer, light, boltsChecked=5)
    upload_record(engineer, "/actions", build_replace(factory.create_light(airport, "A2")))
    upload_record(
        engineer, "/actions", build_replace(factory.create_light(airport, "A3", register_torque_never=True))
    )

    assert export_summary()["New units not torqued, and torques that left out bolts"] == 2


def test_calibration_is_overdue_from_the_day_after_its_due_date(export_sheets, engineer, light):
    for due_date in ("2024-02-29", "2024-03-01", None):
        upload_torque(engineer, light, wrenchId="TW-07", wrenchCalibrationDueDate=due_date)

    assert [row["Calibration"] for row in export_sheets()["Actions"]] == ["Overdue", None, None]


def test_faults_have_their_state_at_the_end_of_the_period(export_sheets, engineer, light):
    upload_repaired_fault(engineer, light, reported_at=FEBRUARY, resolved_at=FEBRUARY)
    upload_repaired_fault(engineer, light, reported_at=FEBRUARY, resolved_at=format_hour(3))
    upload_repaired_fault(engineer, light, reported_at=format_hour(1), resolved_at=APRIL)
    upload_repaired_fault(engineer, light, reported_at=APRIL, resolved_at=APRIL)

    rows = export_sheets()["Faults"]

    assert [(row["Status at period end"], row["Hours to repair"]) for row in rows] == [
        ("Resolved", 481),
        ("Open", None),
    ]


def test_time_to_repair_of_a_reopened_fault_runs_to_its_last_resolution(export_sheets, engineer, light):
    fault_id = upload_repaired_fault(engineer, light, reported_at=format_hour(1), resolved_at=format_hour(2))[
        "faultId"
    ]
    upload_record(engineer, f"/faults/{fault_id}/reopen", build_record(createdAt=format_hour(3)))
    upload_record(
        engineer,
        "/actions",
        build_repair(light, faultId=fault_id, resolvesFault=True, createdAt=format_hour(9)),
    )

    [row] = export_sheets()["Faults"]

    assert (row["Hours to repair"], row["Times reopened"]) == (8, 1)


def test_fault_whose_repair_is_void_is_a_gap(export_summary, supervisor, light):
    upload_void(
        supervisor,
        upload_repaired_fault(supervisor, light, reported_at=format_hour(1), resolved_at=format_hour(2)),
    )

    assert export_summary()["Faults resolved by an action that is now void"] == 1


def test_day_counts_only_with_a_round_that_checked_something_in_scope(
    export_text, factory, airport, engineer
):
    factory.create_light(airport, surface_designator="A")
    upload_round(engineer, airport, checked=["A"], createdAt="2024-03-02T02:00:00.000Z")
    upload_round(engineer, airport, checked=["B"], unchecked=["A"], createdAt="2024-03-03T02:00:00.000Z")

    assert "Days with no round 1 Mar 2024; 3 Mar 2024 to 31 Mar 2024." in export_text("--surface", "A")


@pytest.mark.parametrize(
    ("arguments", "expected_codes"),
    [
        (("--surface", "09L"), {"09L", "9L/27R"}),
        (("--surface", "09L/27R"), {"09L", "27R", "9L/27R"}),
        (("--surface", "a"), {"A"}),
        (("--circuit", "c-27r"), {"27R"}),
    ],
)
def test_scope_selects_lights_and_their_records(
    export_sheets, factory, airport, engineer, arguments, expected_codes
):
    for name in ("09L", "27R", "9L/27R", "09R", "A", "A1"):
        upload_torque(
            engineer, factory.create_light(airport, name, surface_designator=name, circuit_id=f"C-{name}")
        )

    sheets = export_sheets(*arguments)

    assert {row["Light"] for row in sheets["Lights"]} == expected_codes
    assert {row["Light"] for row in sheets["Actions"]} == expected_codes


def test_follow_up_after_the_period_leaves_the_gap(export_sheets, engineer, light):
    upload_record(engineer, "/actions", build_replace(light))
    upload_torque(engineer, light, torqueNm=50)
    upload_torque(engineer, light, createdAt=APRIL)

    sheets = export_sheets()

    rows = sheets["Unfinished work"] + sheets["Out of range"]
    assert [(row["At period end"], row["Follow-up"].month) for row in rows] == [("Outstanding", 4)] * 2


def test_torque_that_leaves_out_bolts_is_no_follow_up(export_sheets, engineer, light):
    for created_at in (format_hour(1), format_hour(2), APRIL):
        upload_torque(engineer, light, boltsChecked=1, createdAt=created_at)

    assert [row["Follow-up"] for row in export_sheets()["Unfinished work"]] == ["None", "None"]


def test_scoped_pack_counts_the_lights_that_it_cannot_assign(export_text, factory, airport, light):
    factory.create_light(airport, "R1", surface_designator="09L–27R")
    factory.create_light(airport, "T1", surface_designator="A")

    text = export_text("--surface", "09L")

    assert "Lights in service 1 " in text
    assert "Lights left out for lack of a runway, taxiway or circuit 1 " in text


def test_repair_voided_in_the_period_is_listed_without_a_repair_time(export_sheets, supervisor, light):
    upload_void(
        supervisor, upload_repaired_fault(supervisor, light, reported_at=FEBRUARY, resolved_at=FEBRUARY)
    )

    [row] = export_sheets()["Faults"]

    assert (row["Resolving action"], row["Hours to repair"]) == ("Void", None)
