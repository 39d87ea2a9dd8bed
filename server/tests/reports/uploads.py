"""Uploads that fail the test if the server refuses them."""

from tests.support.records import build_fault, build_record, build_repair, build_torque, format_hour


def upload_record(client, path, body):
    return client.post(path, json=body).raise_for_status().json()


def upload_torque(client, light, **fields):
    return upload_record(client, "/actions", build_torque(light, **fields))


def upload_void(client, action, **fields):
    body = build_record(recordKind="action", recordId=action["id"], reason="Wrong light") | fields
    return upload_record(client, "/record-voids", body)


def upload_repaired_fault(client, light, *, reported_at, resolved_at):
    """Return the resolving action."""
    fault = upload_record(client, "/faults", build_fault(light, createdAt=reported_at))
    return upload_record(
        client,
        "/actions",
        build_repair(light, faultId=fault["id"], resolvesFault=True, createdAt=resolved_at),
    )


def upload_round(client, airport, *, checked=(), unchecked=(), **fields):
    coverage = [
        {"surfaceDesignator": name, "lightCount": 1, "checkedAt": format_hour(1) if name in checked else None}
        for name in (*checked, *unchecked)
    ]
    body = build_record(airportId=str(airport.id), startedAt=format_hour(1), coverage=coverage) | fields
    return upload_record(client, "/inspection-rounds", body)
