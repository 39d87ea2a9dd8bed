from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from flarepath.rounds.schemas import InspectionRoundPage
from tests.support.faults import create_fault
from tests.support.records import build_round, fetch_history, fetch_light, get_refusal


def post_round(client, airport, **fields):
    return client.post("/inspection-rounds", json=build_round(airport, **fields))


def fetch_round_page(client, airport, **query):
    return client.get(f"/airports/{airport.id}/inspection-rounds", params=query).raise_for_status().json()


def format_days_ago(day_count):
    return (datetime.now(UTC) - timedelta(days=day_count)).isoformat()


def get_notes(page):
    return [item["note"] for item in page["items"]]


def test_stores_the_round_as_sent_under_its_author(engineer, airport, light):
    body = build_round(airport, faultIds=[create_fault(engineer, light)], note="Standing water at A2")

    reply = engineer.post("/inspection-rounds", json=body).json()

    assert {name: reply[name] for name in body} == body
    assert (reply["userName"], reply["light"], reply["fault"]) == ("Demo Engineer", None, None)


def test_round_is_not_an_inspection_of_each_light(engineer, factory, airport):
    light = factory.create_light(airport, surface_designator="09/27", lighting_system="runway_edge")
    light_before = fetch_light(engineer, light)

    post_round(engineer, airport).raise_for_status()

    assert (fetch_light(engineer, light), fetch_history(engineer, light)) == (light_before, [])


def test_fault_that_never_arrived_does_not_block_the_round(engineer, airport):
    assert post_round(engineer, airport, faultIds=[str(uuid4())]).status_code == 201


@pytest.mark.parametrize(("checked_at", "expected_status"), [("2024-03-01T02:00:00+01:00", 200), (None, 409)])
def test_repeated_id_is_compared_by_its_coverage(engineer, airport, checked_at, expected_status):
    body = build_round(airport)
    engineer.post("/inspection-rounds", json=body)
    body["coverage"][0]["checkedAt"] = checked_at

    assert engineer.post("/inspection-rounds", json=body).status_code == expected_status


@pytest.mark.parametrize(
    "coverage",
    [
        [],
        [{"lightCount": -1}],
        [{"lightCount": 1, "surfaceDesignator": "\0"}],
        [{"lightCount": 1, "remark": "Wet"}],
    ],
)
def test_refuses_invalid_coverage(engineer, airport, coverage):
    assert get_refusal(post_round(engineer, airport, coverage=coverage)) == (422, "invalid_request")


def test_another_organization_can_neither_write_nor_read(outsider, airport):
    assert get_refusal(post_round(outsider, airport)) == (404, "airport_not_found")
    assert get_refusal(outsider.get(f"/airports/{airport.id}/inspection-rounds")) == (
        404,
        "airport_not_found",
    )


def test_first_download_has_the_last_thirty_days(engineer, airport):
    post_round(engineer, airport, note="Recent", createdAt=format_days_ago(29))
    post_round(engineer, airport, note="Old", createdAt=format_days_ago(31))

    assert get_notes(fetch_round_page(engineer, airport)) == ["Recent"]


def test_poll_returns_a_round_that_was_uploaded_late(engineer, airport):
    post_round(engineer, airport, createdAt=format_days_ago(0))
    cursor = fetch_round_page(engineer, airport)["cursor"]

    post_round(engineer, airport, note="Late", createdAt=format_days_ago(40))

    assert get_notes(fetch_round_page(engineer, airport, since=cursor)) == ["Late"]


def test_page_matches_its_published_schema(engineer, airport):
    post_round(engineer, airport, createdAt=format_days_ago(0)).raise_for_status()

    page = fetch_round_page(engineer, airport)

    assert InspectionRoundPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ({}, 1),
        ({"category": "inspections"}, 1),
        ({"search": "water"}, 1),
        ({"category": "faults"}, 0),
        ({"circuitId": "A"}, 0),
    ],
)
def test_airport_history_lists_the_round_without_a_light(supervisor, airport, query, expected_count):
    post_round(supervisor, airport, note="Standing water at A2")

    items = supervisor.get(f"/airports/{airport.id}/history", params=query).json()["items"]

    assert [(item["kind"], item["lightCode"]) for item in items] == [
        ("inspection_round", None)
    ] * expected_count
