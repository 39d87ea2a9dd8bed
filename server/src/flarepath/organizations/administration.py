"""Administration of organisations and users, for the `flarepath` command."""

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from flarepath.auth.models import AuthSession
from flarepath.errors import CommandError
from flarepath.organizations.models import Organization, User


def create_organization(session: Session, *, name: str, tenant_id: str) -> Organization:
    if session.scalar(select(Organization).filter_by(tenant_id=tenant_id)):
        raise CommandError(f"an organisation with tenant id {tenant_id!r} already exists")
    organization = Organization(name=name, tenant_id=tenant_id)
    session.add(organization)
    session.flush()
    return organization


def get_organization(session: Session, *, tenant_id: str | None) -> Organization:
    """Return the organisation with `tenant_id`, or the only organisation if `tenant_id` is None."""
    organizations = {item.tenant_id: item for item in session.scalars(select(Organization))}
    if not organizations:
        raise CommandError("no organisation exists: run `flarepath organization create`")
    if tenant_id is None and len(organizations) == 1:
        return next(iter(organizations.values()))
    if tenant_id not in organizations:
        cause = "is required" if tenant_id is None else f"{tenant_id!r} is unknown"
        raise CommandError(f"--tenant-id {cause}: expected one of {', '.join(sorted(organizations))}")
    return organizations[tenant_id]


def create_user(
    session: Session, *, organization: Organization, email: str, display_name: str, is_supervisor: bool
) -> User:
    """Create a user. `email` must be a result of `normalize_email`."""
    _check_email_unused(session, email)
    user = User(
        organization_id=organization.id, email=email, display_name=display_name, is_supervisor=is_supervisor
    )
    session.add(user)
    session.flush()
    return user


def list_users(session: Session, *, organization: Organization) -> list[User]:
    return list(session.scalars(select(User).filter_by(organization_id=organization.id).order_by(User.email)))


def get_user(session: Session, *, organization: Organization, email: str) -> User:
    user = session.scalar(select(User).filter_by(organization_id=organization.id, email=email))
    if user is None:
        raise CommandError(f"{organization.name} has no user {email}: see `flarepath user list`")
    return user


def update_user(
    session: Session, *, user: User, email: str | None, display_name: str | None, is_supervisor: bool | None
) -> None:
    """Set the values that are not None."""
    if email is not None and email != user.email:
        _check_email_unused(session, email)
        user.email = email
    if display_name is not None:
        user.display_name = display_name
    if is_supervisor is not None:
        user.is_supervisor = is_supervisor


def deactivate_user(session: Session, *, user: User) -> None:
    user.deactivated_at = user.deactivated_at or func.now()
    # Otherwise reactivation would revive the token on a lost phone.
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def _check_email_unused(session: Session, email: str) -> None:
    if user := session.scalar(select(User).filter_by(email=email)):
        hint = " and is deactivated: see `flarepath user reactivate`" if user.deactivated_at else ""
        raise CommandError(f"a user with the address {email} already exists{hint}")
