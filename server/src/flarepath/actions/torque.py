"""Torque rules. The app has the same rules; `contract/` holds the cases for both."""

import math

MAX_TORQUE_NM = 500
TOLERANCE_PERCENT = 10


def is_valid_torque(torque_nm: float) -> bool:
    return 0 < torque_nm <= MAX_TORQUE_NM


def is_torque_in_range(torque_nm: float, required_torque_nm: float | None) -> bool:
    """Return whether `torque_nm` is within the inclusive tolerance. Without a requirement, any value is."""
    if required_torque_nm is None:
        return True
    required = _scale_to_integer(required_torque_nm)
    return abs(_scale_to_integer(torque_nm) - required) * 100 <= required * TOLERANCE_PERCENT


def _scale_to_integer(torque_nm: float) -> int:
    """Convert to thousandths, rounding halves up as JavaScript's Math.round does."""
    return math.floor(torque_nm * 1000 + 0.5)
