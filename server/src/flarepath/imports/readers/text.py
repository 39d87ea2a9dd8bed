from pathlib import Path

from flarepath.errors import CommandError


def read_text(path: Path, *, encoding: str | None) -> str:
    """Decode the file as `encoding`, or as UTF-8 with an optional byte order mark."""
    try:
        return path.read_text(encoding=encoding or "utf-8-sig")
    except UnicodeError as error:
        raise CommandError(
            f"{path.name} is not {encoding or 'UTF-8'} text: save it as UTF-8, "
            "or name its encoding, as in --encoding cp1252 or --encoding utf-16"
        ) from error
    except LookupError as error:
        raise CommandError(f"--encoding {encoding!r} is not a known text encoding") from error
