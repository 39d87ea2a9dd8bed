"""The parts that all routes for uploading one record share."""

from http import HTTPStatus
from typing import Annotated, Any, TypeVar

from fastapi import Body
from pydantic import BaseModel, SkipValidation

from flarepath.api.responses import JsonResponse
from flarepath.database import SessionFactory
from flarepath.records.schemas import RecordError
from flarepath.records.upload import Upload
from flarepath.records.writer import RecordWriter

SchemaT = TypeVar("SchemaT")

# Documents the schema, but leaves validation to the writer, which first checks for a repeated id.
RecordBody = Annotated[SchemaT, Body(), SkipValidation]


def describe_record_route(reply_schema: type[BaseModel]) -> dict[str, Any]:
    """Return the route decorator's keyword arguments."""
    return {
        "status_code": HTTPStatus.CREATED,
        "response_model": reply_schema,
        "responses": {
            200: {"model": reply_schema, "description": "The record was already stored."},
            409: {"model": RecordError, "description": "The record conflicts with what is stored."},
        },
    }


def store_record(
    writer_class: type[RecordWriter[Any]],
    database: SessionFactory,
    upload: Upload,
    body: object,
    **route_fields: object,
) -> JsonResponse:
    """Store `body` with `route_fields` added, commit, and build the response."""
    item = {**(body or {}), **route_fields} if isinstance(body, dict | None) else body
    with database.begin() as session:
        writer = writer_class(session, upload)
        [result] = writer.store_records([item])
        writer.attach_replies([result], writer.reply_statement)
    return result.build_response()
