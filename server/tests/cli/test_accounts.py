import pytest
from sqlalchemy import func, select

from flarepath.organizations.models import Organization, User

CREATE_USER = ("user", "create", "engineer@airport.example", "--name", "Demo Engineer")


def test_organization_create_stores_name_and_tenant_id(run_command, session_factory):
    run_command("organization", "create", "Example Airports", "--tenant-id", "t_1")

    with session_factory() as session:
        organization = session.scalars(select(Organization)).one()
    assert (organization.name, organization.tenant_id) == ("Example Airports", "t_1")


def test_duplicate_tenant_id_is_refused(run_command, organization):
    result = run_command("organization", "create", "Other", "--tenant-id", "t_123")

    assert result.stderr == "Error: an organisation with tenant id 't_123' already exists\n"


def test_user_create_normalises_the_address(run_command, organization, session_factory):
    run_command("user", "create", " Lead@Airport.Example", "--name", "Demo Supervisor", "--supervisor")

    with session_factory() as session:
        user = session.scalars(select(User)).one()
    assert (user.email, user.display_name, user.is_supervisor) == (
        "lead@airport.example",
        "Demo Supervisor",
        True,
    )


def test_duplicate_address_is_refused(run_command, organization):
    run_command(*CREATE_USER)

    assert "engineer@airport.example already exists" in run_command(*CREATE_USER).stderr


def test_user_create_requires_an_organisation(run_command):
    assert "run `flarepath organization create`" in run_command(*CREATE_USER).stderr


def test_tenant_id_is_required_with_several_organisations(run_command, organization, factory):
    factory.create_organization(tenant_id="t_456")

    assert (
        run_command(*CREATE_USER).stderr == "Error: --tenant-id is required: expected one of t_123, t_456\n"
    )


def test_tenant_id_selects_the_organisation(run_command, organization, factory, session_factory):
    other_organization = factory.create_organization(tenant_id="t_456")

    run_command(*CREATE_USER, "--tenant-id", "t_456")

    with session_factory() as session:
        assert session.scalar(select(User.organization_id)) == other_organization.id


@pytest.mark.parametrize(
    ("arguments", "expected_cause"),
    [
        (("organization", "create", " ", "--tenant-id", "t_1"), "the name is empty"),
        (("organization", "create", "Other", "--tenant-id", "t 1"), "'t 1' is not 1 to 64 letters"),
        (("user", "create", "engineer", "--name", "Demo Engineer"), "'engineer' is not an e-mail address"),
        ((*CREATE_USER, "--tenant-id", "t_9"), "--tenant-id 't_9' is unknown"),
    ],
)
def test_invalid_argument_is_refused_with_the_cause(run_command, organization, arguments, expected_cause):
    assert expected_cause in run_command(*arguments).stderr


def test_user_list_shows_names_literally_and_only_one_organisation(run_command, factory, organization):
    factory.create_user(organization, email="b@airport.example", display_name="[red]Łukasz :x:")
    factory.create_user(
        organization, email="a@airport.example", is_supervisor=True, deactivated_at=func.now()
    )
    factory.create_user(factory.create_organization(tenant_id="t_456"))

    lines = run_command("user", "list", "--tenant-id", "t_123").stdout.splitlines()

    assert [line.rstrip() for line in lines] == [
        "E-mail             Name             Role        Status",
        "a@airport.example  Demo Engineer    supervisor  deactivated",
        "b@airport.example  [red]Łukasz :x:  engineer    active",
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_changes"),
    [
        (("--name", "Night Supervisor"), {"displayName": "Night Supervisor"}),
        (("--email", "Night@Airport.example"), {"email": "night@airport.example"}),
        (("--email", "supervisor@airport.example"), {}),
        (("--no-supervisor",), {"isSupervisor": False}),
    ],
)
def test_user_update_changes_only_what_is_passed(run_command, supervisor, arguments, expected_changes):
    user_before = supervisor.get("/auth/me").json()

    assert run_command("user", "update", supervisor.user.email, *arguments).exit_code == 0
    assert supervisor.get("/auth/me").json() == user_before | expected_changes


@pytest.mark.parametrize(
    ("arguments", "expected_cause"),
    [
        (("update", "a@airport.example"), "nothing to update"),
        (("update", "a@airport.example", "--name", ""), "the name is empty"),
        (("update", "a@airport.example", "--email", "b@other.example"), "b@other.example already exists"),
        (("deactivate", "b@other.example"), "Example Airports has no user b@other.example"),
    ],
)
def test_invalid_user_change_is_refused_with_the_cause(
    run_command, factory, organization, arguments, expected_cause
):
    factory.create_user(organization, email="a@airport.example")
    factory.create_user(factory.create_organization(tenant_id="t_456"), email="b@other.example")

    assert expected_cause in run_command("user", *arguments, "--tenant-id", "t_123").stderr


def test_deactivation_signs_out_only_that_user(run_command, engineer, supervisor):
    run_command("user", "deactivate", engineer.user.email)

    assert [client.get("/auth/me").status_code for client in (engineer, supervisor)] == [401, 200]


def test_reactivated_user_signs_in_again_while_old_tokens_stay_revoked(run_command, engineer, sign_in):
    run_command("user", "deactivate", engineer.user.email)
    run_command("user", "reactivate", engineer.user.email)

    assert [client.get("/auth/me").status_code for client in (engineer, sign_in(engineer.user))] == [401, 200]


def test_creating_a_deactivated_user_again_points_to_reactivate(run_command, factory, organization):
    factory.create_user(organization, deactivated_at=func.now())

    assert "flarepath user reactivate" in run_command(*CREATE_USER).stderr
