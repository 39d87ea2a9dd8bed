"""The part that all change feed routes share."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy.orm import Session

from flarepath.airports.service import get_dataset_id
from flarepath.api.dependencies import Database, Settings
from flarepath.auth.dependencies import BearerToken
from flarepath.auth.sessions import authenticate_token
from flarepath.changes.feed import ChangeFeed, FeedQuery
from flarepath.database import SessionFactory
from flarepath.settings import ServerSettings


@dataclass(frozen=True)
class FeedRequest:
    """Polls are most of the traffic, so they avoid the extra thread and transaction of `CurrentUser`."""

    airport_id: UUID
    query: FeedQuery
    token: str
    database: SessionFactory
    settings: ServerSettings

    @contextmanager
    def open_session(self) -> Iterator[Session]:
        with self.database.begin() as session:
            session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            yield session

    def read_page(self, session: Session, feed: ChangeFeed) -> dict[str, object]:
        """Check the caller's access, and return the body of a `ChangePage`."""
        user = authenticate_token(session, token=self.token, secret_key=self.settings.secret_key)
        dataset_id = get_dataset_id(session, user=user, airport_id=self.airport_id)
        return {
            **feed.read_page(session, airport_id=self.airport_id, query=self.query),
            "datasetId": dataset_id,
        }


async def parse_feed_request(
    airport_id: UUID,
    query: Annotated[FeedQuery, Query()],
    token: BearerToken,
    database: Database,
    settings: Settings,
) -> FeedRequest:
    return FeedRequest(airport_id, query, token, database, settings)


CurrentFeedRequest = Annotated[FeedRequest, Depends(parse_feed_request)]
