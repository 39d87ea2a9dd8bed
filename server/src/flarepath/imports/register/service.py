from dataclasses import dataclass, replace
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.errors import CommandError
from flarepath.imports.errors import format_list
from flarepath.imports.options import ImportOptions
from flarepath.imports.register.changes import RegisterChanges, find_changes
from flarepath.imports.register.codes import assign_codes, describe_recoded_lights
from flarepath.imports.register.lighting_systems import complete_lighting_systems
from flarepath.imports.register.positions import Position, get_distance_km, get_median_position
from flarepath.imports.register.reader import Register, read_register
from flarepath.imports.register.warnings import list_warnings
from flarepath.imports.register.writer import load_stored_lights, write_changes
from flarepath.lights.models import Light

MAX_AIRPORT_DISTANCE_KM = 20


@dataclass(frozen=True)
class RegisterSummary:
    register: Register
    changes: RegisterChanges
    center: Position
    generated_code_count: int
    warnings: list[str]


def import_register(
    session: Session, *, airport: Airport, path: Path, options: ImportOptions, is_dry_run: bool = False
) -> RegisterSummary:
    """Add and update the airport's lights. An invalid file raises CommandError before any is written."""
    time_zone = ZoneInfo(airport.time_zone)
    # An export must import back with any serial that an engineer has recorded.
    replaced_serials = select(Light.serial).where(
        Light.airport_id == airport.id, Light.last_replaced_at.is_not(None)
    )
    options = replace(options, trusted_texts={"serial": set(session.scalars(replaced_serials))})
    register = read_register(path, options=options, time_zone=time_zone)
    center = get_median_position([row.values for row in register.rows])
    if not is_dry_run:
        # Takes the airport's write lock, so that the comparison below stays valid until the commit.
        allocate_change_timestamp(session, airport_id=airport.id)
    stored_lights = load_stored_lights(session, airport_id=airport.id)
    generated_code_count = assign_codes(register, stored_lights)
    is_from_type = register.mapping.find_column("lighting_system") is None
    unresolved_counts = complete_lighting_systems(register.rows, stored_lights, is_from_type=is_from_type)
    register.unresolved_kind_counts.update(unresolved_counts)
    changes = find_changes(register, stored_lights, time_zone=time_zone)
    _check_same_airport(airport, center, changes)
    recoded_lights = _check_recoded_lights(changes)
    if not is_dry_run:
        write_changes(session, airport_id=airport.id, changes=changes)
    warnings = list_warnings(register, changes, center, recoded_lights)
    return RegisterSummary(register, changes, center, generated_code_count, warnings)


def _check_recoded_lights(changes: RegisterChanges) -> list[str]:
    """Refuse a file that mostly adds stored lights again under other codes. Return the cases if few."""
    descriptions = describe_recoded_lights(changes.added_lights, changes.unlisted_lights)
    if 2 * len(descriptions) > len(changes.added_lights):
        heading = (
            "these new codes are at the positions of lights that the file omits. Check the code column; "
            "if they are new lights, list the old ones too or decommission them:"
        )
        raise CommandError(format_list(heading, descriptions))
    return descriptions


def _check_same_airport(airport: Airport, center: Position, changes: RegisterChanges) -> None:
    """Refuse another airport's register. A file that lists every stored light may move them anywhere."""
    if not changes.unlisted_lights or changes.unchanged_count:
        return
    stored_lights = changes.unlisted_lights + [stored for stored, _ in changes.changed_lights]
    distance_km = get_distance_km(center, get_median_position(stored_lights))
    if distance_km > MAX_AIRPORT_DISTANCE_KM:
        raise CommandError(
            f"the file's lights are {distance_km:,.0f} km from those of {airport.icao}: check --icao. "
            "If the stored positions are wrong, correct them all in one file, or decommission those lights"
        )
