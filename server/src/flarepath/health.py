from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from flarepath.api.dependencies import Database
from flarepath.api.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(database: Database) -> Health:
    """Return 200 if the database answers, and 503 otherwise."""
    with database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
