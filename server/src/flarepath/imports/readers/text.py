from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TextIO

from flarepath.errors import CommandError
from flarepath.imports.limits import check_file_size


@contextmanager
def open_text(path: Path, *, encoding: str | None) -> Iterator[TextIO]:
    """Decode the file as `encoding`, or as UTF-8 with an optional byte order mark."""
    check_file_size(path)
    try:
        file = path.open(encoding=encoding or "utf-8-sig")
    except LookupError as error:
        raise CommandError(f"--encoding {encoding!r} is not a known text encoding") from error
    try:
        with file:
            yield file
    except UnicodeError as error:
        raise CommandError(
            f"{path.name} is not {encoding or 'UTF-8'} text: save it as UTF-8, "
            "or name its encoding, as in --encoding cp1252 or --encoding utf-16"
        ) from error
