from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from flarepath.api.body_limits import limit_request_body
from flarepath.timestamps import format_timestamp, get_current_timestamp

GZIP_LEVEL = 2
CORS_MAX_AGE_SECONDS = 7200


def wrap_in_middleware(app: ASGIApp, *, cors_origins: list[str]) -> ASGIApp:
    """Wrap from outside, because responses with status 500 bypass `FastAPI.add_middleware`."""
    app = _add_common_headers(GZipMiddleware(limit_request_body(app), compresslevel=GZIP_LEVEL))
    if not cors_origins:
        return app
    return CORSMiddleware(
        app,
        allow_origins=cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After", "X-Server-Time"],
        max_age=CORS_MAX_AGE_SECONDS,
    )


def _add_common_headers(app: ASGIApp) -> ASGIApp:
    async def call_app(scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["X-Server-Time"] = format_timestamp(get_current_timestamp())
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await app(scope, receive, send_with_headers)

    return call_app
