from uuid import uuid4

from tests.support.live_server import run_simultaneously
from tests.support.records import (
    build_torque,
    fetch_history,
    fetch_light,
    fetch_light_page,
    get_refusal,
    post_batch,
)


def get_outcomes(results):
    return [(result["status"], result["error"] and result["error"]["code"]) for result in results]


def test_rejected_items_do_not_affect_the_others(engineer, light):
    items = [
        build_torque(light),
        build_torque(light, torqueNm=0),
        build_torque(light, lightId=str(uuid4())),
        build_torque(light, type="paint"),
        build_torque(light),
    ]

    results = post_batch(engineer, items)

    assert [result["id"] for result in results] == [item["id"] for item in items]
    assert get_outcomes(results) == [
        (201, None),
        (422, "invalid_torque"),
        (404, "light_not_found"),
        (422, "invalid_request"),
        (201, None),
    ]
    assert len(fetch_history(engineer, light)) == 2


def test_item_without_a_valid_id_gets_a_result_with_a_null_id(engineer):
    results = post_batch(engineer, [None, 17, {}, {"id": "17"}])

    assert [(result["id"], result["status"]) for result in results] == [(None, 422)] * 4


def test_result_holds_a_receipt_with_the_current_light(engineer, light):
    item = build_torque(light)

    [result] = post_batch(engineer, [item])

    receipt = {"id": item["id"], "complete": True, "light": fetch_light(engineer, light), "fault": None}
    assert result == {"id": item["id"], "status": 201, "record": receipt, "error": None}


def test_recognizes_an_id_repeated_within_the_batch(engineer, light):
    item = build_torque(light, torqueNm=41)

    results = post_batch(engineer, [item, item, item | {"torqueNm": 42}])

    assert get_outcomes(results) == [(201, None), (200, None), (409, "record_conflict")]
    assert (results[2]["record"], results[2]["error"]["record"]["torqueNm"]) == (None, 41)


def test_empty_batch_has_no_results(engineer):
    assert post_batch(engineer, []) == []


def test_stores_five_hundred_actions(engineer, factory, airport):
    lights = factory.create_lights(airport, [f"RCL-{index}" for index in range(500)])

    post_batch(engineer, [build_torque(light, torqueNm=41) for light in lights])

    assert [light["lastTorqueNm"] for light in fetch_light_page(engineer, airport.id)["items"]] == [41] * 500


def test_refuses_more_than_five_hundred_actions(engineer, light):
    response = engineer.post("/actions/batch", json={"items": [build_torque(light) for _ in range(501)]})

    assert get_refusal(response) == (422, "invalid_request")
    assert fetch_history(engineer, light) == []


def test_batches_that_span_airports_in_opposite_orders_do_not_deadlock(
    engineer, factory, organization, light
):
    other_light = factory.create_light(factory.create_airport(organization, icao="EGYY"))
    light_orders = [(light, other_light), (other_light, light)] * 5
    batches = [[build_torque(target) for target in lights] for lights in light_orders]

    replies = run_simultaneously(lambda items: post_batch(engineer, items), batches)

    assert [get_outcomes(results) for results in replies] == [[(201, None), (201, None)]] * 10
