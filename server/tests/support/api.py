"""HTTP clients for the in-process application, one for each kind of caller."""

import copy
import os
import shutil
from contextlib import ExitStack
from pathlib import Path
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from flarepath.app import create_app


@pytest.fixture(scope="session")
def server_variables(database_url, shared_smtp_server, tmp_path_factory):
    return {
        "DATABASE_URL": database_url,
        "FLAREPATH_SECRET_KEY": "0123456789abcdef0123456789abcdef",
        "FLAREPATH_PUBLIC_URL": "https://flarepath.example",
        "FLAREPATH_SMTP_URL": f"smtp://{shared_smtp_server.address}",
        "FLAREPATH_MAIL_FROM": "Flarepath <sign-in@flarepath.example>",
        "FLAREPATH_MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "FLAREPATH_CORS_ORIGINS": "",
    }


@pytest.fixture(scope="session")
def shared_client(server_variables, migrated_engine):
    """Most tests share one application, because a new one compiles its routes and statements again."""
    with patch.dict(os.environ, server_variables):
        app = create_app()
    with TestClient(app) as client:
        yield client


@pytest.fixture
def media_directory(server_variables):
    directory = Path(server_variables["FLAREPATH_MEDIA_DIRECTORY"])
    shutil.rmtree(directory)
    directory.mkdir()
    return directory


@pytest.fixture
def server_environment(server_variables, engine, smtp_server, media_directory, monkeypatch):
    for name, value in server_variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def start_app(server_environment, monkeypatch):
    """Start an application with additional environment variables, and return a client without a token."""
    with ExitStack() as stack:

        def start_app(**variables):
            for name, value in variables.items():
                monkeypatch.setenv(name, value)
            return stack.enter_context(TestClient(create_app()))

        yield start_app


@pytest.fixture
def client(shared_client, server_environment):
    return copy.copy(shared_client)


@pytest.fixture
def sign_in(client, smtp_server):
    """Sign a user in by e-mailed code, and return a client of the same application with their token."""

    def sign_in(user):
        client.post("/auth/start", json={"email": user.email})
        response = client.post(
            "/auth/verify", json={"email": user.email, "code": smtp_server.get_latest_code()}
        )
        user_client = copy.copy(client)
        user_client.user = user
        user_client.token = response.json()["token"]
        user_client.headers = {"Authorization": f"Bearer {user_client.token}"}
        return user_client

    return sign_in


@pytest.fixture
def engineer(sign_in, factory, organization):
    return sign_in(factory.create_user(organization))


@pytest.fixture
def second_engineer(sign_in, factory, organization):
    return sign_in(
        factory.create_user(organization, email="second@airport.example", display_name="Second Engineer")
    )


@pytest.fixture
def supervisor(sign_in, factory, organization):
    return sign_in(
        factory.create_user(
            organization,
            email="supervisor@airport.example",
            display_name="Demo Supervisor",
            is_supervisor=True,
        )
    )


@pytest.fixture
def outsider(sign_in, factory):
    """A supervisor in another organisation."""
    other_organization = factory.create_organization(name="Other Airports", tenant_id="t_other")
    return sign_in(
        factory.create_user(other_organization, email="supervisor@other.example", is_supervisor=True)
    )
