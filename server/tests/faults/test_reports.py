from datetime import UTC, datetime, timedelta

from flarepath.faults.schemas import FaultPage
from tests.support.contract import parametrize_contract_cases
from tests.support.faults import create_fault, fetch_fault_page, fetch_only_fault, post_event
from tests.support.records import build_fault, fetch_light, fetch_light_page, format_hour, get_refusal


def get_ids(page):
    return [fault["id"] for fault in page["items"]]


def test_report_opens_the_fault_under_its_author(engineer, light):
    reply = engineer.post("/faults", json=build_fault(light, status="closed")).json()

    assert (reply["status"], reply["reportedByName"]) == ("open", "Demo Engineer")
    assert [(event["id"], event["type"]) for event in reply["events"]] == [(reply["id"], "reported")]


def test_reply_holds_the_fault_and_light_of_the_feeds(engineer, light):
    reply = engineer.post("/faults", json=build_fault(light)).json()

    assert (reply["fault"], reply["light"]) == (
        fetch_only_fault(engineer, light),
        fetch_light(engineer, light),
    )


def test_accepts_reported_at_for_created_at(engineer, light):
    body = build_fault(light, reportedAt=format_hour(5))
    del body["createdAt"]

    assert engineer.post("/faults", json=body).json()["reportedAt"] == "2024-03-01T05:00:00.000Z"


@parametrize_contract_cases("fault-state.json")
def test_worst_unresolved_fault_sets_the_lights_state(supervisor, light, case):
    for status in case["statuses"]:
        create_fault(supervisor, light, status)

    assert fetch_light(supervisor, light)["faultState"] == case["expected"]


def test_light_feed_carries_only_the_faulty_light(engineer, factory, airport, light):
    factory.create_light(airport, "RCL-002")
    cursor = fetch_light_page(engineer, airport.id)["cursor"]

    create_fault(engineer, light)

    changed_lights = fetch_light_page(engineer, airport.id, since=cursor)["items"]
    assert [(item["code"], item["faultState"]) for item in changed_lights] == [("RCL-001", "open")]


def test_page_matches_its_published_schema(engineer, airport, light):
    create_fault(engineer, light, "resolved")

    page = fetch_fault_page(engineer, airport.id)

    assert FaultPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_each_fault_has_only_its_own_light_and_events(engineer, factory, airport, light):
    create_fault(engineer, light, "resolved")
    create_fault(engineer, factory.create_light(airport, "RCL-002"))

    faults = fetch_fault_page(engineer, airport.id)["items"]

    assert [(fault["lightCode"], fault["status"], len(fault["events"])) for fault in faults] == [
        ("RCL-001", "resolved", 2),
        ("RCL-002", "open", 1),
    ]


def test_poll_returns_only_the_changed_fault_even_for_an_old_close(supervisor, airport, light):
    fault_id = create_fault(supervisor, light, "resolved")
    create_fault(supervisor, light)
    cursor = fetch_fault_page(supervisor, airport.id)["cursor"]

    post_event(supervisor, light, fault_id, "closed")

    assert get_ids(fetch_fault_page(supervisor, airport.id, since=cursor)) == [fault_id]


def test_first_download_omits_only_faults_closed_over_a_year_ago(supervisor, airport, light):
    resolved_id, recent_id, old_id = (create_fault(supervisor, light, "resolved") for _ in range(3))
    for fault_id, day_count in [(recent_id, 360), (old_id, 370)]:
        closed_at = datetime.now(UTC) - timedelta(days=day_count)
        post_event(supervisor, light, fault_id, "closed", createdAt=closed_at.isoformat())

    assert get_ids(fetch_fault_page(supervisor, airport.id)) == [resolved_id, recent_id]


def test_feed_refuses_another_organizations_airport(outsider, airport):
    assert get_refusal(outsider.get(f"/airports/{airport.id}/faults")) == (404, "airport_not_found")
