"""The interface of value parsers."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from flarepath.imports.options import ImportOptions
from flarepath.imports.parsers.units import Unit


@dataclass(frozen=True)
class ColumnContext:
    """The evidence from which a parser infers the notation of a column."""

    texts: Collection[str]
    # The values of the cells that the file stores as numbers or dates.
    typed_values: Collection[str]
    # Texts from all mapped columns of the first rows.
    table_sample: Collection[str]
    header_unit: Unit | None
    options: ImportOptions
    time_zone: ZoneInfo


# Converts one non-empty cell, or raises ValueError with a predicate such as "is not a number".
CellParser = Callable[[str], object]
ParserFactory = Callable[[ColumnContext], CellParser]
