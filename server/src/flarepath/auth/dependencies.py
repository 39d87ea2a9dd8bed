from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from flarepath.api.dependencies import Database, Settings
from flarepath.auth.sessions import AuthenticatedUser, authenticate_token
from flarepath.errors import ApiError, ErrorCode

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: _Credentials) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def authenticate_request(token: BearerToken, database: Database, settings: Settings) -> AuthenticatedUser:
    with database.begin() as session:
        return authenticate_token(session, token=token, secret_key=settings.secret_key)


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_request)]
