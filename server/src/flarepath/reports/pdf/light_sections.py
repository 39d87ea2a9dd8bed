"""The sections about lights: coverage, missing torques and exemptions."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator

from reportlab.platypus import Flowable, KeepTogether

from flarepath.lights.models import LightingSystem
from flarepath.pdf import create_paragraph
from flarepath.reports.coverage import Evidence, LightCoverage
from flarepath.reports.pack import AuditPack
from flarepath.reports.pdf.figures import (
    EVIDENCE_COLORS,
    create_evidence_bar,
    create_legend,
    create_torque_map,
)
from flarepath.reports.pdf.layout import (
    BODY_STYLE,
    NOTE_STYLE,
    SUBHEADING_STYLE,
    Column,
    Flagged,
    create_subheading,
    create_table,
)
from flarepath.reports.wording import compress_codes, get_system_label

BAR_WIDTH = 92
CODE_RANGES_PER_ROW = 40


def create_coverage(pack: AuditPack) -> Iterator[Flowable]:
    yield create_paragraph(
        "Every light in service, by the evidence of a complete torque in the period. North is up.", BODY_STYLE
    )
    if pack.lights:
        yield create_torque_map(pack.lights)
        yield create_legend(EVIDENCE_COLORS)
    inspection_kinds: list[Evidence] = [kind for kind in Evidence if kind is not Evidence.EXEMPT]
    tables = {
        "Torque": _create_coverage_table(pack, [item.torque for item in pack.lights], list(Evidence)),
        "Close inspection": _create_coverage_table(
            pack, [item.inspection for item in pack.lights], inspection_kinds
        ),
    }
    for title, table in tables.items():
        yield KeepTogether([create_paragraph(title, SUBHEADING_STYLE), *table])
    yield create_paragraph("The workbook's Lights sheet names each light with no inspection.", NOTE_STYLE)
    if light_count := pack.records.unassigned_light_count:
        text = "Lights not in this pack because the register does not say whether they are in its scope"
        yield create_paragraph(f"{text}: {light_count:,}. The whole airport's pack has them.", BODY_STYLE)


def create_missing_torques(pack: AuditPack) -> Iterator[Flowable]:
    yield create_paragraph(
        "Lights that were not exempt, with no complete torque in the period in a record or the register.",
        BODY_STYLE,
    )
    yield from _create_code_table(pack, (item for item in pack.lights if item.torque is Evidence.MISSING))
    yield from create_subheading("Torqued only according to the imported register")
    yield from _create_code_table(
        pack, (item for item in pack.lights if item.torque is Evidence.REGISTER_ONLY)
    )


def create_exemptions(pack: AuditPack) -> Iterator[Flowable]:
    records = pack.records
    exempt_lights = [item for item in pack.lights if item.torque is Evidence.EXEMPT]
    ids_in_force = {item.exemption.id for item in exempt_lights if item.exemption}
    rows = [
        (
            item.occurred_at,
            records.lights[item.light_id].code,
            "Exempted" if item.torque_never else "Lifted",
            records.user_names[item.user_id],
            item.note or Flagged("No reason given"),
        )
        for item in records.exemptions
        if item.id in ids_in_force or item.occurred_at in records.period
    ]
    yield create_paragraph(
        "An exempt light is marked as never torqued, and is not expected to have a torque.", BODY_STYLE
    )
    yield from create_subheading("Decided by a supervisor: in force, or changed in the period")
    columns = [
        Column("Date", 3.7),
        Column("Light", 3),
        Column("Change", 2.2),
        Column("Author", 3.4),
        Column("Reason", 7.7),
    ]
    yield from create_table(columns, rows, records.period.time_zone)
    yield from create_subheading("From the imported register, with no author or reason")
    yield from _create_code_table(pack, (item for item in exempt_lights if not item.exemption))


def _create_coverage_table(
    pack: AuditPack, evidence: list[Evidence], kinds: list[Evidence]
) -> Iterator[Flowable]:
    """`evidence` has one item for each of the pack's lights."""
    counts_by_label = {get_system_label(system): Counter[Evidence]() for system in (*LightingSystem, None)}
    for item, light_evidence in zip(pack.lights, evidence, strict=True):
        counts_by_label[get_system_label(item.light.lighting_system)][light_evidence] += 1
    counts_by_label["All lights"] = Counter(evidence)
    rows = [
        (
            label,
            create_evidence_bar(counts, BAR_WIDTH),
            counts.total(),
            *(Flagged(counts[kind]) if kind is Evidence.MISSING else counts[kind] for kind in kinds),
        )
        for label, counts in counts_by_label.items()
        if counts
    ]
    headers = ["Lights", *kinds]
    columns = [
        Column("System", 4),
        Column("", 4.2),
        *(Column(header.replace(" ", "\n"), 11.8 / len(headers), is_numeric=True) for header in headers),
    ]
    return create_table(columns, rows, pack.records.period.time_zone)


def _create_code_table(pack: AuditPack, lights: Iterable[LightCoverage]) -> Iterator[Flowable]:
    """List every code, by system."""
    groups = defaultdict(list)
    for item in lights:
        groups[get_system_label(item.light.lighting_system)].append(item.light.code)
    rows = []
    for system, codes in sorted(groups.items()):
        ranges = compress_codes(codes)
        for start in range(0, len(ranges), CODE_RANGES_PER_ROW):
            label_cells = ("", "") if start else (system, len(codes))
            rows.append((*label_cells, ", ".join(ranges[start : start + CODE_RANGES_PER_ROW])))
    columns = [Column("System", 3.6), Column("Lights", 1.5, is_numeric=True), Column("Codes", 14.9)]
    return create_table(columns, rows, pack.records.period.time_zone, max_row_count=len(rows))
