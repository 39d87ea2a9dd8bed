"""Maps the headers of a table to the fields of an import."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from flarepath.errors import CommandError
from flarepath.imports.parsers.column import ParserFactory
from flarepath.imports.parsers.text import normalize_key
from flarepath.imports.readers.table import HeaderCounter

MAX_LISTED_HEADERS_LENGTH = 500
EMPTY_MARKERS = frozenset({"", "-", "--", "–", "—", "n/a", "#n/a", "na", "nan", "null", "none"})


@dataclass(frozen=True)
class Field:
    """`name` is the canonical header, `key` identifies the parsed value, and `default` fills empty cells."""

    name: str
    key: str
    create_parser: ParserFactory
    aliases: tuple[str, ...] = ()
    is_required: bool = False
    default: object = None
    empty_markers: frozenset[str] = EMPTY_MARKERS

    @property
    def header_keys(self) -> set[str]:
        return {normalize_key(header) for header in (self.name, *self.aliases)}


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    field: Field


@dataclass(frozen=True)
class ColumnMapping:
    columns: list[Column]
    ignored_headers: list[str]


def create_header_counter(fields: Sequence[Field], overrides: Mapping[str, str]) -> HeaderCounter:
    fields_by_header = _index_fields(fields, overrides)
    return lambda cells: len(fields_by_header.keys() & map(normalize_key, cells))


def map_columns(headers: list[str], fields: Sequence[Field], overrides: Mapping[str, str]) -> ColumnMapping:
    """Match `headers` to `fields`. `overrides` gives headers by field name and takes precedence."""
    fields_by_header = _index_fields(fields, overrides)
    columns: dict[Field, Column] = {}
    ignored_headers = []
    for index, header in enumerate(headers):
        field = fields_by_header.get(normalize_key(header))
        if field is None:
            ignored_headers.append(header)
        elif field in columns:
            raise CommandError(
                f"the columns {columns[field].header!r} and {header!r} both match {field.name}: "
                f"rename one, or pass --column {field.name}=HEADER"
            )
        else:
            columns[field] = Column(index, header, field)

    for name, header in overrides.items():
        if header and _get_field(fields, name) not in columns:
            raise CommandError(f"--column {name}={header} matches no column. {_describe_headers(headers)}")
    for field in fields:
        if field.is_required and field not in columns:
            raise CommandError(
                f"no column matches {field.name}: pass --column {field.name}=HEADER. "
                + _describe_headers(headers)
            )
    return ColumnMapping(list(columns.values()), list(filter(None, ignored_headers)))


def _index_fields(fields: Sequence[Field], overrides: Mapping[str, str]) -> dict[str, Field]:
    """Return the fields by normalised header."""
    headers_by_field = {_get_field(fields, name): header for name, header in overrides.items()}
    return {
        **{key: field for field in fields if field not in headers_by_field for key in field.header_keys},
        **{normalize_key(header): field for field, header in headers_by_field.items() if header},
    }


def _get_field(fields: Sequence[Field], name: str) -> Field:
    for field in fields:
        if normalize_key(field.name) == normalize_key(name):
            return field
    field_names = ", ".join(field.name for field in fields)
    raise CommandError(f"--column names the unknown field {name!r}. The fields are: {field_names}")


def _describe_headers(headers: list[str]) -> str:
    return "The headers are: " + ", ".join(map(repr, headers))[:MAX_LISTED_HEADERS_LENGTH]
