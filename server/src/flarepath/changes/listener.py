"""Fans PostgreSQL change notifications out to this process's subscribers, over one LISTEN connection."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import NoReturn
from uuid import UUID

import psycopg
from pydantic import TypeAdapter
from sqlalchemy import URL

from flarepath.changes.cursor import CHANGE_CHANNEL
from flarepath.database import CONNECT_TIMEOUT_SECONDS
from flarepath.timestamps import EARLIEST_TIMESTAMP

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# The connection only receives, so TCP keepalives are the one way to detect a vanished peer.
KEEPALIVE_INTERVAL_SECONDS = 10

_PAYLOAD_ADAPTER = TypeAdapter(tuple[UUID, datetime])


class Subscription:
    """Holds only the newest cursor, so a slow client accumulates no backlog."""

    def __init__(self) -> None:
        self._cursor = EARLIEST_TIMESTAMP
        self._has_advanced = asyncio.Event()

    def advance_cursor(self, cursor: datetime) -> None:
        if cursor > self._cursor:
            self._cursor = cursor
            self._has_advanced.set()

    async def wait_for_cursor(self) -> datetime:
        await self._has_advanced.wait()
        self._has_advanced.clear()
        return self._cursor


class ChangeListener:
    def __init__(self, database_url: URL) -> None:
        self._connection_string = database_url.set(drivername="postgresql").render_as_string(
            hide_password=False
        )
        self._subscriptions_by_airport: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, airport_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_airport.setdefault(airport_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_airport[airport_id]

    async def listen_forever(self) -> NoReturn:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN failed, reconnecting in %s s: %s", RECONNECT_DELAY_SECONDS, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
            keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Covers the changes committed while there was no connection.
            async for airport_id, cursor in await connection.execute(
                "SELECT id, last_change_at FROM airports"
            ):
                self._publish_cursor(airport_id, cursor)
            async for notification in connection.notifies():
                self._publish_cursor(*_PAYLOAD_ADAPTER.validate_json(notification.payload))

    def _publish_cursor(self, airport_id: UUID, cursor: datetime) -> None:
        for subscription in self._subscriptions_by_airport.get(airport_id, ()):
            subscription.advance_cursor(cursor)
