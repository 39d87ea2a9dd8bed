from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks
from fastapi.concurrency import run_in_threadpool

from flarepath.api.dependencies import Database, MailProbe, Settings
from flarepath.auth.code_mail import mail_code
from flarepath.auth.codes import CODE_LIFETIME, issue_code, redeem_code
from flarepath.auth.dependencies import CurrentUser
from flarepath.auth.schemas import CodeReply, CodeRequest, SignInReply, SignInRequest, User
from flarepath.auth.sessions import create_session_token, find_active_user, revoke_session
from flarepath.errors import ApiError, ErrorCode

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/start", status_code=HTTPStatus.ACCEPTED)
async def request_code(
    request: CodeRequest,
    database: Database,
    settings: Settings,
    mail_probe: MailProbe,
    background_tasks: BackgroundTasks,
) -> CodeReply:
    """E-mail a sign-in code. Neither the reply nor its timing reveals whether the address has a user."""
    # First, so that an outage neither supersedes a delivered code nor counts towards the limit.
    await mail_probe.check_availability()
    code = await run_in_threadpool(issue_code, database, email=request.email, secret_key=settings.secret_key)
    background_tasks.add_task(mail_code, database, settings, email=request.email, code=code)
    return CodeReply(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post("/verify")
def verify_code(request: SignInRequest, database: Database, settings: Settings) -> SignInReply:
    """Exchange the address's newest code for a session token."""
    redeem_code(database, email=request.email, code=request.code, secret_key=settings.secret_key)
    with database.begin() as session:
        user = find_active_user(session, email=request.email)
        if user is None:
            raise ApiError(
                ErrorCode.INVALID_CODE,
                "email has no active user",
                message="This account isn't active. Ask your administrator.",
            )
        token = create_session_token(session, user_id=user.id, secret_key=settings.secret_key)
    return SignInReply(token=token, user=User.model_validate(user, from_attributes=True))


@router.get("/me")
async def get_current_user(user: CurrentUser) -> User:
    return User.model_validate(user, from_attributes=True)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def revoke_current_session(user: CurrentUser, database: Database) -> None:
    with database.begin() as session:
        revoke_session(session, auth_session_id=user.auth_session_id)
