"""The process's one LISTEN connection, through which it learns of every process's writes."""

import asyncio
import logging
from collections.abc import Callable
from typing import NoReturn
from uuid import UUID

import psycopg
from sqlalchemy import URL

from flarepath.changes.cursor import CHANGE_CHANNEL
from flarepath.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# The connection only receives, so TCP keepalives are the one way to detect a vanished peer.
KEEPALIVE_INTERVAL_SECONDS = 10


async def listen_for_changes(database_url: URL, on_change: Callable[[UUID], None]) -> NoReturn:
    """Call `on_change` with the id of each airport that may have changed."""
    while True:
        try:
            await _forward_notifications(database_url, on_change)
        except psycopg.Error as error:
            logger.warning("LISTEN failed, reconnecting in %s s: %s", RECONNECT_DELAY_SECONDS, error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_notifications(database_url: URL, on_change: Callable[[UUID], None]) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
    ) as connection:
        await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
        # Covers the changes committed while there was no connection.
        async for (airport_id,) in await connection.execute("SELECT id FROM airports"):
            on_change(airport_id)
        async for notification in connection.notifies():
            on_change(UUID(notification.payload))
