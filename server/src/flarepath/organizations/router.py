from fastapi import APIRouter
from sqlalchemy import select

from flarepath.api.dependencies import Database
from flarepath.auth.dependencies import CurrentUser
from flarepath.auth.sessions import require_supervisor
from flarepath.organizations.models import User
from flarepath.organizations.schemas import UserList, UserSummary

router = APIRouter(tags=["users"])


@router.get("/users")
def list_users(user: CurrentUser, database: Database) -> UserList:
    """List the organisation's users, including deactivated ones, whose records remain. Supervisors only."""
    require_supervisor(user)
    statement = select(User).filter_by(organization_id=user.organization_id).order_by(User.display_name)
    with database.begin() as session:
        members = session.scalars(statement)
        return UserList(
            items=[UserSummary.model_validate(member, from_attributes=True) for member in members]
        )
