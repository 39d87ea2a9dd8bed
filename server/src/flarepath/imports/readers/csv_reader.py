import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice
from pathlib import Path

from flarepath.errors import CommandError
from flarepath.imports.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    HeaderCounter,
    Table,
    create_table,
    get_header_score,
)
from flarepath.imports.readers.text import read_text

DELIMITERS = ",;\t|"
# Less than csv.field_size_limit(), so that reading a sample with the wrong delimiter cannot fail.
SAMPLE_LENGTH = 65_536


def read_csv(path: Path, *, encoding: str | None, count_headers: HeaderCounter) -> Table:
    text = read_text(path, encoding=encoding)
    delimiter = _select_delimiter(text[:SAMPLE_LENGTH], count_headers)
    return create_table(_read_cells(text, delimiter), count_headers)


def _select_delimiter(sample: str, count_headers: HeaderCounter) -> str:
    """Return the delimiter that yields the best header row. csv.Sniffer is misled by decimal commas."""

    def get_score(delimiter: str) -> tuple[int, int]:
        rows = islice(csv.reader(StringIO(sample), delimiter=delimiter), HEADER_SEARCH_ROW_COUNT)
        return max((get_header_score(cells, count_headers) for cells in rows), default=(0, 0))

    return max(DELIMITERS, key=get_score)


def _read_cells(text: str, delimiter: str) -> Iterator[list[str]]:
    row_number = 1
    try:
        for cells in csv.reader(StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise CommandError(f"row {row_number} has an unbalanced quotation mark: {error}") from error
