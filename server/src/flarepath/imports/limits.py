"""Bounds on what one import reads."""

from pathlib import Path

from flarepath.errors import CommandError

BYTES_PER_MEGABYTE = 1_000_000
MAX_FILE_MEGABYTES = 200
MAX_EXPANDED_WORKBOOK_MEGABYTES = 400
MAX_ROW_COUNT = 250_000
MAX_CELL_COUNT = 10_000_000


def _check_limit(subject: str, count: float, limit: int, unit: str) -> None:
    if count > limit:
        raise CommandError(f"{subject} exceeds the limit of {limit:,} {unit}: split it into smaller files")


def check_file_size(path: Path) -> None:
    _check_limit(path.name, path.stat().st_size / BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, "MB")


def check_expanded_size(byte_count: int) -> None:
    megabytes = byte_count / BYTES_PER_MEGABYTE
    _check_limit("the workbook", megabytes, MAX_EXPANDED_WORKBOOK_MEGABYTES, "MB when uncompressed")


def check_table_size(row_count: int, cell_count: int = 0) -> None:
    _check_limit("the file", row_count, MAX_ROW_COUNT, "rows")
    _check_limit("the file", cell_count, MAX_CELL_COUNT, "cells")
