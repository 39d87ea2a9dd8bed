from pathlib import Path
from zipfile import is_zipfile

from flarepath.errors import CommandError
from flarepath.imports.columns import HeaderMatcher
from flarepath.imports.options import ImportOptions
from flarepath.imports.readers.csv_reader import read_csv
from flarepath.imports.readers.geojson_reader import read_point_table
from flarepath.imports.readers.table import Table

_UNSUPPORTED_SUFFIXES = (".xls", ".xlsb", ".ods", ".numbers", ".pdf", ".zip", ".shp", ".gpkg", ".kml", ".kmz")


def read_table(path: Path, *, options: ImportOptions, matcher: HeaderMatcher) -> Table:
    """Read the file in the format that its suffix names. The default is CSV."""
    suffix = path.suffix.lower()
    if suffix in (".geojson", ".json"):
        return read_point_table(path, encoding=options.encoding, crs=options.crs)
    if suffix in _UNSUPPORTED_SUFFIXES:
        raise CommandError(f"{suffix} files cannot be imported: save {path.name} as CSV, XLSX or GeoJSON")
    if suffix in (".xlsx", ".xlsm") or is_zipfile(path):
        # Deferred, because openpyxl is slow to load.
        from flarepath.imports.readers.xlsx_reader import read_xlsx

        return read_xlsx(path, sheet_title=options.sheet_title, matcher=matcher)
    return read_csv(path, encoding=options.encoding, matcher=matcher)
