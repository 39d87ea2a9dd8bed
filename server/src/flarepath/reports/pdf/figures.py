"""Vector drawings. Their colours differ in lightness, so that they also read in greyscale."""

import math
from collections import Counter
from collections.abc import Mapping
from statistics import median_low
from typing import Any

from reportlab.graphics.charts.barcharts import VerticalBarChart
from reportlab.graphics.shapes import Drawing, Path, Rect, String
from reportlab.lib.colors import Color, HexColor
from reportlab.pdfbase.pdfmetrics import stringWidth

from flarepath.pdf import ACCENT_COLOR, PRIMARY_COLOR, REGULAR_FONT, SECONDARY_TEXT_COLOR
from flarepath.reports.coverage import Evidence, LightCoverage
from flarepath.reports.pdf.layout import CONTENT_WIDTH, RULE_COLOR

LABEL_SIZE = 7.5
MAX_MAP_HEIGHT = 235
MAP_PADDING = 10
# About 9 km. A wrong position further out would shrink the airfield to a dot.
MAP_RADIUS_DEGREES = 0.08
ROUND_LINE_CAP = 1

EVIDENCE_COLORS = {
    Evidence.RECORDED: PRIMARY_COLOR,
    Evidence.REGISTER_ONLY: HexColor("#9CC3E6"),
    Evidence.MISSING: HexColor("#E5484D"),
    Evidence.EXEMPT: HexColor("#D5D9DF"),
}
FAULT_SERIES_COLORS = {"Reported": ACCENT_COLOR, "Resolved": PRIMARY_COLOR}


def create_legend(colors_by_label: Mapping[Any, Color]) -> Drawing:
    drawing, x = Drawing(CONTENT_WIDTH, 18), 0
    for label, color in colors_by_label.items():
        drawing.add(Rect(x, 5, 7, 7, fillColor=color, strokeColor=None))
        drawing.add(String(x + 11, 6, str(label), fontName=REGULAR_FONT, fontSize=LABEL_SIZE))
        x += stringWidth(label, REGULAR_FONT, LABEL_SIZE) + 26
    return drawing


def create_evidence_bar(counts: Counter[Evidence], width: float) -> Drawing:
    drawing, x = Drawing(width, 9), 0.0
    for evidence, color in EVIDENCE_COLORS.items():
        if part_width := width * counts[evidence] / counts.total():
            drawing.add(Rect(x, 0, part_width, 7, fillColor=color, strokeColor=None))
            x += part_width
    return drawing


def create_torque_map(lights: list[LightCoverage]) -> Drawing:
    """Draw each light as a dot, north up."""
    points = _project_lights(lights)
    xs, ys = [x for x, _, _ in points], [y for _, y, _ in points]
    min_x, min_y, width, height = min(xs), min(ys), max(xs) - min(xs), max(ys) - min(ys)
    scale = 1 / (max(width / (CONTENT_WIDTH - 2 * MAP_PADDING), height / MAX_MAP_HEIGHT) or 1)
    left = (CONTENT_WIDTH - width * scale) / 2

    drawing = Drawing(CONTENT_WIDTH, height * scale + 2 * MAP_PADDING)
    drawing.add(
        Rect(0, 0, drawing.width, drawing.height, fillColor=None, strokeColor=RULE_COLOR, strokeWidth=0.5)
    )
    # Gaps are drawn last, so that no other dot covers one.
    for evidence in (Evidence.EXEMPT, Evidence.REGISTER_ONLY, Evidence.RECORDED, Evidence.MISSING):
        path = Path(
            fillColor=None,
            strokeColor=EVIDENCE_COLORS[evidence],
            strokeWidth=1.6,
            strokeLineCap=ROUND_LINE_CAP,
        )
        for x, y in ((x, y) for x, y, item in points if item is evidence):
            position = left + (x - min_x) * scale, MAP_PADDING + (y - min_y) * scale
            path.moveTo(*position)
            path.lineTo(position[0] + 0.01, position[1])
        if path.points:
            drawing.add(path)
    return drawing


def create_fault_chart(labels: list[str], series: list[list[int]]) -> Drawing:
    """`series` follows FAULT_SERIES_COLORS, with one count for each of `labels`."""
    chart = VerticalBarChart()
    chart.x, chart.y, chart.width, chart.height = 28, 16, CONTENT_WIDTH - 28, 84
    chart.data = series
    chart.categoryAxis.categoryNames = labels
    chart.valueAxis.valueMin = 0
    chart.valueAxis.valueMax = max(5, *map(max, series))
    chart.valueAxis.visibleGrid, chart.valueAxis.gridStrokeColor = True, RULE_COLOR
    chart.bars.strokeColor = None
    for index, color in enumerate(FAULT_SERIES_COLORS.values()):
        chart.bars[index].fillColor = color
    for axis in (chart.categoryAxis, chart.valueAxis):
        axis.strokeColor, axis.labels.fillColor = RULE_COLOR, SECONDARY_TEXT_COLOR
        axis.labels.fontName, axis.labels.fontSize = REGULAR_FONT, LABEL_SIZE - 1
    return Drawing(CONTENT_WIDTH, 106, chart)


def _project_lights(lights: list[LightCoverage]) -> list[tuple[float, float, Evidence]]:
    """Return offsets from a central light in degrees of latitude, leaving out distant lights."""
    center_lon, center_lat = median_low((item.light.lon, item.light.lat) for item in lights)
    lon_scale = math.cos(math.radians(center_lat))
    points = (
        ((item.light.lon - center_lon) * lon_scale, item.light.lat - center_lat, item.torque)
        for item in lights
    )
    return [point for point in points if math.hypot(*point[:2]) <= MAP_RADIUS_DEGREES]
