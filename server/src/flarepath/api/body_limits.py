"""Refuses an oversized body before FastAPI parses it, on the event loop and before authentication."""

from itertools import accumulate

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from flarepath.errors import ErrorCode

# Fits a full batch in which every note has the maximum length.
MAX_BODY_BYTES = 5 * 1024 * 1024
MAX_JSON_DEPTH = 16
MAX_JSON_VALUE_COUNT = 50_000

_BRACES_TO_BRACKETS = bytes.maketrans(b"{}", b"[]")
_NON_BRACKETS = bytes(set(range(256)) - set(b"[]{}"))


def limit_request_body(app: ASGIApp) -> ASGIApp:
    """Unlike Starlette's RequestBodyLimitMiddleware, this leaves the response to the error handlers."""

    async def call_app(scope: Scope, receive: Receive, send: Send) -> None:
        body = bytearray()

        async def receive_within_limits() -> Message:
            headers = Headers(scope=scope)
            _check_size(int(headers.get("Content-Length", 0)), MAX_BODY_BYTES, "bytes")
            message = await receive()
            body.extend(message.get("body", b""))
            _check_size(len(body), MAX_BODY_BYTES, "bytes")
            is_last_chunk = message["type"] == "http.request" and not message.get("more_body")
            if is_last_chunk and "json" in headers.get("Content-Type", "json").lower():
                _check_json_structure(bytes(body))
            return message

        await app(scope, receive_within_limits if scope["type"] == "http" else receive, send)

    return call_app


def _check_json_structure(body: bytes) -> None:
    """Count the punctuation outside strings, which takes a fraction of the time and memory of parsing."""
    unescaped_body = body.replace(b"\\\\", b"").replace(b'\\"', b"")
    # A member has at most four quotation marks.
    _check_size(unescaped_body.count(b'"') // 4, MAX_JSON_VALUE_COUNT, "JSON values")
    structure = b"".join(unescaped_body.split(b'"')[::2])
    brackets = structure.translate(_BRACES_TO_BRACKETS, _NON_BRACKETS)
    _check_size(structure.count(b",") + len(brackets) // 2, MAX_JSON_VALUE_COUNT, "JSON values")
    depths = accumulate(1 if bracket == ord("[") else -1 for bracket in brackets)
    _check_size(max(depths, default=0), MAX_JSON_DEPTH, "levels of nesting")


def _check_size(count: int, limit: int, unit: str) -> None:
    if count > limit:
        raise HTTPException(ErrorCode.BODY_TOO_LARGE.status, f"body exceeds {limit} {unit}")
