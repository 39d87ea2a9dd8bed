"""The file that a command's --output names."""

from pathlib import Path

from flarepath.errors import CommandError


def check_output_suffix(path: Path, *suffixes: str) -> str:
    """Return the lower-case suffix of `path`, which must be one of `suffixes`."""
    if path.suffix.lower() not in suffixes:
        raise CommandError(f"--output must end in {' or '.join(suffixes)}, got {path.name!r}")
    return path.suffix.lower()


def write_output(path: Path, content: bytes) -> None:
    try:
        path.write_bytes(content)
    except OSError as error:
        raise CommandError(f"cannot write --output {path}: {error.strerror}") from error
