from sqlalchemy import text

from flarepath.lights.state import derive_light_states

COUNT_TABLE_SCANS = text("SELECT sum(seq_scan) FROM pg_stat_xact_user_tables")


def test_deriving_state_scans_no_table_after_statistics_were_taken_on_empty_ones(session_factory, light):
    with session_factory.begin() as session:
        session.execute(text("ANALYZE actions, inspections, record_voids"))
        scan_count_before = session.scalar(COUNT_TABLE_SCANS)

        derive_light_states(session, light_ids=[light.id], changed_at=light.updated_at)

        assert session.scalar(COUNT_TABLE_SCANS) - scan_count_before == 0
