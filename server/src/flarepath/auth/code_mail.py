from datetime import timedelta

from fastapi.concurrency import run_in_threadpool

from flarepath.auth.codes import CODE_LIFETIME
from flarepath.auth.sessions import find_active_user
from flarepath.database import SessionFactory
from flarepath.mail import send_mail
from flarepath.settings import ServerSettings

_SUBJECT = "{code} is your Flarepath sign-in code"
_BODY = """\
Enter this code in the Flarepath app to sign in:

{code}

It works once and expires in {minute_count} minutes.
If you didn't ask for it, you can ignore this e-mail.
"""


async def mail_code(database: SessionFactory, settings: ServerSettings, *, email: str, code: str) -> None:
    """Send `code` if `email` belongs to an active user."""
    if await run_in_threadpool(_has_active_user, database, email):
        body = _BODY.format(code=code, minute_count=CODE_LIFETIME // timedelta(minutes=1))
        await send_mail(settings, recipient=email, subject=_SUBJECT.format(code=code), body=body, secret=code)


def _has_active_user(database: SessionFactory, email: str) -> bool:
    with database.begin() as session:
        return find_active_user(session, email=email) is not None
