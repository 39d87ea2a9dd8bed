import pytest

from tests.support.records import build_torque, fetch_history, get_refusal, post_batch, post_torque


def test_item_holds_the_stored_record_and_its_author(engineer, second_engineer, light):
    record = post_torque(second_engineer, light, createdAt="2024-03-01T02:00:00.000Z").json()
    del record["light"], record["fault"]

    assert fetch_history(engineer, light) == [
        {
            "id": record["id"],
            "kind": "action",
            "occurredAt": "2024-03-01T02:00:00.000Z",
            "lightId": str(light.id),
            "lightCode": "RCL-001",
            "userId": str(second_engineer.user.id),
            "userName": "Second Engineer",
            "record": record,
        }
    ]


def test_lists_the_newest_record_first(engineer, light):
    for hour in (2, 3, 1):
        post_torque(engineer, light, note=str(hour), createdAt=f"2024-03-01T0{hour}:00:00.000Z")

    assert [item["record"]["note"] for item in fetch_history(engineer, light)] == ["3", "2", "1"]


def test_omits_the_records_of_other_lights(engineer, factory, airport, light):
    post_torque(engineer, factory.create_light(airport, "RCL-002"))

    assert engineer.get(f"/lights/{light.id}/history").json() == {
        "items": [],
        "cursor": None,
        "hasMore": False,
    }


def test_pages_through_equal_timestamps_while_records_arrive(engineer, light):
    post_batch(engineer, [build_torque(light, note=str(index)) for index in range(52)])

    first_page = engineer.get(f"/lights/{light.id}/history").json()
    post_torque(engineer, light)
    second_page = engineer.get(f"/lights/{light.id}/history", params={"cursor": first_page["cursor"]}).json()

    assert (len(first_page["items"]), first_page["hasMore"], second_page["hasMore"]) == (50, True, False)
    assert [item["record"]["note"] for item in second_page["items"]] == ["1", "0"]


@pytest.mark.parametrize("cursor", ["next", "2024-03-01T02:00:00.000Z_99999999999999999999"])
def test_refuses_a_malformed_cursor(engineer, light, cursor):
    response = engineer.get(f"/lights/{light.id}/history", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid_request")


def test_refuses_another_organizations_light(outsider, light):
    assert get_refusal(outsider.get(f"/lights/{light.id}/history")) == (404, "light_not_found")
