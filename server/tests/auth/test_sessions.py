from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from flarepath.auth.models import AuthSession, SignInCode
from flarepath.jobs import create_scheduler
from flarepath.organizations.models import User
from tests.support.records import get_refusal


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer malformed"}, {"Authorization": "Basic YTpi"}]
)
def test_refuses_a_missing_or_malformed_token(client, headers):
    response = client.get("/auth/me", headers=headers)

    assert get_refusal(response) == (401, "unauthenticated")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_refuses_a_token_signed_with_another_secret(engineer, start_app):
    other_client = start_app(FLAREPATH_SECRET_KEY="x" * 32)

    assert get_refusal(other_client.get("/auth/me", headers=engineer.headers)) == (401, "unauthenticated")


def test_sign_out_revokes_only_its_own_session(engineer, sign_in):
    second_device = sign_in(engineer.user)

    assert engineer.post("/auth/sign-out").status_code == 204
    assert [device.get("/auth/me").status_code for device in (engineer, second_device)] == [401, 200]


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (30, 401)])
def test_session_lasts_thirty_days(engineer, time_machine, day_count, expected_status):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    assert engineer.get("/auth/me").status_code == expected_status


def test_deactivation_applies_to_the_next_request(engineer, session_factory):
    with session_factory.begin() as session:
        session.execute(update(User).values(deactivated_at=func.now()))

    assert get_refusal(engineer.get("/auth/me")) == (401, "unauthenticated")


def test_supervisor_flag_applies_to_the_next_request(engineer, session_factory):
    with session_factory.begin() as session:
        session.execute(update(User).values(is_supervisor=True))

    assert engineer.get("/auth/me").json()["isSupervisor"] is True


@pytest.mark.parametrize(("day_count", "expected_row_counts"), [(0, [1, 1]), (2, [0, 1]), (31, [0, 0])])
def test_scheduled_job_purges_only_expired_codes_and_sessions(
    engineer, session_factory, time_machine, day_count, expected_row_counts
):
    engineer.post("/auth/start", json={"email": engineer.user.email})
    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    for job in create_scheduler(session_factory).get_jobs():
        job.func(*job.args)

    with session_factory() as session:
        row_counts = [session.scalar(select(func.count(model.id))) for model in (SignInCode, AuthSession)]
    assert row_counts == expected_row_counts
