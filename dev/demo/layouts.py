"""The pavement layouts of the demo airports."""

from shapely import LineString, Polygon, box

from .airfield import Airfield, Runway, Taxiway, create_rounded_line

INNER_TAXIWAY_Y = 395
CROSS_TAXIWAY_X = {"G": -740, "H": -320, "J": 100, "K": 520}


def create_airfields() -> dict[str, Airfield]:
    """Return the demo airfields by ICAO code."""
    return {"EGXX": _create_international_airfield(), "EGXY": _create_regional_airfield()}


def _create_international_airfield() -> Airfield:
    north_runway = Runway("09L", "27R", west_x=-1250, y=725, length_m=2420, center_line_spacing_m=20)
    south_runway = Runway("09R", "27L", west_x=-1130, y=-725, length_m=2400, center_line_spacing_m=15)
    return Airfield(
        reference_lon=-2.05,
        reference_lat=54.46,
        light_count=6000,
        taxiway_light_spacing_m=7.5,
        runways=[north_runway, south_runway],
        taxiways=[
            *_create_parallel_taxiways("A", north_runway, y=540),
            *_create_parallel_taxiways("D", south_runway, y=-540),
            *_create_inner_taxiways("B", y=INNER_TAXIWAY_Y, parallel_y=540),
            *_create_inner_taxiways("C", y=-INNER_TAXIWAY_Y, parallel_y=-540),
            _create_end_taxiway("E", start_x=840, x=920),
            _create_end_taxiway("F", start_x=-840, x=-920),
            *(
                Taxiway(designator, LineString([(x, INNER_TAXIWAY_Y), (x, -INNER_TAXIWAY_Y)]))
                for designator, x in CROSS_TAXIWAY_X.items()
            ),
            *_create_loop_taxiways("S", south_runway, west_x=-620, east_x=80, y=-920),
        ],
        aprons=[_create_apron(-830, -340, 840, 340), _create_apron(-560, -1050, 20, -915)],
        stands=[
            LineString([(x + side * 20, y), (x + side * 88, y)])
            for x in CROSS_TAXIWAY_X.values()
            for side in (-1, 1)
            for y in range(-270, 271, 60)
        ],
        buildings=[
            *(box(x - 60, -280, x + 60, 280) for x in (-530, -110, 310)),
            *(box(680, y, 810, y + 140) for y in (-280, -70, 140)),
            *(box(x, -1120, x + 140, -1050) for x in (-530, -340, -150)),
        ],
    )


def _create_regional_airfield() -> Airfield:
    runway = Runway("09", "27", west_x=-660, y=0, length_m=1320, center_line_spacing_m=None)
    return Airfield(
        reference_lon=-3.78,
        reference_lat=52.3,
        light_count=320,
        taxiway_light_spacing_m=15,
        runways=[runway],
        taxiways=[
            *_create_loop_taxiways("A", runway, west_x=-630, east_x=120, y=-170),
            Taxiway("B", LineString([(-260, 0), (-260, -170)])),
        ],
        aprons=[_create_apron(-420, -280, 20, -165)],
        stands=[LineString([(x, -190), (x, -250)]) for x in range(-380, 0, 45)],
        buildings=[],
    )


def _create_parallel_taxiways(designator: str, runway: Runway, *, y: float) -> list[Taxiway]:
    """Return the taxiway parallel to `runway` at `y`, followed by its numbered runway exits."""
    west_x, east_x = runway.west_x, runway.west_x + runway.length_m
    exit_waypoints = [
        [(west_x + 40, runway.y), (west_x + 40, y), (west_x + 120, y)],
        [(west_x + 240, runway.y), (west_x + 240, y), (west_x + 320, y)],
        [(west_x + 860, runway.y), (west_x + 780, runway.y), (west_x + 460, y), (west_x + 380, y)],
        [(west_x + 1160, runway.y), (west_x + 1080, runway.y), (west_x + 760, y), (west_x + 680, y)],
        [(east_x - 860, runway.y), (east_x - 780, runway.y), (east_x - 460, y), (east_x - 380, y)],
        [(east_x - 240, runway.y), (east_x - 240, y), (east_x - 320, y)],
        [(east_x - 40, runway.y), (east_x - 40, y), (east_x - 120, y)],
    ]
    exits = [
        Taxiway(f"{designator}{number}", create_rounded_line(waypoints))
        for number, waypoints in enumerate(exit_waypoints, start=1)
    ]
    return [Taxiway(designator, LineString([(west_x + 120, y), (east_x - 120, y)])), *exits]


def _create_inner_taxiways(designator: str, *, y: float, parallel_y: float) -> list[Taxiway]:
    """Return the taxiway along the apron at `y`, followed by its links to the one at `parallel_y`."""
    links = [
        Taxiway(f"{designator}{number}", LineString([(x, y), (x, parallel_y)]))
        for number, x in enumerate((-600, -160, 310, 760), start=1)
    ]
    return [Taxiway(designator, LineString([(-840, y), (840, y)])), *links]


def _create_loop_taxiways(
    designator: str, runway: Runway, *, west_x: float, east_x: float, y: float
) -> list[Taxiway]:
    """Return a taxiway at `y` and the two exits that join its ends to `runway`."""
    west_end, east_end = (west_x + 80, y), (east_x - 80, y)
    return [
        Taxiway(designator, LineString([west_end, east_end])),
        Taxiway(f"{designator}1", create_rounded_line([(west_x, runway.y), (west_x, y), west_end])),
        Taxiway(f"{designator}2", create_rounded_line([(east_x, runway.y), (east_x, y), east_end])),
    ]


def _create_end_taxiway(designator: str, *, start_x: float, x: float) -> Taxiway:
    y = INNER_TAXIWAY_Y
    return Taxiway(designator, create_rounded_line([(start_x, y), (x, y), (x, -y), (start_x, -y)]))


def _create_apron(min_x: float, min_y: float, max_x: float, max_y: float) -> Polygon:
    corner_radius_m = 25
    return box(min_x, min_y, max_x, max_y).buffer(-corner_radius_m).buffer(corner_radius_m, quad_segs=4)
