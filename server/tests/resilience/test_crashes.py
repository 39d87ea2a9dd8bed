"""Crashes the server or its database while several clients upload torques."""

import json
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from functools import partial
from threading import Event
from types import SimpleNamespace

import httpx2
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from flarepath.actions.models import Action
from flarepath.auth.sessions import create_session_token
from flarepath.database import create_database_engine, create_session_factory
from flarepath.migrator import upgrade_database
from tests.resilience.cluster import run_cluster
from tests.support.live_server import (
    REQUEST_TIMEOUT_SECONDS,
    create_live_client,
    open_live_socket,
    run_server,
    wait_until,
)
from tests.support.records import build_torque, post_torque

WRITER_COUNT = 8


@pytest.fixture
def cluster(server_environment, monkeypatch):
    with run_cluster() as cluster:
        monkeypatch.setenv("DATABASE_URL", cluster.url)
        yield cluster


@pytest.fixture
def session_factory(cluster):
    engine = create_database_engine(cluster.url)
    upgrade_database(engine)
    yield create_session_factory(engine)
    engine.dispose()


@pytest.fixture
def token(session_factory, factory, organization, server_variables):
    user, secret_key = factory.create_user(organization), SecretStr(server_variables["FLAREPATH_SECRET_KEY"])
    with session_factory.begin() as session:
        return create_session_token(session, user_id=user.id, secret_key=secret_key)


@pytest.fixture
def client(token):
    with create_live_client({"Authorization": f"Bearer {token}"}) as client:
        yield client


@contextmanager
def run_writers(client, light):
    """Upload until the block ends. As on a phone, a torque is sent again until it is acknowledged."""
    results, is_stopping = SimpleNamespace(acknowledged_ids=[], failures=[]), Event()

    def send_torque(torque):
        try:
            response = client.post("/actions", json=torque)
        except httpx2.TransportError:
            results.failures.append("no reply")
            return False
        if not response.is_success:
            results.failures.append((response.status_code, response.json()["code"]))
        return response.is_success

    def upload_torques():
        while not is_stopping.is_set():
            torque = build_torque(light)
            wait_until(partial(send_torque, torque))
            results.acknowledged_ids.append(torque["id"])

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(upload_torques) for _ in range(WRITER_COUNT)]
        try:
            yield results
        finally:
            is_stopping.set()
    for future in futures:
        future.result()


def wait_for_uploads(results):
    expected_count = len(results.acknowledged_ids) + 50
    wait_until(lambda: len(results.acknowledged_ids) >= expected_count)


def list_stored_ids(session_factory):
    with session_factory() as session:
        return sorted(map(str, session.scalars(select(Action.id))))


def wait_for_pushed_change(websocket, client, light, results):
    """Record a torque, and receive messages until one carries the light as of that torque or later."""
    torque = post_torque(client, light).json()
    results.acknowledged_ids.append(torque["id"])
    changed_at = torque["light"]["updatedAt"]

    def is_change_received():
        message = json.loads(websocket.recv(REQUEST_TIMEOUT_SECONDS))
        return any(row["updatedAt"] >= changed_at for row in message.get("changes", {}).get("lights", []))

    wait_until(is_change_received)


def test_killed_server_loses_no_record_and_pushes_changes_again(
    client, token, airport, light, session_factory
):
    with ExitStack() as servers:
        process = servers.enter_context(run_server(client))
        with run_writers(client, light) as results:
            wait_for_uploads(results)
            os.killpg(process.pid, signal.SIGKILL)
            servers.enter_context(run_server(client))
            wait_for_uploads(results)
            with open_live_socket(client, airport, token) as websocket:
                wait_for_pushed_change(websocket, client, light, results)

    assert set(results.failures) == {"no reply"}
    assert list_stored_ids(session_factory) == sorted(results.acknowledged_ids)


def test_database_crash_loses_no_record_and_no_open_socket(
    client, token, airport, light, cluster, session_factory
):
    with (
        run_server(client),
        run_writers(client, light) as results,
        open_live_socket(client, airport, token) as websocket,
    ):
        wait_for_pushed_change(websocket, client, light, results)
        wait_for_uploads(results)
        cluster.crash()
        cluster.start()
        wait_for_uploads(results)
        # The listener's catch-up on reconnecting can deliver the first change. The second needs LISTEN.
        wait_for_pushed_change(websocket, client, light, results)
        wait_for_pushed_change(websocket, client, light, results)

    assert set(results.failures) == {(503, "database_unavailable")}
    assert list_stored_ids(session_factory) == sorted(results.acknowledged_ids)
