from datetime import date

import pytest

from flarepath.photometry.service import Reading, store_readings
from tests.support.records import fetch_history, fetch_light, post_torque

FEBRUARY = date(2024, 2, 1)
APRIL = date(2024, 4, 1)


@pytest.fixture
def add_readings(session_factory, airport):
    def add_readings(light, *measurements):
        readings = [Reading(light.id, *measurement) for measurement in measurements]
        with session_factory.begin() as session:
            return store_readings(session, airport=airport, readings=readings)

    return add_readings


def test_newest_reading_sets_the_result_in_any_import_order(engineer, light, add_readings):
    add_readings(light, (APRIL, 0))
    add_readings(light, (FEBRUARY, 5200))

    state = fetch_light(engineer, light)
    assert (state["lastIntensityCd"], state["photometricDate"]) == (0, "2024-04-01")


def test_later_of_two_readings_on_one_date_counts(engineer, light, add_readings):
    add_readings(light, (APRIL, 4800), (APRIL, 2100))

    assert fetch_light(engineer, light)["lastIntensityCd"] == 2100


@pytest.mark.parametrize(("measured_on", "expected_cd"), [(FEBRUARY, 3000), (APRIL, 4800)])
def test_newer_of_register_and_reading_counts(
    engineer, factory, airport, add_readings, measured_on, expected_cd
):
    light = factory.create_light(
        airport, register_last_intensity_cd=3000, register_photometric_date=date(2024, 3, 1)
    )

    add_readings(light, (measured_on, 4800))

    assert fetch_light(engineer, light)["lastIntensityCd"] == expected_cd


def test_repeated_reading_changes_nothing(engineer, light, add_readings):
    assert add_readings(light, (APRIL, 4800.1), (APRIL, 4800.1)) == 1
    light_before = fetch_light(engineer, light)

    assert add_readings(light, (APRIL, 4800.1)) == 0
    assert fetch_light(engineer, light) == light_before


def test_history_lists_readings_by_date_without_an_author(engineer, light, add_readings):
    post_torque(engineer, light, createdAt="2024-03-01T02:00:00.000Z")
    add_readings(light, (APRIL, 4800), (FEBRUARY, 5200))

    assert [
        (item["kind"], item["occurredAt"], item["userName"]) for item in fetch_history(engineer, light)
    ] == [
        ("photometric_reading", "2024-04-01T11:00:00.000Z", None),
        ("action", "2024-03-01T02:00:00.000Z", "Demo Engineer"),
        ("photometric_reading", "2024-02-01T12:00:00.000Z", None),
    ]


def test_history_item_holds_the_measurement(engineer, light, add_readings):
    add_readings(light, (APRIL, 4800))

    [item] = fetch_history(engineer, light)

    assert (item["record"]["measuredOn"], item["record"]["intensityCd"]) == ("2024-04-01", 4800)
