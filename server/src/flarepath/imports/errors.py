from collections import Counter
from typing import NamedTuple

from flarepath.errors import CommandError

MAX_LISTED_ITEMS = 20


class Problem(NamedTuple):
    """The cause of one invalid row or feature. `number` counts from 1."""

    number: int
    cause: str
    header: str | None = None


def raise_on_problems(problems: list[Problem], *, item_name: str = "row") -> None:
    """Raise one CommandError that lists `problems` in file order, unless the list is empty."""
    items = [
        f"{item_name} {number}, column {header!r}: {cause}" if header else f"{item_name} {number}: {cause}"
        for number, cause, header in sorted(problems, key=lambda problem: problem.number)
    ]
    if items:
        raise CommandError(format_list("nothing was imported, because of:", items))


def format_list(heading: str, items: list[str], *, max_item_count: int = MAX_LISTED_ITEMS) -> str:
    """Return `heading` above the first `max_item_count` items and the number of the rest."""
    lines = [heading, *items[:max_item_count]]
    if len(items) > max_item_count:
        lines.append(f"and {len(items) - max_item_count:,} more")
    return "\n  ".join(lines)


def format_counts(counts: Counter[str]) -> list[str]:
    return [f"{name}: {count:,}" for name, count in counts.most_common()]
