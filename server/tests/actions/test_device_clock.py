from datetime import UTC, datetime

import pytest

from tests.support.records import build_torque, fetch_light, post_torque

NOW = "2024-03-01T04:00:00.000Z"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2024, 3, 1, 4, tzinfo=UTC), tick=False)


@pytest.mark.parametrize(
    ("created_at", "device_time", "expected"),
    [
        pytest.param("1980-01-06T00:00:00.000Z", None, ("1980-01-06T00:00:00.000Z", False), id="past"),
        pytest.param("2024-03-01T04:00:30.000Z", None, (NOW, False), id="within tolerance"),
        pytest.param("2025-03-01T03:00:00.000Z", None, (NOW, True), id="future, unknown skew"),
        pytest.param(
            "2025-03-01T03:00:00.000Z",
            "2025-03-01T04:00:00.000Z",
            ("2024-03-01T03:00:00.000Z", True),
            id="future, known skew",
        ),
        pytest.param("2025-03-01T03:00:00.000Z", NOW, (NOW, True), id="future, clock corrected since"),
        pytest.param(
            "2024-03-01T05:00:00.000Z",
            "2025-03-01T04:00:00.000Z",
            (NOW, True),
            id="future, clock advanced since",
        ),
        pytest.param(
            "2024-03-01T03:00:00.000Z",
            "2025-03-01T04:00:00.000Z",
            ("2024-03-01T03:00:00.000Z", False),
            id="past, clock wrong since",
        ),
    ],
)
def test_keeps_the_stamp_and_corrects_only_a_future_one(engineer, light, created_at, device_time, expected):
    headers = {"X-Device-Time": device_time} if device_time else {}

    reply = engineer.post("/actions", json=build_torque(light, createdAt=created_at), headers=headers).json()

    assert reply["createdAt"] == created_at
    assert (reply["occurredAt"], reply["isFutureDated"]) == expected


def test_future_stamp_does_not_outrank_later_work(engineer, light, time_machine):
    post_torque(engineer, light, torqueNm=38, createdAt="2025-03-01T04:00:00.000Z")
    time_machine.shift(3600)

    post_torque(engineer, light, torqueNm=42, createdAt="2024-03-01T04:30:00.000Z")

    assert fetch_light(engineer, light)["lastTorqueNm"] == 42
