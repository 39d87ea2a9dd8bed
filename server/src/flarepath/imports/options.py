from collections.abc import Container, Mapping
from dataclasses import dataclass, field
from enum import StrEnum, auto


class DateOrder(StrEnum):
    DMY = auto()
    MDY = auto()
    YMD = auto()


class DecimalSeparator(StrEnum):
    POINT = auto()
    COMMA = auto()


class TorqueUnit(StrEnum):
    NM = "nm"
    LBF_FT = "lbf-ft"
    LBF_IN = "lbf-in"


@dataclass(frozen=True)
class ImportOptions:
    """Settles what a file leaves ambiguous. None means that the value is inferred from the file."""

    encoding: str | None = None
    sheet_title: str | None = None
    crs: str | None = None
    torque_unit: TorqueUnit | None = None
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    # By field name, texts that are real values even if they look damaged, like the serial "1E+11".
    trusted_texts: Mapping[str, Container[object]] = field(default_factory=dict)
    # Header by field name. An empty header leaves the field unmapped.
    column_overrides: Mapping[str, str] = field(default_factory=dict)
