"""SQL expressions for the JSON of stored records."""

from typing import Any
from uuid import UUID

from orjson import Fragment
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, null, select

from flarepath.api.schemas import ApiModel
from flarepath.api.sql_json import build_json_object, cast_to_fragment, select_related
from flarepath.database import match_any_id
from flarepath.lights.models import Light
from flarepath.lights.service import LIGHT_JSON
from flarepath.organizations.models import User
from flarepath.records.models import LightRecord, Record
from flarepath.records.schemas import VoidableRecord, VoidSummary
from flarepath.voids.models import RecordVoid
from flarepath.voids.queries import match_void


def select_author_name(model: type[Record]) -> ColumnElement[Any]:
    return select_related(User.display_name, User.id, model.user_id)


def select_void_summary(model: type[Record]) -> ColumnElement[Any]:
    summary = build_json_object(VoidSummary, RecordVoid, user_name=select_author_name(RecordVoid))
    return select(summary).where(match_void(model)).correlate_except(RecordVoid).scalar_subquery()


def build_record_json(
    schema: type[ApiModel], model: type[Record], /, **expressions: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    if issubclass(schema, VoidableRecord):
        expressions["void"] = select_void_summary(model)
    return build_json_object(schema, model, user_name=select_author_name(model), **expressions)


def select_replies(
    schema: type[ApiModel], model: type[Record], /, **expressions: SQLColumnExpression[Any]
) -> Select[UUID, Fragment]:
    """Build a writer's `reply_statement`. `fault` is null unless `expressions` has it."""
    light = select_related(LIGHT_JSON, Light.id, model.light_id) if issubclass(model, LightRecord) else null()
    reply_json = build_record_json(schema, model, **{"light": light, "fault": null(), **expressions})
    return select(model.id, cast_to_fragment(reply_json)).where(
        match_any_id(model.id, parameter_name="record_ids")
    )
