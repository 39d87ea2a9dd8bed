from datetime import UTC, datetime

import pytest

from flarepath.history.schemas import AirportHistoryPage
from tests.support.faults import create_fault, post_event
from tests.support.records import (
    build_inspection,
    build_torque,
    fetch_history,
    format_hour,
    get_refusal,
    post_batch,
    post_exemption,
    post_torque,
)

TORQUE = (1, "action")
INSPECTION = (2, "inspection")
REPORT = (3, "fault_event")
REPAIR = (4, "action")
RESOLUTION = (4, "fault_event")
EXEMPTION = (5, "torque_exemption")


@pytest.fixture
def mixed_records(engineer, supervisor, factory, airport, light):
    edge_light = factory.create_light(airport, "REL-007", circuit_id="EDGE-A")
    post_torque(engineer, edge_light, createdAt=format_hour(1), note="100% tight", wrenchId="TW-07")
    engineer.post("/inspections", json=build_inspection(light, createdAt=format_hour(2)))
    fault_id = create_fault(engineer, light, createdAt=format_hour(3), description="Cracked prism")
    post_event(engineer, light, fault_id, "resolved", createdAt=format_hour(4))
    post_exemption(supervisor, light, createdAt=format_hour(5))


def fetch_page(client, airport, **query):
    return client.get(f"/airports/{airport.id}/history", params=query).raise_for_status().json()


def summarize_items(items):
    return [(datetime.fromisoformat(item["occurredAt"]).hour, item["kind"]) for item in items]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, [EXEMPTION, RESOLUTION, REPAIR, REPORT, INSPECTION, TORQUE]),
        ({"from": format_hour(2), "to": format_hour(4)}, [REPORT, INSPECTION]),
        ({"category": "faults"}, [RESOLUTION, REPAIR, REPORT]),
        ({"category": "torques"}, [EXEMPTION, TORQUE]),
        ({"category": "inspections"}, [INSPECTION]),
        ({"circuitId": "EDGE-A"}, [TORQUE]),
        ({"circuitId": "EDGE-A", "category": "faults"}, []),
        ({"search": " rel-0 "}, [TORQUE]),
        ({"search": "PRISM"}, [RESOLUTION, REPORT]),
        ({"search": "tw-07"}, [TORQUE]),
        ({"search": "%"}, [TORQUE]),
    ],
)
def test_lists_and_counts_the_matching_records(supervisor, airport, mixed_records, query, expected):
    page = fetch_page(supervisor, airport, **query)

    assert (summarize_items(page["items"]), page["totalCount"]) == (expected, len(expected))


def test_filters_by_person(supervisor, airport, mixed_records):
    assert summarize_items(fetch_page(supervisor, airport, userId=supervisor.user.id)["items"]) == [EXEMPTION]


def test_page_matches_its_published_schema(supervisor, airport, mixed_records):
    page = fetch_page(supervisor, airport)

    assert AirportHistoryPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_light_history_merges_every_kind(engineer, light, mixed_records):
    assert summarize_items(fetch_history(engineer, light)) == [
        EXEMPTION,
        RESOLUTION,
        REPAIR,
        REPORT,
        INSPECTION,
    ]


def test_pages_across_kinds_with_equal_timestamps(supervisor, airport, light):
    post_exemption(supervisor, light)
    post_batch(supervisor, [build_torque(light) for _ in range(50)])
    create_fault(supervisor, light)

    page = fetch_page(supervisor, airport, cursor=fetch_page(supervisor, airport)["cursor"])

    assert [item["kind"] for item in page["items"]] == ["action", "torque_exemption"]
    assert (page["hasMore"], page["totalCount"]) == (False, 52)


def test_omits_the_records_of_other_airports(supervisor, factory, organization, mixed_records):
    assert fetch_page(supervisor, factory.create_airport(organization, icao="EGYY"))["items"] == []


@pytest.mark.parametrize("path", ["/airports/{airport_id}/history", "/users"])
def test_refuses_an_engineer(engineer, airport, path):
    assert get_refusal(engineer.get(path.format(airport_id=airport.id))) == (403, "supervisor_required")


def test_refuses_another_organizations_airport(outsider, airport):
    assert get_refusal(outsider.get(f"/airports/{airport.id}/history")) == (404, "airport_not_found")


def test_lists_current_and_former_users_of_the_organization(supervisor, outsider, factory, organization):
    factory.create_user(organization, deactivated_at=datetime.now(UTC))

    assert [user["displayName"] for user in supervisor.get("/users").json()["items"]] == [
        "Demo Engineer",
        "Demo Supervisor",
    ]
