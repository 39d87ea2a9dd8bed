"""Coordinates as decimal degrees, as degrees, minutes and seconds, or as grid distances."""

import re
from dataclasses import dataclass

from flarepath.imports.parsers.column import CellParser, ColumnContext
from flarepath.imports.parsers.numbers import NumberFormat

_GRID_DISTANCE = NumberFormat(-100_000_000, 100_000_000)
_WKT_POINT = re.compile(r"(?:MULTI)?POINT ?[ZM ]*\(+ ?(?P<lon>\S+) (?P<lat>[^\s)]+)[^,]*\)", re.IGNORECASE)
_DECIMAL_PAIR = re.compile(r"\(?(?P<lat>-?\d+\.\d+)°?[,;\s]+(?P<lon>-?\d+\.\d+)°?\)?")
_HEMISPHERE_PAIR = re.compile(r"(?P<lat>\d[^NSEW]*[NS])[,;/\s]*(?P<lon>\d[^NSEW]*[EW])")
_DECIMAL_DEGREES = re.compile(r"-?\d+\.\d+(?:e[+-]\d+)?")
_PLAIN_NUMBER = re.compile(r"[+\-−]?[\d.,]+(?:[eE][+-]?\d+)?")
_HEMISPHERE = re.compile(r"^[NSEW]|[NSEW]$", re.IGNORECASE)
_LETTER_NOTATION = re.compile(r"(\d+)d ?(\d+)m ?([\d.,]+)s", re.IGNORECASE)
# The notation of aeronautical publications: 512839.00N, 0002906.00W, and with decimal minutes 5128.650N.
_COMPACT_SECONDS = re.compile(r"^(\d{2,3})(\d\d)(\d\d(?:[.,]\d+)?)$")
_COMPACT_MINUTES = re.compile(r"^(\d{2,3})(\d\d(?:[.,]\d+)?)$")
_SEPARATORS = re.compile(r"""(?:[\s°º˚:'′’"″”]|(?<=\d)-(?=\d))+""")
_COMPONENTS = re.compile(r"([+\-−]?) ?((?:\d{1,3} )?(?:\d\d? )?\d{1,3}(?:[.,]\d+)?)")


@dataclass(frozen=True)
class Axis:
    """`hemispheres` holds the letter for positive values, then the one for negative values."""

    key: str
    limit_degrees: int
    hemispheres: str

    def create_degree_parser(self, context: ColumnContext) -> CellParser:
        parse_number = NumberFormat(-self.limit_degrees, self.limit_degrees).create_parser(context)

        def parse_degrees(cell: str) -> object:
            # Nearly every cell has this form, and is distinct from the others.
            if _DECIMAL_DEGREES.fullmatch(cell) and abs(float(cell)) <= self.limit_degrees:
                return float(cell)
            text = self._select_component(cell, _WKT_POINT, _DECIMAL_PAIR, _HEMISPHERE_PAIR)
            if not _PLAIN_NUMBER.fullmatch(text):
                return self._parse_sexagesimal(text)
            try:
                return parse_number(text)
            except ValueError as error:
                raise ValueError(f"{error} (grid coordinates need --crs)") from None

        return parse_degrees

    def create_grid_parser(self, context: ColumnContext) -> CellParser:
        parse_number = _GRID_DISTANCE.create_parser(context)
        return lambda cell: parse_number(self._select_component(cell, _WKT_POINT))

    def _select_component(self, text: str, *pair_patterns: re.Pattern[str]) -> str:
        """Return this axis's part of a cell that holds both coordinates, or else the whole cell."""
        for pattern in pair_patterns:
            if match := pattern.fullmatch(text):
                return match[self.key]
        return text

    def _parse_sexagesimal(self, cell: str) -> float:
        text = _LETTER_NOTATION.sub(r"\1 \2 \3 ", cell).strip()
        hemisphere = "".join(_HEMISPHERE.findall(text)).upper()
        text = _SEPARATORS.sub(" ", _HEMISPHERE.sub("", text)).strip()
        if (compact := _COMPACT_MINUTES.match(text)) and len(compact[1]) == len(str(self.limit_degrees)):
            text = " ".join(compact.groups())
        match = _COMPONENTS.fullmatch(_COMPACT_SECONDS.sub(r"\1 \2 \3", text))
        if not match:
            raise ValueError("is not a coordinate, such as 51.4775 or 51°28'39\"N")
        if hemisphere not in ("", *self.hemispheres):
            raise ValueError(f"has the hemisphere {hemisphere}, expected {' or '.join(self.hemispheres)}")
        has_minus_sign = match[1] not in ("", "+")
        if has_minus_sign and hemisphere == self.hemispheres[0]:
            raise ValueError(f"has both a minus sign and the hemisphere {hemisphere}")
        components = [float(component) for component in match[2].replace(",", ".").split()]
        degrees = sum(component / 60.0**index for index, component in enumerate(components))
        if degrees > self.limit_degrees or any(component > 60 for component in components[1:]):
            raise ValueError(f"exceeds {self.limit_degrees} degrees, 60 minutes or 60 seconds")
        return -degrees if has_minus_sign or hemisphere == self.hemispheres[1] else degrees


LATITUDE = Axis("lat", 90, "NS")
LONGITUDE = Axis("lon", 180, "EW")
