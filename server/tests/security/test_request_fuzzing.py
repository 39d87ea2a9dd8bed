"""Replaces parts of a valid request with hostile values."""

from datetime import date
from itertools import product
from unittest.mock import AsyncMock
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from flarepath.reports.rendering import PackRenderer, render_pack
from flarepath.reports.request import PackFormat, PackRequest, Period
from tests.security.requests import DOCUMENT, OPERATIONS, PHOTO, build_request, send_request

EDGE_TEXTS = [
    *("", " ", "\0", "a\x1b\x7f\u202e\uffff", "%_\\'\"", "<r>&", "=1+1", "𝕏" * 254, "x" * 2000, "x" * 2001),
    *(
        "-1",
        "9" * 30,
        "NaN",
        "00000000-0000-0000-0000-000000000000",
        "2024-02-30",
        "1900-01-01",
        "2999-12-31",
    ),
    *("0001-01-01T00:00:00+23:59", "1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59.999999-23:59"),
    *("9999-12-31T23:59:59-23:59", "2024-03-01T02:00:00+00:00:00.5", "2024-03-01T02:00:00"),
]
EDGE_VALUES = [
    *EDGE_TEXTS,
    *("\ud800", None, True, 0, -1, 2**31, 2**64, 10**400, 5e-324, 1e308, float("nan"), float("-inf")),
    *([], [None], ["\ud800"], {}, {"\0": "pass"}, {"\ud800": "pass"}, {"": "pass"}),
]
STORABLE_VALUES = [
    "<r>=\x1b\x7f\u202e\uffff𝕏",
    "1900-01-01T00:00:00Z",
    "2999-12-31T23:59:59.999999-23:59",
    5e-324,
]
UNSTORABLE_VALUES = ["\0", "\ud800", float("nan"), 10**400]
JSON_VALUES = st.recursive(
    st.sampled_from(EDGE_VALUES) | st.text(st.characters()) | st.floats() | st.integers(),
    lambda values: (
        st.lists(values, max_size=3) | st.dictionaries(st.text(st.characters()), values, max_size=3)
    ),
    max_leaves=4,
)
TEXTS = st.sampled_from(EDGE_TEXTS) | st.text()
MEDIA_TYPES = {route: item.get("requestBody", {}).get("content", {}) for route, item in OPERATIONS.items()}
JSON_ROUTES = [route for route in OPERATIONS if "application/json" in MEDIA_TYPES[route]]
PARAMETER_ROUTES = [route for route, operation in OPERATIONS.items() if "parameters" in operation]


def list_field_references(container):
    """Return (container, key) for every value nested in `container`."""
    if not isinstance(container, dict | list):
        return []
    keys = list(container) if isinstance(container, dict) else range(len(container))
    return [slot for key in keys for slot in [(container, key), *list_field_references(container[key])]]


def add_optional_fields(value, schema):
    """Set each field that `schema` allows and `value` lacks to None, at every level."""
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    for alternative in schema.get("anyOf", []):
        add_optional_fields(value, alternative)
    if isinstance(value, dict):
        for name, field_schema in schema.get("properties", {}).items():
            add_optional_fields(value.setdefault(name), field_schema)
    elif isinstance(value, list):
        for item in value:
            add_optional_fields(item, schema.get("items", {}))


def build_full_request(route, entities):
    request = build_request(route, entities)
    add_optional_fields(request.body, MEDIA_TYPES[route]["application/json"]["schema"])
    if "{fault_id}" in route:
        # A fault accepts one transition, after which no value would reach the database.
        request.path["fault_id"] = entities.create_resolved_fault()
    return request


def send_each_replacement(client, route, entities, values):
    """Send the route's request once for each of its fields with each of `values`."""
    field_count = len(list_field_references(build_full_request(route, entities).body))
    for index, value in product(range(field_count), values):
        request = build_full_request(route, entities)
        container, key = list_field_references(request.body)[index]
        container[key] = value
        assert_no_server_error(send_request(client, request))


def assert_no_server_error(response):
    assert response.status_code < 500
    assert response.is_success or {"code", "message", "detail"} <= response.json().keys()


@pytest.fixture(autouse=True)
def skip_pack_process(monkeypatch):
    monkeypatch.setattr(PackRenderer, "render_pack", AsyncMock(return_value=b""))


@pytest.mark.parametrize("route", JSON_ROUTES)
@given(data=st.data())
def test_no_body_causes_a_server_error(supervisor, entities, route, data):
    request = build_full_request(route, entities)
    references = [*list_field_references(request.body), (request.body, "\ud800"), (vars(request), "body")]
    for index in data.draw(st.lists(st.integers(0, len(references) - 1), min_size=1, max_size=2)):
        container, key = references[index]
        container[key] = data.draw(JSON_VALUES, label=repr(key))

    assert_no_server_error(send_request(supervisor, request))


@pytest.mark.parametrize("route", PARAMETER_ROUTES)
@given(data=st.data(), text=TEXTS)
def test_no_parameter_causes_a_server_error(supervisor, entities, route, data, text):
    request = build_request(route, entities)
    parameter = data.draw(st.sampled_from(OPERATIONS[route]["parameters"]))
    getattr(request, parameter["in"])[parameter["name"]] = (
        text.encode() if parameter["in"] == "header" else text
    )

    assert_no_server_error(send_request(supervisor, request))


@given(token=TEXTS)
def test_no_token_causes_a_server_error(client, token):
    assert client.get("/auth/me", headers={"Authorization": f"Bearer {token}".encode()}).status_code == 401


@given(offset=st.integers(0, len(PHOTO)), patch=st.binary(min_size=1, max_size=4))
def test_no_damaged_photo_causes_a_server_error(supervisor, entities, offset, patch):
    content = PHOTO[:offset] + patch + PHOTO[offset + len(patch) :]

    assert_no_server_error(supervisor.put(f"/photos/{entities.photo_key}", files={"file": content}))


@pytest.mark.parametrize("route", JSON_ROUTES)
def test_unstorable_value_in_any_field_causes_no_server_error(supervisor, entities, route):
    send_each_replacement(supervisor, route, entities, UNSTORABLE_VALUES)


def test_edge_values_that_are_stored_can_be_read_and_reported(supervisor, entities, database_url):
    for route in JSON_ROUTES:
        send_each_replacement(supervisor, route, entities, STORABLE_VALUES)

    read_routes = [route for route in OPERATIONS if route.startswith("GET")]
    assert all(send_request(supervisor, build_request(route, entities)).is_success for route in read_routes)
    period = Period(date(1900, 1, 1), date(2999, 12, 31), ZoneInfo("Pacific/Auckland"))
    files = [
        render_pack(database_url, PackRequest(entities.light.airport_id, period, item)) for item in PackFormat
    ]
    assert [content[:2] for content in files] == [b"%P", b"PK"]
