import re

from tests.security.requests import OPERATIONS, build_request, send_request
from tests.support.live_server import create_live_client, open_live_socket, run_server, wait_until


def test_token_in_a_url_is_not_accepted(client, engineer):
    response = client.get("/auth/me", params={"token": engineer.token, "access_token": engineer.token})

    assert response.status_code == 401


def test_no_route_takes_a_token_or_code_in_its_url():
    names = {
        item["name"].lower() for operation in OPERATIONS.values() for item in operation.get("parameters", [])
    }

    assert [name for name in names if "token" in name or "code" in name] == []


def test_server_output_has_no_token_or_code(
    supervisor, entities, airport, smtp_server, server_variables, terminate_connections, tmp_path
):
    log_path = tmp_path / "server.log"
    client = create_live_client(supervisor.headers)
    with log_path.open("w") as log, client, run_server(client, worker_count=1, output=log):
        smtp_server.reset_state()
        client.post("/auth/start", json={"email": supervisor.user.email})
        wait_until(lambda: smtp_server.messages)
        code = smtp_server.get_latest_code()
        client.post("/auth/verify", json={"email": "malformed", "code": code})
        token = client.post("/auth/verify", json={"email": supervisor.user.email, "code": code}).json()[
            "token"
        ]
        with open_live_socket(client, airport, token) as websocket:
            websocket.recv()
            terminate_connections()
            for route in OPERATIONS:
                send_request(client, build_request(route, entities))

    output = log_path.read_text()
    secrets = [token, supervisor.token, server_variables["FLAREPATH_SECRET_KEY"]]
    assert "LISTEN failed" in output
    assert [secret for secret in secrets if secret in output] == []
    assert not re.search(rf"\b{code}\b", output)
