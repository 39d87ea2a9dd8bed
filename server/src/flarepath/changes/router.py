"""The WebSocket that pushes an airport's changes to devices."""

import asyncio
from contextlib import suppress
from typing import NoReturn
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from flarepath.airports.service import get_accessible_airport
from flarepath.api.dependencies import Database, Settings
from flarepath.api.error_handlers import EXPECTED_EXCEPTIONS, convert_exception
from flarepath.api.schemas import ApiModel
from flarepath.auth.sessions import authenticate_token
from flarepath.changes.broadcaster import Broadcaster, Subscription
from flarepath.errors import ApiError, ErrorCode

TOKEN_TIMEOUT_SECONDS = 10
# A refusal's close code is this plus the equivalent HTTP status.
CLOSE_CODE_OFFSET = 4000

router = APIRouter()


class TokenMessage(ApiModel):
    token: str


@router.websocket("/airports/{airport_id}/changes")
async def stream_changes(
    websocket: WebSocket, airport_id: UUID, database: Database, settings: Settings
) -> None:
    """Send `{cursor}` once the client's `{token}` is accepted, and then a message for each change."""
    broadcaster: Broadcaster = websocket.state.broadcaster

    def authorize_token(token: str) -> Subscription:
        with database.begin() as session:
            user = authenticate_token(session, token=token, secret_key=settings.secret_key)
            airport = get_accessible_airport(session, user=user, airport_id=airport_id)
        return Subscription(auth_session_id=user.auth_session_id, cursor=airport.last_change_at)

    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscription = await run_in_threadpool(authorize_token, await _receive_token(websocket))
            with broadcaster.attach_subscription(airport_id, subscription):
                await _send_until_disconnect(websocket, subscription)
        except EXPECTED_EXCEPTIONS as exception:
            error = convert_exception(exception)
            await websocket.close(CLOSE_CODE_OFFSET + error.status, error.body["code"])


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            return TokenMessage.model_validate_json(await _receive_text(websocket)).token
    except (TimeoutError, ValidationError):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "expected {token} as the first message") from None


async def _receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but return "" for a binary message instead of raising KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_until_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    tasks = [
        asyncio.create_task(_send_messages(websocket, subscription)),
        asyncio.create_task(_discard_messages(websocket)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> NoReturn:
    while True:
        await websocket.send_text(await subscription.wait_for_message())


async def _discard_messages(websocket: WebSocket) -> NoReturn:
    """Keep receiving, which is how a disconnect is detected while there is nothing to send."""
    while True:
        await _receive_text(websocket)
