from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from flarepath.errors import ErrorCode
from flarepath.timestamps import format_timestamp, get_current_timestamp

# Fits a full batch in which every note has the maximum length.
MAX_BODY_BYTES = 5 * 1024 * 1024
GZIP_LEVEL = 2
CORS_MAX_AGE_SECONDS = 7200


def wrap_in_middleware(app: ASGIApp, *, cors_origins: list[str]) -> ASGIApp:
    """Wrap from outside, because responses with status 500 bypass `FastAPI.add_middleware`."""
    app = _add_common_headers(GZipMiddleware(_limit_body_size(app), compresslevel=GZIP_LEVEL))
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


def _limit_body_size(app: ASGIApp) -> ASGIApp:
    """Unlike Starlette's RequestBodyLimitMiddleware, this leaves the response to the error handlers."""

    async def call_app(scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(ErrorCode.BODY_TOO_LARGE.status, f"body exceeds {MAX_BODY_BYTES} bytes")
            return message

        await app(scope, receive_within_limit, send)

    return call_app
