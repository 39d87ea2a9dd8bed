from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from flarepath.auth.models import SignInCode
from tests.support.live_server import run_simultaneously
from tests.support.records import get_refusal

EMAIL = "engineer@airport.example"
UNKNOWN_EMAIL = "unknown@airport.example"
WRONG_CODE = "0000000"


@pytest.fixture(autouse=True)
def user(factory, organization):
    return factory.create_user(organization, email=EMAIL)


@pytest.fixture(autouse=True)
def set_start_time(time_machine):
    time_machine.move_to(datetime(2024, 3, 1, tzinfo=UTC), tick=True)


def request_code(client, email=EMAIL):
    return client.post("/auth/start", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def exhaust_codes(client, code_count, email=EMAIL):
    for _ in range(code_count):
        request_code(client, email)
        for _ in range(5):
            verify_code(client, WRONG_CODE, email)


def test_mails_a_six_digit_code_to_the_user(client, smtp_server):
    request_code(client)

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Flarepath <sign-in@flarepath.example>", EMAIL)
    assert message["Subject"] == f"{smtp_server.get_latest_code()} is your Flarepath sign-in code"


def test_mailed_code_signs_the_user_in(client, smtp_server, user):
    request_code(client)

    response = verify_code(client, smtp_server.get_latest_code())

    assert response.json()["user"] == {
        "id": str(user.id),
        "email": EMAIL,
        "displayName": "Demo Engineer",
        "isSupervisor": False,
        "orgId": str(user.organization_id),
    }


def test_ignores_letter_case_and_spaces(client, smtp_server):
    request_code(client, " Engineer@Airport.example ")
    code = smtp_server.get_latest_code()

    assert verify_code(client, f" {code[:3]} {code[3:]}", "ENGINEER@airport.example").status_code == 200


@pytest.mark.parametrize(("email", "expected_message_count"), [(EMAIL, 1), (UNKNOWN_EMAIL, 0)])
def test_answers_known_and_unknown_addresses_alike(client, smtp_server, email, expected_message_count):
    response = request_code(client, email)

    assert (response.status_code, response.json()) == (202, {"expiresInSeconds": 600})
    assert len(smtp_server.messages) == expected_message_count


def test_mails_nothing_to_a_deactivated_user(client, smtp_server, factory, organization):
    factory.create_user(organization, email="former@airport.example", deactivated_at=datetime.now(UTC))

    request_code(client, "former@airport.example")

    assert smtp_server.messages == []


def test_names_the_defect_of_a_malformed_address(client):
    response = request_code(client, "engineer.airport.example")

    assert get_refusal(response) == (422, "invalid_request")
    assert response.json()["message"] == "The e-mail address isn't valid."
    assert response.json()["detail"].endswith("An email address must have an @-sign.")


def test_refuses_an_address_with_a_line_break(client):
    assert get_refusal(request_code(client, f"{EMAIL}\r\nBcc: {UNKNOWN_EMAIL}")) == (422, "invalid_request")


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_refuses_a_wrong_code(client, email):
    request_code(client, email)

    response = verify_code(client, WRONG_CODE, email)

    assert get_refusal(response) == (400, "invalid_code")
    assert response.json()["message"] == "That code is wrong. Check the newest e-mail and try again."


def test_code_works_once(client, smtp_server):
    request_code(client)

    responses = run_simultaneously(
        lambda code: verify_code(client, code), [smtp_server.get_latest_code()] * 5
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client, smtp_server, time_machine, minute_count, expected_status):
    request_code(client)
    time_machine.shift(timedelta(minutes=minute_count))

    assert verify_code(client, smtp_server.get_latest_code()).status_code == expected_status


def test_new_code_supersedes_the_previous_one(client, monkeypatch):
    random_values = iter([111, 222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    request_code(client)
    request_code(client)

    assert [verify_code(client, code).status_code for code in ["000111", "000222"]] == [400, 200]


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_attempts_invalidate_the_code(client, smtp_server, attempt_count, expected_status):
    request_code(client)
    for _ in range(attempt_count):
        verify_code(client, WRONG_CODE)

    assert verify_code(client, smtp_server.get_latest_code()).status_code == expected_status


def test_simultaneous_attempts_share_the_limit(client):
    request_code(client)

    responses = run_simultaneously(lambda code: verify_code(client, code), [WRONG_CODE] * 20)

    assert Counter(response.json()["detail"] for response in responses) == {
        "code does not match the newest code issued for email": 5,
        "code was invalidated by 5 failed attempts": 15,
    }


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_limits_an_address_to_ten_codes_an_hour(client, email):
    responses = [request_code(client, email) for _ in range(11)]

    assert responses[9].status_code == 202
    assert get_refusal(responses[10]) == (429, "too_many_code_requests")
    assert 3500 < int(responses[10].headers["Retry-After"]) <= 3600


def test_signing_in_resets_the_request_limit(client, smtp_server):
    for _ in range(10):
        request_code(client)
    verify_code(client, smtp_server.get_latest_code())

    assert request_code(client).status_code == 202


@pytest.mark.parametrize(("minute_count", "expected_status"), [(55, 429), (60, 202)])
def test_ten_wrong_attempts_lock_an_address_for_an_hour(client, time_machine, minute_count, expected_status):
    exhaust_codes(client, 2)
    time_machine.shift(timedelta(minutes=minute_count))

    assert request_code(client).status_code == expected_status


def test_limits_an_address_to_thirty_wrong_attempts_a_day(client, time_machine):
    for _ in range(3):
        exhaust_codes(client, 2)
        time_machine.shift(timedelta(hours=2))

    assert get_refusal(request_code(client)) == (429, "too_many_attempts")


def test_limits_of_one_address_do_not_affect_another(client):
    exhaust_codes(client, 2, UNKNOWN_EMAIL)

    assert request_code(client).status_code == 202


def test_does_not_store_the_code_as_text(client, smtp_server, session_factory):
    request_code(client)

    with session_factory() as session:
        assert smtp_server.get_latest_code().encode() not in session.scalar(select(SignInCode.code_hash))


def test_stored_hash_is_keyed_by_the_secret(client, smtp_server, start_app):
    request_code(client)

    other_client = start_app(FLAREPATH_SECRET_KEY="x" * 32)

    assert get_refusal(verify_code(other_client, smtp_server.get_latest_code())) == (400, "invalid_code")
