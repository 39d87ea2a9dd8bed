"""The fixture catalogue of a fictitious manufacturer, and lights positioned on an airfield."""

from dataclasses import dataclass

from .airfield import Coordinate

MANUFACTURER = "Lumenfield"


@dataclass(frozen=True)
class Fixture:
    """A model of light. `required_torque_nm` is None for a fixture that is never torqued."""

    code_prefix: str
    lighting_system: str
    type: str
    model: str
    photometric_min_cd: int
    required_torque_nm: int | None = None
    bolt_count: int | None = None


APPROACH_INNER = Fixture("APP", "approach_inner", "Elevated LED approach", "LF-AP20", 10_000, 25, 4)
APPROACH_OUTER = Fixture("APP", "approach_outer", "Mast-mounted LED approach", "LF-AP20M", 10_000)
RUNWAY_CENTER_LINE = Fixture("RCL", "runway_centerline", "Inset LED, 12 in", "LF-RC12", 2500, 40, 6)
RUNWAY_EDGE = Fixture("REL", "runway_edge", "Inset LED, 12 in", "LF-RE12", 5000, 40, 6)
THRESHOLD = Fixture("THR", "threshold", "Inset LED, 12 in", "LF-TH12", 5000, 40, 6)
RUNWAY_END = Fixture("END", "runway_end", "Inset LED, 12 in", "LF-EN12", 1250, 40, 6)
TOUCHDOWN_ZONE = Fixture("TDZ", "touchdown_zone", "Inset LED, 12 in", "LF-TZ12", 2500, 40, 6)
PAPI = Fixture("PAPI", "papi", "LED PAPI unit", "LF-PA4", 7500)
TAXIWAY_CENTER_LINE = Fixture("TCL", "taxiway_centerline", "Inset LED, 8 in", "LF-TC8", 100, 21, 2)
TAXIWAY_EDGE = Fixture("TEL", "taxiway_edge", "Elevated LED edge", "LF-TE2", 1)
STOP_BAR = Fixture("STB", "stop_bar", "Inset LED, 8 in", "LF-SB8", 100, 21, 2)
RUNWAY_GUARD = Fixture("RGL", "other", "Runway guard light", "LF-RG2", 1500)
STAND_LEAD_IN = Fixture("STD", "other", "Stand lead-in light", "LF-SL8", 30, 21, 2)


@dataclass(frozen=True)
class Light:
    """One fixture at `position`. `row` and `barrette` are (name, index) pairs, unique per surface."""

    fixture: Fixture
    surface_designator: str
    position: Coordinate
    row: tuple[str, int] | None = None
    barrette: tuple[str, int] | None = None

    @property
    def group_code(self) -> str:
        """The light's code without its sequence number, such as RCL-09L."""
        return f"{self.fixture.code_prefix}-{self.surface_designator.split('/')[0]}"
