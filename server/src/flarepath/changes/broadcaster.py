"""Reads each change once per process, and hands it to every WebSocket of its airport."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import NoReturn
from uuid import UUID

import orjson
from fastapi.concurrency import run_in_threadpool

from flarepath.auth.sessions import find_active_sessions
from flarepath.changes.combined_feeds import ChangeSet, read_change_set
from flarepath.database import SessionFactory
from flarepath.errors import ApiError, ErrorCode
from flarepath.timestamps import format_timestamp

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 1
# For one airport in one process. Changes that arrive faster are merged.
MAX_MESSAGES_PER_SECOND = 500


class Subscription:
    """One client's position. It holds at most one message, so a slow client accumulates no backlog."""

    def __init__(self, *, auth_session_id: UUID, cursor: datetime) -> None:
        self.auth_session_id = auth_session_id
        self.cursor = cursor
        self._message: str | None = None
        self._is_revoked = False
        self._is_pending = asyncio.Event()
        self._is_pending.set()

    def deliver_changes(self, changes: ChangeSet) -> None:
        if changes.cursor <= self.cursor:
            return
        has_gap = self._is_pending.is_set() or changes.since > self.cursor
        self._message = None if has_gap else changes.message
        self.cursor = changes.cursor
        self._is_pending.set()

    def revoke_access(self) -> None:
        self._is_revoked = True
        self._is_pending.set()

    async def wait_for_message(self) -> str:
        """Return the changed rows, or a bare cursor that tells the client to pull."""
        await self._is_pending.wait()
        self._is_pending.clear()
        if self._is_revoked:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "the session ended while the socket was open")
        return self._message or orjson.dumps({"cursor": format_timestamp(self.cursor)}).decode()


class _Channel:
    """One airport's subscriptions, and the task that serves them."""

    def __init__(self, database: SessionFactory, airport_id: UUID, cursor: datetime) -> None:
        self.subscriptions: set[Subscription] = set()
        self.is_stale = asyncio.Event()
        self.task = asyncio.create_task(self._broadcast_forever())
        self._database = database
        self._airport_id = airport_id
        self._cursor = cursor

    async def _broadcast_forever(self) -> NoReturn:
        while True:
            await self.is_stale.wait()
            self.is_stale.clear()
            try:
                await self._broadcast_changes(list(self.subscriptions))
            except Exception:
                # Ending the task would silence the airport's sockets without closing them.
                logger.exception("Broadcast failed, retrying in %s s", RETRY_DELAY_SECONDS)
                self.is_stale.set()
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            await asyncio.sleep(len(self.subscriptions) / MAX_MESSAGES_PER_SECOND)

    async def _broadcast_changes(self, subscriptions: list[Subscription]) -> None:
        session_ids = [subscription.auth_session_id for subscription in subscriptions]
        changes, active_session_ids = await run_in_threadpool(self._read_changes, session_ids)
        self._cursor = changes.cursor
        for subscription in subscriptions:
            if subscription.auth_session_id in active_session_ids:
                subscription.deliver_changes(changes)
            else:
                subscription.revoke_access()

    def _read_changes(self, session_ids: list[UUID]) -> tuple[ChangeSet, set[UUID]]:
        with self._database.begin() as session:
            changes = read_change_set(session, airport_id=self._airport_id, since=self._cursor)
            return changes, find_active_sessions(session, auth_session_ids=session_ids)


class Broadcaster:
    def __init__(self, database: SessionFactory) -> None:
        self._database = database
        self._channels_by_airport: dict[UUID, _Channel] = {}

    @contextmanager
    def attach_subscription(self, airport_id: UUID, subscription: Subscription) -> Iterator[None]:
        if airport_id not in self._channels_by_airport:
            self._channels_by_airport[airport_id] = _Channel(self._database, airport_id, subscription.cursor)
        channel = self._channels_by_airport[airport_id]
        channel.subscriptions.add(subscription)
        # Covers a change that was committed after the subscription's cursor was read.
        channel.is_stale.set()
        try:
            yield
        finally:
            channel.subscriptions.remove(subscription)
            if not channel.subscriptions:
                self._channels_by_airport.pop(airport_id).task.cancel()

    def announce_change(self, airport_id: UUID) -> None:
        if channel := self._channels_by_airport.get(airport_id):
            channel.is_stale.set()
