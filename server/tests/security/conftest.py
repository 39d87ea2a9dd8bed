from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.security.requests import PHOTO
from tests.support.records import build_fault, build_inspection, build_repair, post_torque


@pytest.fixture
def resources(supervisor, light):
    """One of everything that a route can name, made by the supervisor."""
    photo_key = str(uuid4())
    supervisor.post("/inspections", json=build_inspection(light, photoKeys=[photo_key]))
    supervisor.put(f"/photos/{photo_key}", files={"file": PHOTO})
    fault_ids = [supervisor.post("/faults", json=build_fault(light)).json()["id"] for _ in range(2)]
    for fault_id in fault_ids:
        supervisor.post("/actions", json=build_repair(light, faultId=fault_id, resolvesFault=True))
    action_id = post_torque(supervisor, light).json()["id"]
    return SimpleNamespace(
        light=light, photo_key=photo_key, resolved_fault_ids=fault_ids, action_id=action_id
    )
