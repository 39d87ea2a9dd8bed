"""The QR code with which a phone adds an airport."""

import json
from io import BytesIO

import qrcode

from flarepath.airports.models import Airport

PAYLOAD_VERSION = 1
MODULE_SIZE_PIXELS = 16


def create_qr_payload(airport: Airport, *, tenant_id: str, system_url: str) -> str:
    payload = {
        "v": PAYLOAD_VERSION,
        "icao": airport.icao,
        "name": airport.name,
        "systemUrl": system_url,
        "tenantId": tenant_id,
    }
    # Scanners guess the character set of a QR code, so other characters are escaped.
    return json.dumps(payload, ensure_ascii=True, separators=(",", ":"))


def render_qr_png(payload: str) -> bytes:
    output = BytesIO()
    qrcode.make(payload, box_size=MODULE_SIZE_PIXELS).save(output)
    return output.getvalue()
