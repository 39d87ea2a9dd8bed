"""Administration of organisations and users, for the `flarepath` command."""

from sqlalchemy import select
from sqlalchemy.orm import Session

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
    if session.scalar(select(User).filter_by(email=email)):
        raise CommandError(f"a user with the address {email} already exists")
    user = User(
        organization_id=organization.id, email=email, display_name=display_name, is_supervisor=is_supervisor
    )
    session.add(user)
    session.flush()
    return user
