import base64

import pytest

from tests.support.live_server import run_simultaneously
from tests.support.records import get_refusal

CODE_REQUEST = {"email": "engineer@airport.example"}


@pytest.fixture
def client(start_app):
    """A new application, which has not probed the mail server yet."""
    return start_app()


@pytest.fixture(autouse=True)
def user(factory, organization):
    return factory.create_user(organization, **CODE_REQUEST)


@pytest.mark.parametrize("email", ["engineer@airport.example", "unknown@airport.example"])
def test_reports_a_failing_mail_server_for_any_address(client, smtp_server, email):
    smtp_server.replies_by_verb["MAIL"] = "451 local error"

    assert get_refusal(client.post("/auth/start", json={"email": email})) == (503, "mail_unavailable")


def test_requests_during_a_mail_outage_do_not_count_towards_the_limit(client, smtp_server, monkeypatch):
    monkeypatch.setattr("flarepath.mail.PROBE_REUSE_SECONDS", 0)
    smtp_server.replies_by_verb["MAIL"] = "451 local error"
    for _ in range(10):
        client.post("/auth/start", json=CODE_REQUEST)
    del smtp_server.replies_by_verb["MAIL"]

    assert client.post("/auth/start", json=CODE_REQUEST).status_code == 202


def test_logs_a_refused_message_without_its_code(client, smtp_server, caplog):
    smtp_server.replies_by_verb["DATA"] = "554 rejected"

    client.post("/auth/start", json=CODE_REQUEST)

    assert caplog.messages == [
        "Sending mail to engineer@airport.example failed: SMTPDataError(554, b'rejected')"
    ]


def test_logs_in_with_the_percent_decoded_credentials(start_app, smtp_server):
    client = start_app(FLAREPATH_SMTP_URL=f"smtp://relay%40airport.example:p%2Fss@{smtp_server.address}")

    client.post("/auth/start", json=CODE_REQUEST)

    assert (
        base64.b64decode(smtp_server.commands[1].removeprefix("AUTH PLAIN "))
        == b"\0relay@airport.example\0p/ss"
    )


def test_sends_nothing_to_a_remote_server_that_lacks_starttls(start_app, smtp_server, monkeypatch):
    monkeypatch.setattr("flarepath.mail.LOOPBACK_HOSTS", set())
    client = start_app(FLAREPATH_SMTP_URL=f"smtp://relay:password@{smtp_server.address}")

    response = client.post("/auth/start", json=CODE_REQUEST)

    assert get_refusal(response) == (503, "mail_unavailable")
    assert [command.lower() for command in smtp_server.commands] == ["ehlo flarepath.example", "quit"]


def test_smtps_refuses_a_plain_text_server(start_app, smtp_server):
    client = start_app(FLAREPATH_SMTP_URL=f"smtps://{smtp_server.address}")

    assert client.post("/auth/start", json=CODE_REQUEST).json()["detail"] == "SMTP error SSLError"


def test_requests_for_unknown_addresses_share_one_smtp_connection(client, smtp_server, monkeypatch):
    monkeypatch.setattr("flarepath.mail.PROBE_REUSE_SECONDS", 3600)
    bodies = [{"email": f"unknown{index}@airport.example"} for index in range(20)]

    run_simultaneously(lambda body: client.post("/auth/start", json=body), bodies)

    assert [command.lower() for command in smtp_server.commands].count("quit") == 1


def test_reports_a_mail_server_that_defers_recipients(start_app, smtp_server):
    smtp_server.replies_by_verb["RCPT"] = "452 queue full"

    response = start_app().post("/auth/start", json=CODE_REQUEST)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_redacts_a_code_that_the_mail_server_quotes(client, smtp_server, caplog, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 123456)
    smtp_server.replies_by_verb["DATA"] = "554 subject 123456 looks like spam"

    client.post("/auth/start", json=CODE_REQUEST)

    assert "subject [redacted] looks like spam" in caplog.text
