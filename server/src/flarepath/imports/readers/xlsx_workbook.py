"""Streams the cells of a workbook.

openpyxl reads the workbook's structure and converts dates. Its own cell reader is not used: it is several
times slower, and in streaming mode reports neither merged cells nor formulas without a saved result.
"""

import re
import sys
from collections.abc import Iterator
from functools import cached_property, lru_cache
from typing import BinaryIO, NamedTuple
from xml.etree.ElementTree import Element, TreeBuilder, XMLParser, fromstring, iterparse

from openpyxl.reader.excel import ExcelReader
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format
from openpyxl.utils import column_index_from_string, get_column_letter
from openpyxl.utils.datetime import from_excel
from openpyxl.utils.escape import unescape
from openpyxl.xml.constants import ARC_STYLE, SHARED_STRINGS, SHEET_MAIN_NS

from flarepath.imports.limits import check_expanded_size, check_table_size
from flarepath.imports.readers.cells import Cell, TypedCell, create_number_cell

CHUNK_BYTES = 16_384
CELL_CACHE_SIZE = 16_384
# Has the form of a spreadsheet's error values, so that a mapped column refuses it.
UNCALCULATED_FORMULA = "#UNCALCULATED!"

# Without this declaration, tags are short and parsing takes half the time. Prefixed tags keep a namespace.
_DEFAULT_NAMESPACE = f' xmlns="{SHEET_MAIN_NS}"'.encode()
_STRING_ITEM = f"{{{SHEET_MAIN_NS}}}si"
_NON_EMPTY_ROW = re.compile(rb"<row[^<>]*>(?:<c [^<>]*/>)*<c[^<>/]*><(?:v|is)>")


class Worksheet(NamedTuple):
    title: str
    is_visible: bool
    member_name: str
    estimated_row_count: int


class Workbook:
    def __init__(self, file: BinaryIO) -> None:
        reader = ExcelReader(file, keep_links=False)
        self._archive = reader.archive
        check_expanded_size(sum(member.file_size for member in self._archive.infolist()))
        reader.read_manifest()
        reader.read_workbook()
        self._reader = reader
        self._number_formats = self._read_number_formats()
        self._date_formats = set(filter(is_date_format, self._number_formats.values()))
        self._get_cached_cell = lru_cache(CELL_CACHE_SIZE)(self._create_cell)
        self.worksheets = [
            Worksheet(
                sheet.name, sheet.state == "visible", link.target, self._estimate_row_count(link.target)
            )
            for sheet, link in reader.parser.find_sheets()
        ]
        for worksheet in self.worksheets:
            check_table_size(worksheet.estimated_row_count - 1)

    def _estimate_row_count(self, member_name: str) -> int:
        """Count the rows that have a value, without parsing. The result may be too low."""
        with self._archive.open(member_name) as file:
            chunks = iter(lambda: file.read(100 * CHUNK_BYTES), b"")
            return sum(len(_NON_EMPTY_ROW.findall(chunk)) for chunk in chunks)

    def read_rows(self, worksheet: Worksheet, merged_ranges: list[str]) -> Iterator[tuple[int, list[Cell]]]:
        """Yield each row's number and cells, and then append the sheet's merged ranges to `merged_ranges`."""
        builder = TreeBuilder()
        document = builder.start("document", {})
        parser = XMLParser(target=builder)
        number = 0
        with self._archive.open(worksheet.member_name) as file:
            while chunk := file.read(CHUNK_BYTES):
                parser.feed(chunk if len(document) else chunk.replace(_DEFAULT_NAMESPACE, b"", 1))
                for row in _detach_rows(document, is_complete=not file.peek()):
                    number = int(row.get("r", number + 1))
                    yield number, self._convert_row(row)
        parser.close()
        merged_ranges += (merge.attrib["ref"] for merge in document.iterfind("*/{*}mergeCells/*"))

    @cached_property
    def _shared_strings(self) -> list[str]:
        strings = []
        with self._archive.open(self._reader.package.find(SHARED_STRINGS).PartName.lstrip("/")) as file:
            for _event, element in iterparse(file):
                if element.tag == _STRING_ITEM:
                    strings.append(_get_text(element))
                    element.clear()
        return strings

    def _read_number_formats(self) -> dict[str | None, str]:
        """Return the number format of each style index."""
        if ARC_STYLE not in self._archive.namelist():
            return {}
        styles = fromstring(self._archive.read(ARC_STYLE))
        custom_formats = {
            int(item.attrib["numFmtId"]): item.attrib["formatCode"]
            for item in styles.iterfind("{*}numFmts/*")
        }
        formats = BUILTIN_FORMATS | custom_formats
        return {
            str(index): formats.get(int(style.get("numFmtId", 0)), "")
            for index, style in enumerate(styles.iterfind("{*}cellXfs/*"))
        }

    def _convert_row(self, row: Element) -> list[Cell]:
        cells: list[Cell] = []
        namespace = row.tag.removesuffix("row")
        value_tag, row_number = namespace + "v", row.get("r", "")
        for element in row:
            coordinate = element.get("r")
            # Empty cells are left out of the file.
            if coordinate and coordinate != get_column_letter(len(cells) + 1) + row_number:
                cells += [""] * (column_index_from_string(coordinate.rstrip("0123456789")) - 1 - len(cells))
            if text := element.findtext(value_tag):
                cells.append(self._get_cached_cell(text, element.get("t", "n"), element.get("s")))
            else:
                cells.append(_convert_cell_without_value(element, namespace) if len(element) else "")
        while cells and not cells[-1]:
            cells.pop()
        return cells

    def _create_cell(self, text: str, cell_type: str, style_index: str | None) -> Cell:
        if cell_type == "s":
            return self._shared_strings[int(text)]
        if cell_type != "n":
            return TypedCell(text, text=None) if cell_type == "d" else text.strip()
        value, number_format = float(text), self._number_formats.get(style_index, "")
        if number_format in self._date_formats:
            try:
                return TypedCell(str(from_excel(value, self._reader.wb.epoch)), text=None)
            except OverflowError:
                return "#VALUE!"
        return create_number_cell(value, number_format)


def _convert_cell_without_value(element: Element, namespace: str) -> str:
    if element.get("t") == "inlineStr":
        return _get_text(element[-1])
    has_formula = element.find(namespace + "f") is not None
    return UNCALCULATED_FORMULA if has_formula and element.get("t") != "str" else ""


def _get_text(item: Element) -> str:
    """Return the text of a plain or rich string, without its phonetic runs."""
    namespace = item.tag[: item.tag.find("}") + 1]
    text = item.findtext(namespace + "t") or "".join(part.text or "" for part in item.iterfind("{*}r/{*}t"))
    return sys.intern((unescape(text) if "_x" in text else text).strip())


def _detach_rows(document: Element, *, is_complete: bool) -> list[Element]:
    """Remove and return the rows parsed so far. The last may be unfinished until the sheet `is_complete`."""
    sheet_data = document.find("*/{*}sheetData")
    if sheet_data is None:
        return []
    rows = sheet_data[:] if is_complete else sheet_data[:-1]
    del sheet_data[: len(rows)]
    return rows
