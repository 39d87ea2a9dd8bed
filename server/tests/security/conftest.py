from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.security.requests import PHOTO
from tests.support.records import build_fault, build_inspection, build_repair, post_torque


@pytest.fixture
def entities(supervisor, light):
    """One of everything that a route can name, made by the supervisor."""
    photo_key = str(uuid4())
    supervisor.post("/inspections", json=build_inspection(light, photoKeys=[photo_key]))
    supervisor.put(f"/photos/{photo_key}", files={"file": PHOTO})

    def create_resolved_fault():
        fault_id = supervisor.post("/faults", json=build_fault(light)).json()["id"]
        supervisor.post("/actions", json=build_repair(light, faultId=fault_id, resolvesFault=True))
        return fault_id

    return SimpleNamespace(
        light=light,
        photo_key=photo_key,
        action_id=post_torque(supervisor, light).json()["id"],
        resolved_fault_ids=[create_resolved_fault(), create_resolved_fault()],
        create_resolved_fault=create_resolved_fault,
    )
