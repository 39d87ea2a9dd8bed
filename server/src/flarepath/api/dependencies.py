"""Access to the resources that the application's lifespan opens. `async` avoids a thread switch."""

from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from flarepath.database import SessionFactory
from flarepath.mail import MailServerProbe
from flarepath.settings import ServerSettings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return cast(SessionFactory, connection.state.session_factory)


async def get_settings(connection: HTTPConnection) -> ServerSettings:
    return cast(ServerSettings, connection.state.settings)


async def get_mail_probe(connection: HTTPConnection) -> MailServerProbe:
    return cast(MailServerProbe, connection.state.mail_probe)


Database = Annotated[SessionFactory, Depends(get_session_factory)]
Settings = Annotated[ServerSettings, Depends(get_settings)]
MailProbe = Annotated[MailServerProbe, Depends(get_mail_probe)]
