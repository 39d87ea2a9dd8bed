import pytest

from tests.support.records import build_torque, post_batch

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODIES = {
    "nesting": (b"[" * 17 + b"]" * 17, "16 levels of nesting"),
    "nesting_after_an_escaped_backslash": (rb'["\\",' + b"[" * 16 + b"]" * 17, "16 levels of nesting"),
    "numbers": (b"[" + b"0," * 50_000 + b"0]", "50000 JSON values"),
    "strings": (b"[" + b'"",' * 1_000_000 + b"0]", "50000 JSON values"),
    "undeclared_length": (iter([b" " * 6_000_000]), "5242880 bytes"),
}


@pytest.mark.parametrize(("content", "limit"), OVERSIZED_BODIES.values(), ids=OVERSIZED_BODIES)
def test_body_past_a_limit_is_refused(client, content, limit):
    response = client.post("/auth/start", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["detail"]) == (413, f"body exceeds {limit}")


def test_declared_length_is_refused_without_waiting_for_the_body(client):
    response = client.post("/auth/start", content=b"{}", headers=JSON_HEADERS | {"Content-Length": "5242881"})

    assert response.status_code == 413


def test_largest_batch_fits_whatever_its_notes_contain(engineer, light):
    items = [build_torque(light, note='[{,"\\' * 400) for _ in range(500)]

    assert {item["status"] for item in post_batch(engineer, items)} == {201}
