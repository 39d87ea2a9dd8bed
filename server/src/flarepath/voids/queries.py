"""SQL expressions that relate the enclosing statement's record to its void, and the reverse."""

from sqlalchemy import ColumnElement, Exists, exists

from flarepath.records.models import Record
from flarepath.voids.models import MODELS_BY_KIND, RecordVoid, VoidableKind

_KINDS_BY_MODEL: dict[type[Record], VoidableKind] = {model: kind for kind, model in MODELS_BY_KIND.items()}


def match_void(model: type[Record]) -> ColumnElement[bool]:
    """Build the condition that joins `model` to RecordVoid."""
    return (RecordVoid.record_id == model.id) & (RecordVoid.record_kind == _KINDS_BY_MODEL[model])


def is_voided(model: type[Record]) -> Exists:
    return exists().where(match_void(model)).correlate_except(RecordVoid)


def has_voided_record(model: type[Record], condition: ColumnElement[bool]) -> Exists:
    return exists().where(match_void(model), condition).correlate_except(model)
