"""Maps the headers of a table to the fields of an import."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from flarepath.errors import CommandError
from flarepath.imports.parsers.column import ParserFactory
from flarepath.imports.parsers.text import normalize_key
from flarepath.imports.parsers.units import Unit, split_unit

MAX_HEADER_LENGTH = 200
MAX_LISTED_HEADERS_LENGTH = 500

# A note at the end of a header that does not change its meaning, as in "Latitude (WGS 84)".
_REMARKS = re.compile(
    r"(?:[\s_,(\[]+(?:wgs ?-?84|dd|dms|(?:dec(?:imal|\.)? ?)?deg(?:rees)?|decimal|m|ft|y(?:es)?/no?"
    r"|[dmy]{2,4}[/.-][dm]{2}[/.-][dy]{2,4})[)\]]?){1,2}$",
    re.IGNORECASE,
)
_NUMBER_WORD = re.compile(r"(?:number|num|nr)$")


@dataclass(frozen=True, eq=False)
class Field:
    """`name` is the canonical header, `key` identifies the parsed value, and `default` fills empty cells."""

    name: str
    key: str
    # None for a text field.
    create_parser: ParserFactory | None = None
    # Comma-separated headers that are as good as `name`.
    aliases: str = ""
    # Comma-separated vaguer headers, in order of preference. They are used only if no better one exists.
    fallbacks: str = ""
    units: Sequence[Unit] = ()
    is_required: bool = False
    default: object = None


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    field: Field
    # The unit that the header names.
    unit: Unit | None
    is_fallback: bool


@dataclass(frozen=True)
class ColumnMapping:
    columns: list[Column]
    ignored_headers: list[str]

    def find_column(self, key: str) -> Column | None:
        return next((column for column in self.columns if column.field.key == key), None)


class HeaderMatcher:
    """Recognises the headers of `fields`. `overrides` gives headers by field name, and takes precedence."""

    def __init__(self, fields: Sequence[Field], overrides: Mapping[str, str]) -> None:
        self._overrides = {_get_field(fields, name): header for name, header in overrides.items()}
        self._override_keys = {field: _normalize_header(header) for field, header in self._overrides.items()}
        self._ranks_by_field = {field: _rank_headers(field) for field in fields}

    def count_fields(self, headers: list[str]) -> int:
        return len(self._find_indices(headers))

    def has_required_fields(self, headers: list[str]) -> bool:
        return self._find_indices(headers).keys() >= {
            field for field in self._ranks_by_field if field.is_required
        }

    def map_columns(self, headers: list[str]) -> ColumnMapping:
        indices_by_field = self._find_indices(headers)
        for field in self._ranks_by_field:
            self._check_matches(field, [headers[index] for index in indices_by_field.get(field, [])], headers)
        columns = [
            Column(
                index,
                headers[index],
                field,
                _find_header_unit(headers[index], field),
                is_fallback=self._rank_fields(headers[index])[field] > 0,
            )
            for field, [index] in sorted(indices_by_field.items(), key=lambda item: item[1])
        ]
        used_indices = {column.index for column in columns}
        ignored_headers = [
            header for index, header in enumerate(headers) if header and index not in used_indices
        ]
        return ColumnMapping(columns, ignored_headers)

    def _find_indices(self, headers: list[str]) -> dict[Field, list[int]]:
        """Return the indices of the best-ranked headers of each field that has any."""
        matches: dict[Field, dict[int, list[int]]] = {}
        for index, header in enumerate(headers):
            for field, rank in self._rank_fields(header).items():
                matches.setdefault(field, {}).setdefault(rank, []).append(index)
        return {field: indices_by_rank[min(indices_by_rank)] for field, indices_by_rank in matches.items()}

    def _rank_fields(self, header: str) -> dict[Field, int]:
        exact_key = _normalize_header(header)
        if not exact_key or len(header) > MAX_HEADER_LENGTH:
            return {}
        if exact_key in self._override_keys.values():
            return {field: 0 for field, key in self._override_keys.items() if key == exact_key}
        if not exact_key[0].isalpha():
            return {}
        plain_key = _normalize_header(_REMARKS.sub("", header))
        ranks = {}
        for field, ranks_by_key in self._ranks_by_field.items():
            key = _normalize_header(split_unit(header, field.units)[0]) if field.units else plain_key
            rank = ranks_by_key.get(exact_key, ranks_by_key.get(key))
            if rank is not None and field not in self._overrides:
                ranks[field] = rank
        return ranks

    def _check_matches(self, field: Field, matches: list[str], headers: list[str]) -> None:
        hint = f"pass --column {field.name}=HEADER"
        header_list = "The headers are: " + ", ".join(map(repr, headers))[:MAX_LISTED_HEADERS_LENGTH]
        if len(matches) > len(set(map(_normalize_header, matches))):
            raise CommandError(f"two columns are called {matches[0]!r}: rename one")
        if len(matches) > 1:
            raise CommandError(
                f"the columns {matches[0]!r} and {matches[1]!r} both match {field.name}: rename one or {hint}"
            )
        if not matches and (header := self._overrides.get(field)):
            raise CommandError(f"--column {field.name}={header} matches no column. {header_list}")
        if not matches and field.is_required:
            raise CommandError(f"no column matches {field.name}: {hint}. {header_list}")


def _normalize_header(header: str) -> str:
    """Return a key that is equal for "Asset No.", "asset_number" and "Asset #"."""
    return _NUMBER_WORD.sub("no", normalize_key(header.replace("%", "percent").replace(" #", "no")))


def _find_header_unit(header: str, field: Field) -> Unit | None:
    # In "REQUIREDTORQUENM", nothing marks where the unit starts.
    is_field_name = normalize_key(header) == normalize_key(field.name)
    return split_unit(field.name if is_field_name else header, field.units)[1]


def _rank_headers(field: Field) -> dict[str, int]:
    """Return the rank of each of the field's normalised headers. The best is 0."""
    ranked_headers = [
        *((0, header) for header in (field.name, *field.aliases.split(","))),
        *enumerate(field.fallbacks.split(","), start=1),
    ]
    return {_normalize_header(header): rank for rank, header in ranked_headers if header}


def _get_field(fields: Sequence[Field], name: str) -> Field:
    for field in fields:
        if normalize_key(field.name) == normalize_key(name):
            return field
    field_names = ", ".join(field.name for field in fields)
    raise CommandError(f"--column names the unknown field {name!r}. The fields are: {field_names}")
