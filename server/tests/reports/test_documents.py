from openpyxl import load_workbook
from sqlalchemy import select

from flarepath.models import metadata
from tests.reports.uploads import (
    upload_record,
    upload_repaired_fault,
    upload_round,
    upload_torque,
    upload_void,
)
from tests.support.records import build_inspection, format_hour, post_exemption

NOTES = ["<b>bold</b> &amp; more", "=SUM(A1:A9)", "Łódź", "<r><t>rich</t></r>"]


def test_workbook_has_every_record_of_every_table(
    export_sheets, session_factory, run_command, tmp_path, supervisor, airport, light
):
    upload_void(supervisor, upload_torque(supervisor, light))
    upload_repaired_fault(supervisor, light, reported_at=format_hour(1), resolved_at=format_hour(2))
    upload_record(supervisor, "/inspections", build_inspection(light))
    upload_round(supervisor, airport, checked=["A"])
    post_exemption(supervisor, light)
    (tmp_path / "readings.csv").write_text("code,candela,date\nA1,900,2024-03-25\n")
    run_command("photometry", "import", tmp_path / "readings.csv", "--icao", "EGXX")

    sheets = export_sheets()

    with session_factory() as session:
        tables = [table for table in metadata.tables.values() if "sequence_number" in table.c]
        ids_by_table = [set(map(str, session.scalars(select(table.c.id)))) for table in tables]
    assert all(ids_by_table)
    assert {row["Record ID"] for rows in sheets.values() for row in rows if "Record ID" in row} == set.union(
        *ids_by_table
    )
    assert sum(row["Value"] for row in sheets["Summary"] if row["Part"] == "Records") == 9


def test_record_has_its_author_and_times_in_the_airports_zone(export_sheets, engineer, light):
    upload_torque(engineer, light, createdAt="2024-10-27T00:30:00.000Z")

    [row] = export_sheets("--to", "2024-10-31")["Actions"]

    assert (row["Author"], row["Performed"].isoformat(), row["Zone, if ambiguous"]) == (
        "Demo Engineer",
        "2024-10-27T01:30:00",
        "BST",
    )
    assert row["Received"] > row["Performed"]


def test_voided_record_stays_with_its_reason(export_sheets, supervisor, light):
    upload_void(supervisor, upload_torque(supervisor, light))

    [row] = export_sheets()["Actions"]

    assert (row["Torque (N·m)"], row["Result"], row["Void reason"]) == (41, "Void", "Wrong light")


def test_notes_are_text_cells_as_typed(export_pack, engineer, light):
    for note in NOTES:
        upload_torque(engineer, light, note=note)

    [cells] = [
        cells
        for header, *cells in load_workbook(export_pack(".xlsx"))["Actions"].columns
        if header.value == "Note"
    ]

    assert [(cell.value, cell.data_type) for cell in cells] == [(note, "s") for note in NOTES]


def test_notes_are_printed_as_typed(export_text, supervisor, light):
    for note in NOTES:
        post_exemption(supervisor, light, note=note)

    text = export_text()

    assert [note for note in NOTES if f"Demo Supervisor {note}" in text] == NOTES


def test_word_that_the_font_lacks_is_marked(export_text, supervisor, light):
    post_exemption(supervisor, light, note="Base 固定")

    assert "Base […] (full text in the workbook)" in export_text()


def test_note_taller_than_a_page_is_printed_whole(export_text, engineer, light):
    upload_torque(engineer, light, torqueNm=50, note="zz\n" * 300)

    assert export_text().count("zz") == 300


def test_missing_torques_are_listed_as_ranges(export_text, factory, airport, engineer):
    lights = factory.create_lights(airport, [f"L-{number}" for number in range(1, 13)])
    upload_torque(engineer, lights[2])

    assert "11 L-1, L-2, L-4 to L-12" in export_text()


def test_period_with_no_light_in_service_has_a_pdf(export_text, factory, airport):
    factory.create_light(airport, decommissioned_at=format_hour(0))

    assert "Lights in service 0" in export_text()
