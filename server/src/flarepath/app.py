"""Assembles the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from flarepath.actions.router import router as actions_router
from flarepath.airports.router import router as airports_router
from flarepath.api.error_handlers import add_error_handlers
from flarepath.api.middleware import wrap_in_middleware
from flarepath.api.schemas import Error
from flarepath.auth.router import router as auth_router
from flarepath.changes.broadcaster import Broadcaster
from flarepath.changes.listener import listen_for_changes
from flarepath.changes.router import router as changes_router
from flarepath.database import create_database_engine, create_session_factory
from flarepath.exemptions.router import router as exemptions_router
from flarepath.faults.router import router as faults_router
from flarepath.health import router as health_router
from flarepath.history.router import router as history_router
from flarepath.inspections.router import router as inspections_router
from flarepath.jobs import create_scheduler
from flarepath.lights.router import router as lights_router
from flarepath.mail import MailServerProbe
from flarepath.maps.router import router as maps_router
from flarepath.organizations.router import router as organizations_router
from flarepath.photos.router import router as photos_router
from flarepath.reports.rendering import PackRenderer
from flarepath.reports.router import router as reports_router
from flarepath.rounds.router import router as rounds_router
from flarepath.settings import ServerSettings, load_settings
from flarepath.voids.router import router as voids_router

ROUTERS = [
    auth_router,
    airports_router,
    lights_router,
    maps_router,
    actions_router,
    exemptions_router,
    faults_router,
    inspections_router,
    rounds_router,
    photos_router,
    organizations_router,
    history_router,
    reports_router,
    voids_router,
    changes_router,
    health_router,
]


def create_app() -> ASGIApp:
    """Build the application that uvicorn serves, with settings from the environment."""
    settings = load_settings(ServerSettings)
    api = create_api()
    api.state.settings = settings
    return wrap_in_middleware(api, cors_origins=settings.cors_origins)


def create_api() -> FastAPI:
    """Build the routes. This needs no settings, so the OpenAPI document can be generated without any."""
    api = FastAPI(
        title="Flarepath",
        version=version("flarepath"),
        lifespan=_open_resources,
        responses={"default": {"model": Error, "description": "The request failed."}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Both pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


@asynccontextmanager
async def _open_resources(api: FastAPI) -> AsyncIterator[dict[str, object]]:
    settings: ServerSettings = api.state.settings
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    broadcaster = Broadcaster(session_factory)
    listener_task = asyncio.create_task(listen_for_changes(engine.url, broadcaster.announce_change))
    scheduler = create_scheduler(session_factory)
    scheduler.start()
    try:
        yield {
            "settings": settings,
            "session_factory": session_factory,
            "broadcaster": broadcaster,
            "mail_probe": MailServerProbe(settings),
            "pack_renderer": PackRenderer(settings.database_url),
        }
    finally:
        scheduler.shutdown()
        listener_task.cancel()
        await asyncio.wait([listener_task])
        engine.dispose()
