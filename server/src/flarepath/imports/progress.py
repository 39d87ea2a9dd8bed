import sys
from collections.abc import Iterable
from typing import TypeVar

ItemT = TypeVar("ItemT")


def track_progress(items: Iterable[ItemT], description: str, *, total: int | None = None) -> Iterable[ItemT]:
    """Show a progress bar while `items` are consumed, if standard error is a terminal."""
    if not sys.stderr.isatty():
        return items
    # Deferred, because it is slow to load.
    from rich.console import Console
    from rich.progress import track

    return track(items, description, total=total, console=Console(stderr=True), transient=True)
