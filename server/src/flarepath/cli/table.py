from collections.abc import Iterable, Sequence

from rich.console import Console
from rich.table import Table

# Wider than any row, so that no value is wrapped or truncated.
CONSOLE_WIDTH = 2000


def print_table(headers: Sequence[str], rows: Iterable[Sequence[str]]) -> None:
    table = Table(*headers, box=None, pad_edge=False)
    for row in rows:
        table.add_row(*row)
    Console(width=CONSOLE_WIDTH, markup=False, emoji=False).print(table)
