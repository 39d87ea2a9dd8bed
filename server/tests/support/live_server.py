"""A real `flarepath serve` process, for tests of concurrency, crashes and logging."""

import json
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from threading import Barrier

import httpx2
import pytest
from websockets.sync.client import connect

STARTUP_TIMEOUT_SECONDS = 90
REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture
def live_engineer(engineer):
    with create_live_client(engineer.headers) as client, run_server(client):
        yield client


def create_live_client(headers=None):
    """Return a client for a free loopback port."""
    return httpx2.Client(
        base_url=f"http://127.0.0.1:{find_free_port()}",
        headers=headers,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
        trust_env=False,
    )


@contextmanager
def run_server(client, *, worker_count=2, output=None):
    """Yield a healthy server on the port of `client`. It leads a process group that includes its workers."""
    options = ["--port", str(client.base_url.port), "--workers", str(worker_count)]
    command = [Path(sys.executable).with_name("flarepath"), "serve", *options]
    with subprocess.Popen(command, stdout=output, stderr=output, process_group=0) as process:
        try:
            wait_until_healthy(client, process)
            yield process
        finally:
            process.terminate()


@contextmanager
def open_live_socket(client, airport, token):
    with connect(
        f"ws://127.0.0.1:{client.base_url.port}/airports/{airport.id}/changes", proxy=None, max_queue=None
    ) as websocket:
        websocket.send(json.dumps({"token": token}))
        yield websocket


def run_simultaneously(function, arguments):
    """Call `function` with each argument, on threads that start together, and return the results."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until_healthy(client, process):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        try:
            client.get("/health").raise_for_status()
            return
        except httpx2.TransportError:
            time.sleep(0.05)
    pytest.fail(f"`flarepath serve` did not start: returncode={process.returncode}")


def wait_until(is_satisfied):
    deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"{is_satisfied} was false for {REQUEST_TIMEOUT_SECONDS} s"
        time.sleep(0.02)
