"""A valid request for every operation in the OpenAPI document."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import quote

from tests.support.photos import create_noise_jpeg
from tests.support.records import build_fault, build_inspection, build_record, build_torque, format_hour

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
# Signing out comes last, because it revokes the caller's token.
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path in sorted(DOCUMENT["paths"], key=lambda path: path == "/auth/sign-out")
    for method, operation in DOCUMENT["paths"][path].items()
}
PHOTO = create_noise_jpeg(8)

_REQUIRED_QUERY_VALUES = {"from": "2024-03-01", "to": "2024-03-31", "format": "xlsx"}
_BODY_BUILDERS = {
    "POST /auth/start": lambda _: {"email": "nobody@airport.example"},
    "POST /auth/verify": lambda _: {"email": "nobody@airport.example", "code": "wrong"},
    "POST /actions": lambda entities: build_torque(entities.light),
    "POST /actions/batch": lambda entities: {"items": [build_torque(entities.light)]},
    "POST /lights/{light_id}/torque-exemptions": lambda _: build_record(torqueNever=True, note="Bonded"),
    "POST /faults": lambda entities: build_fault(entities.light),
    "POST /faults/{fault_id}/close": lambda _: build_record(),
    "POST /faults/{fault_id}/reopen": lambda _: build_record(),
    "POST /inspections": lambda entities: build_inspection(entities.light),
    "POST /inspection-rounds": lambda entities: build_record(
        airportId=str(entities.light.airport_id),
        startedAt=format_hour(1),
        coverage=[
            {"surfaceDesignator": "A", "lightingSystem": "papi", "lightCount": 4, "checkedAt": format_hour(1)}
        ],
    ),
    "POST /record-voids": lambda entities: build_record(
        recordKind="action", recordId=entities.action_id, reason="Wrong light"
    ),
}


@dataclass
class Request:
    method: str
    template: str
    path: dict
    query: dict
    header: dict = field(default_factory=dict)
    body: object = None
    files: dict | None = None


def build_request(route, entities):
    """A route with a JSON body needs an entry in _BODY_BUILDERS."""
    operation = OPERATIONS[route]
    path_values = {
        "airport_id": entities.light.airport_id,
        "light_id": entities.light.id,
        "fault_id": entities.resolved_fault_ids[route.endswith("/close")],
        "key": entities.photo_key,
        **dict.fromkeys("zxy", 0),
    }
    names = [
        item["name"] for item in operation.get("parameters", []) if item["in"] == "query" and item["required"]
    ]
    request = Request(*route.split(), path_values, {name: _REQUIRED_QUERY_VALUES[name] for name in names})
    media_types = operation.get("requestBody", {}).get("content", {})
    if "application/json" in media_types:
        request.body = _BODY_BUILDERS[route](entities)
    elif media_types:
        request.files = {"file": PHOTO}
    return request


def send_request(client, request):
    """The body is serialised here, because the client refuses NaN and unpaired surrogates."""
    url = request.template.format_map({name: quote(str(value)) for name, value in request.path.items()})
    content = None if request.body is None else json.dumps(request.body)
    headers = request.header | ({"Content-Type": "application/json"} if content else {})
    return client.request(
        request.method, url, params=request.query, headers=headers, content=content, files=request.files
    )
