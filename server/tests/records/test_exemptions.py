from uuid import uuid4

from tests.support.records import fetch_light, format_hour, get_refusal, post_exemption


def test_supervisor_marks_a_light_as_never_torqued(supervisor, light):
    assert post_exemption(supervisor, light, torqueNever=True).json()["light"]["torqueNever"] is True


def test_supervisor_lifts_an_imported_exemption(supervisor, factory, airport):
    light = factory.create_light(airport, register_torque_never=True)

    assert post_exemption(supervisor, light, torqueNever=False).json()["light"]["torqueNever"] is False


def test_late_exemption_does_not_undo_a_newer_decision(supervisor, light):
    post_exemption(supervisor, light, torqueNever=True, createdAt=format_hour(5))

    reply = post_exemption(supervisor, light, torqueNever=False, createdAt=format_hour(4)).json()

    assert reply["light"]["torqueNever"] is True


def test_repeated_upload_is_recognized(supervisor, light):
    record_id = str(uuid4())

    assert [post_exemption(supervisor, light, id=record_id).status_code for _ in range(2)] == [201, 200]


def test_engineer_cannot_exempt_a_light(engineer, light):
    assert get_refusal(post_exemption(engineer, light)) == (403, "supervisor_required")
    assert fetch_light(engineer, light)["torqueNever"] is False


def test_refuses_another_organizations_light(outsider, light):
    assert get_refusal(post_exemption(outsider, light)) == (404, "light_not_found")
