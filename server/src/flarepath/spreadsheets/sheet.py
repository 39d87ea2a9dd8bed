import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

Value = str | float | bool | date | datetime | None

# Leading apostrophes match too, so that removing one on import restores any text.
FORMULA_PREFIX = re.compile(r"'*\s*[=+\-@]")

_XML_ILLEGAL_CHARACTER = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ufffe\uffff]")


@dataclass(frozen=True)
class Sheet:
    title: str
    headers: Sequence[str]
    rows: Sequence[Sequence[Value]]


def replace_illegal_characters(text: str) -> str:
    return _XML_ILLEGAL_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", str(text))
