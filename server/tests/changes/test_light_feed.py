from datetime import UTC, date, datetime

import pytest
from sqlalchemy import update

from flarepath.airports.models import Airport
from flarepath.lights.schemas import LightPage
from tests.support.records import (
    build_fault,
    build_round,
    fetch_light,
    fetch_light_page,
    get_refusal,
    post_torque,
)


def get_codes(page):
    return sorted(light["code"] for light in page["items"])


def test_page_matches_its_published_schema(engineer, airport, light):
    post_torque(engineer, light)

    page = fetch_light_page(engineer, airport.id)

    assert LightPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


@pytest.mark.parametrize(
    ("column", "value", "field", "expected"),
    [
        ("manufacturer", 'Zürich "AGL" \\', "manufacturer", 'Zürich "AGL" \\'),
        ("lat", 50.033306123456, "lat", 50.033306123456),
        ("install_date", date(2019, 3, 31), "installDate", "2019-03-31"),
        ("lighting_system", "stop_bar", "lightingSystem", "stop_bar"),
        ("register_serial", "007", "serial", "007"),
        ("register_last_intensity_cd", 2500.5, "lastIntensityCd", 2500.5),
        (
            "register_last_torque_at",
            datetime(2024, 7, 1, 23, tzinfo=UTC),
            "lastTorqueAt",
            "2024-07-01T23:00:00.000Z",
        ),
    ],
)
def test_serializes_register_values(engineer, factory, airport, column, value, field, expected):
    light = factory.create_light(airport, **{column: value})

    assert fetch_light(engineer, light)[field] == expected


def test_timestamps_are_utc_whatever_the_connections_time_zone(engineer, start_app, light):
    client = start_app(PGTZ="Pacific/Auckland")
    client.headers = engineer.headers

    post_torque(client, light, createdAt="2024-03-01T02:00:00.000Z")

    assert fetch_light(client, light)["lastTorqueAt"] == "2024-03-01T02:00:00.000Z"


def test_airport_without_lights_has_no_cursor(engineer, airport):
    assert fetch_light_page(engineer, airport.id) == {
        "items": [],
        "cursor": None,
        "hasMore": False,
        "datasetId": str(airport.dataset_id),
        "latestChanges": {"faults": None, "inspectionRounds": None},
    }


def test_poll_without_changes_keeps_the_cursor(engineer, airport, light):
    cursor = fetch_light_page(engineer, airport.id)["cursor"]

    page = fetch_light_page(engineer, airport.id, since=cursor)

    assert (page["items"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_poll_returns_only_the_changed_light_even_for_an_old_record(engineer, factory, airport):
    lights = factory.create_lights(airport, ["A", "B", "C"])
    cursor = fetch_light_page(engineer, airport.id)["cursor"]

    post_torque(engineer, lights[1], createdAt="1980-01-06T00:00:00.000Z")

    assert get_codes(fetch_light_page(engineer, airport.id, since=cursor)) == ["B"]


def test_pages_never_split_the_lights_of_one_timestamp(engineer, factory, airport):
    factory.create_lights(airport, ["A", "B", "C"])
    factory.create_lights(airport, ["D", "E"])

    first_page = fetch_light_page(engineer, airport.id, limit=2)
    second_page = fetch_light_page(engineer, airport.id, limit=2, since=first_page["cursor"])

    assert (get_codes(first_page), first_page["hasMore"]) == (["A", "B", "C"], True)
    assert (get_codes(second_page), second_page["hasMore"]) == (["D", "E"], False)


def test_cursor_advances_after_the_database_clock_moved_back(engineer, session_factory, light):
    with session_factory.begin() as session:
        session.execute(update(Airport).values(last_change_at=datetime(2100, 1, 1, tzinfo=UTC)))

    assert post_torque(engineer, light).json()["light"]["updatedAt"] == "2100-01-01T00:00:00.001Z"


def test_omits_the_lights_of_other_airports(engineer, factory, organization, airport):
    factory.create_light(airport, "A")
    factory.create_light(factory.create_airport(organization, icao="EGYY"), "B")

    assert get_codes(fetch_light_page(engineer, airport.id)) == ["A"]


def test_includes_decommissioned_lights_so_that_devices_drop_them(engineer, factory, airport):
    light = factory.create_light(airport, decommissioned_at=datetime(2024, 3, 1, tzinfo=UTC))

    assert fetch_light(engineer, light)["decommissionedAt"] == "2024-03-01T00:00:00.000Z"


@pytest.mark.parametrize("query", [{"since": "yesterday"}, {"limit": 0}, {"limit": 10_001}])
def test_refuses_an_invalid_query(engineer, airport, query):
    assert get_refusal(engineer.get(f"/airports/{airport.id}/lights", params=query)) == (
        422,
        "invalid_request",
    )


def test_refuses_another_organizations_airport(outsider, airport):
    assert get_refusal(outsider.get(f"/airports/{airport.id}/lights")) == (404, "airport_not_found")


def test_page_has_the_latest_change_of_the_airports_other_feeds(
    engineer, factory, organization, airport, light
):
    fault = engineer.post("/faults", json=build_fault(light)).json()
    engineer.post("/inspection-rounds", json=build_round(factory.create_airport(organization, icao="EGYY")))

    page = fetch_light_page(engineer, airport.id)

    assert page["latestChanges"] == {"faults": fault["updatedAt"], "inspectionRounds": None}
