from datetime import UTC, datetime

import pytest

from tests.support.records import get_refusal


def test_describes_an_airport_and_counts_its_lights_in_service(engineer, factory, airport):
    factory.create_lights(airport, ["A", "B"])
    factory.create_light(airport, "C", decommissioned_at=datetime.now(UTC))

    assert engineer.get(f"/airports/{airport.id}").json() == {
        "id": str(airport.id),
        "icao": "EGXX",
        "name": "Example International",
        "tenantId": "t_123",
        "timeZone": "Europe/London",
        "lightCount": 2,
        "inspectionIntervalDays": 30,
        "runwayOperations": {},
        "planUpdatedAt": None,
        "imagery": None,
    }


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ({}, ["EGAA", "EGXX"]),
        ({"icao": "egxx", "tenantId": "t_123"}, ["EGXX"]),
        ({"icao": "EGXX", "tenantId": "t_other"}, []),
        ({"icao": "ZZZZ"}, []),
    ],
)
def test_filters_by_icao_code_and_tenant(engineer, factory, organization, airport, query, expected_codes):
    factory.create_airport(organization, icao="EGAA")

    assert [
        item["icao"] for item in engineer.get("/airports", params=query).json()["items"]
    ] == expected_codes


def test_does_not_list_another_organizations_airport(outsider, airport):
    assert outsider.get("/airports", params={"icao": "EGXX", "tenantId": "t_123"}).json() == {"items": []}


def test_does_not_describe_another_organizations_airport(outsider, airport):
    assert get_refusal(outsider.get(f"/airports/{airport.id}")) == (404, "airport_not_found")


def test_refuses_a_filter_that_contains_nul(engineer):
    assert get_refusal(engineer.get("/airports?icao=%00")) == (422, "invalid_request")
