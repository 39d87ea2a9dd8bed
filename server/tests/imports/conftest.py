from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from flarepath.imports.options import ImportOptions
from flarepath.imports.register.reader import read_register
from flarepath.lights.models import Light


@pytest.fixture
def write_register(tmp_path):
    def write_register(content, suffix=".csv"):
        path = tmp_path / f"register{suffix}"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return path

    return write_register


@pytest.fixture
def load_register(write_register):
    """Read a register for an airport in Europe/London."""

    def load_register(content, suffix=".csv", **options):
        path = write_register(content, suffix)
        return read_register(path, options=ImportOptions(**options), time_zone=ZoneInfo("Europe/London"))

    return load_register


@pytest.fixture
def parse_register(load_register):
    """Return the values of each row of a register."""
    return lambda *arguments, **options: [row.values for row in load_register(*arguments, **options).rows]


@pytest.fixture
def parse_column(parse_register):
    """Return the values of one column, read next to coordinates that have a decimal point."""

    def parse_column(header, *texts, **options):
        content = f"lat\tlon\t{header}\n" + "".join(f"51.5\t-0.5\t{text}\n" for text in texts)
        return [list(values.values())[-1] for values in parse_register(content, **options)]

    return parse_column


@pytest.fixture
def import_lights(run_command, airport, write_register):
    def import_lights(content, *arguments):
        return run_command("lights", "import", write_register(content), "--icao", "EGXX", *arguments)

    return import_lights


@pytest.fixture
def get_lights(session_factory, airport):
    """Return the airport's stored lights by code."""

    def get_lights():
        with session_factory() as session:
            return {
                light.code: light for light in session.scalars(select(Light).filter_by(airport_id=airport.id))
            }

    return get_lights
