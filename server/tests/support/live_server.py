"""A real `flarepath serve` process with two workers, for tests of concurrency."""

import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from threading import Barrier

import httpx2
import pytest

STARTUP_TIMEOUT_SECONDS = 90
REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture
def live_engineer(engineer):
    port = find_free_port()
    command = [Path(sys.executable).with_name("flarepath"), "serve", "--port", str(port), "--workers", "2"]
    client = httpx2.Client(
        base_url=f"http://127.0.0.1:{port}",
        headers=engineer.headers,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
        trust_env=False,
    )
    with subprocess.Popen(command) as process, client:
        try:
            wait_until_healthy(client, process)
            yield client
        finally:
            process.terminate()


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
        except httpx2.ConnectError:
            time.sleep(0.05)
    pytest.fail(f"`flarepath serve` did not start: returncode={process.returncode}")
