"""Request bodies, and readers of the state that uploading them produces."""

from uuid import uuid4


def build_torque(light, **fields):
    return {
        "id": str(uuid4()),
        "lightId": str(light.id),
        "type": "torque",
        "torqueNm": 41,
        "boltsChecked": 6,
        "note": "",
        "createdAt": "2024-03-01T02:00:00.000Z",
        **fields,
    }


def post_torque(client, light, **fields):
    return client.post("/actions", json=build_torque(light, **fields))


def post_batch(client, items):
    return client.post("/actions/batch", json={"items": items}).json()["items"]


def fetch_light_page(client, airport_id, **query):
    return client.get(f"/airports/{airport_id}/lights", params=query).raise_for_status().json()


def fetch_light(client, light):
    return next(
        item for item in fetch_light_page(client, light.airport_id)["items"] if item["id"] == str(light.id)
    )


def fetch_history(client, light):
    return client.get(f"/lights/{light.id}/history").json()["items"]


def get_refusal(response):
    return response.status_code, response.json()["code"]
