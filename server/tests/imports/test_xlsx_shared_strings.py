"""Excel saves shared strings and formula results, which openpyxl does not write."""

import re
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import Workbook
from openpyxl.xml.constants import ARC_CONTENT_TYPES, SHARED_STRINGS, SHEET_MAIN_NS

STRINGS_PART = f'<Override PartName="/xl/sharedStrings.xml" ContentType="{SHARED_STRINGS}"/>'.encode()
STRINGS = "<si><t>lat</t></si><si><t>lon</t></si><si><r><t>Light </t></r><r><t>ID</t></r></si>"
ROWS = (
    '<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c><c r="D1" t="s"><v>2</v></c></row>'
    "<row><c><f>51+0.5</f><v>51.5</v></c><c><v>-0.5</v></c>"
    '<c r="D2" t="str"><f>UPPER("a1")</f><v>A1</v></c></row>'
)
SHEET = f'<worksheet xmlns="{SHEET_MAIN_NS}"><sheetData>{ROWS}</sheetData></worksheet>'
PREFIXED_SHEET = re.sub("(</?)", r"\1x:", SHEET).replace("xmlns", "xmlns:x")


@pytest.mark.parametrize("sheet_xml", [SHEET, PREFIXED_SHEET], ids=["default_namespace", "prefixed"])
def test_shared_strings_rich_text_and_formula_results_are_read(parse_register, sheet_xml):
    template, output = BytesIO(), BytesIO()
    Workbook().save(template)
    with ZipFile(template) as source, ZipFile(output, "w") as target:
        members = {name: source.read(name) for name in source.namelist()}
        members["xl/sharedStrings.xml"] = f'<sst xmlns="{SHEET_MAIN_NS}">{STRINGS}</sst>'
        members["xl/worksheets/sheet1.xml"] = sheet_xml
        manifest = members[ARC_CONTENT_TYPES]
        members[ARC_CONTENT_TYPES] = manifest.replace(b"</Types>", STRINGS_PART + b"</Types>")
        for name, content in members.items():
            target.writestr(name, content)

    assert parse_register(output.getvalue(), ".xlsx") == [{"lat": 51.5, "lon": -0.5, "code": "A1"}]
