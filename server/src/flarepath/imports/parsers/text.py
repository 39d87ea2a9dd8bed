import re
import unicodedata

MAX_TEXT_LENGTH = 254

_BOOLEANS = {
    **dict.fromkeys(("true", "t", "yes", "y", "1", "x"), True),
    **dict.fromkeys(("false", "f", "no", "n", "0"), False),
}
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
_ZERO_WIDTH_CHARACTER = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d\d")


def normalize_key(text: str) -> str:
    """Drop letter case, spaces and punctuation, so that "Circuit ID" equals "circuitId"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


def parse_text(text: str) -> str | None:
    """Return `text` in NFC on one line, or None if it has no visible character."""
    if not text.isascii():
        text = _ZERO_WIDTH_CHARACTER.sub("", unicodedata.normalize("NFC", text))
    value = " ".join(text.split())
    if len(value) > MAX_TEXT_LENGTH:
        raise ValueError(f"is longer than {MAX_TEXT_LENGTH} characters")
    if _CONTROL_CHARACTER.search(value):
        raise ValueError("contains a control character")
    if _SCIENTIFIC_NOTATION.fullmatch(value):
        raise ValueError("is a number that a spreadsheet has rounded: format the column as text")
    return value or None


def parse_boolean(text: str) -> bool:
    try:
        return _BOOLEANS[text.casefold()]
    except KeyError:
        raise ValueError("is not one of true, false, yes, no, 1 or 0") from None
