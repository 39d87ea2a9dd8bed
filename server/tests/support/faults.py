from tests.support.records import build_fault, build_record, build_repair

EVENT_TYPES_BY_STATUS = {
    "open": [],
    "in_progress": ["progressed"],
    "resolved": ["resolved"],
    "closed": ["resolved", "closed"],
}


def create_fault(client, light, status="open", **fields):
    """Report a fault, advance it to `status`, and return its id."""
    fault_id = client.post("/faults", json=build_fault(light, **fields)).raise_for_status().json()["id"]
    for event_type in EVENT_TYPES_BY_STATUS[status]:
        post_event(client, light, fault_id, event_type).raise_for_status()
    return fault_id


def post_event(client, light, fault_id, event_type, **fields):
    """Upload the record that asks for an event of `event_type`."""
    if event_type in {"progressed", "resolved"}:
        body = build_repair(light, faultId=fault_id, resolvesFault=event_type == "resolved", **fields)
        return client.post("/actions", json=body)
    route = {"closed": "close", "reopened": "reopen"}[event_type]
    return client.post(f"/faults/{fault_id}/{route}", json=build_record(**fields))


def fetch_fault_page(client, airport_id, **query):
    return client.get(f"/airports/{airport_id}/faults", params=query).raise_for_status().json()


def fetch_only_fault(client, light):
    [fault] = fetch_fault_page(client, light.airport_id)["items"]
    return fault
