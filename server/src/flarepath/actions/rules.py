"""What each type of action must contain."""

from pydantic.alias_generators import to_camel

from flarepath.actions.models import TORQUE_ACTION_TYPES, ActionType
from flarepath.actions.schemas import ActionRequest
from flarepath.actions.torque import MAX_TORQUE_NM, is_valid_torque
from flarepath.errors import ApiError, ErrorCode

_ACTION_TYPES_BY_FIELD = {
    "torque_nm": TORQUE_ACTION_TYPES,
    "bolts_checked": TORQUE_ACTION_TYPES,
    "wrench_id": TORQUE_ACTION_TYPES,
    "wrench_calibration_due_date": TORQUE_ACTION_TYPES,
    "new_serial": (ActionType.REPLACE,),
    "previous_serial": (ActionType.REPLACE,),
}


def check_action(request: ActionRequest, *, current_serial: str | None) -> None:
    """Raise ApiError unless `request` has the fields of its type, and no others."""
    for name, action_types in _ACTION_TYPES_BY_FIELD.items():
        if getattr(request, name) and request.type not in action_types:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, f"{to_camel(name)} does not apply to type={request.type}"
            )
    if request.type == ActionType.REPLACE:
        # A colleague may have uploaded the same replacement first, so the device's view takes precedence.
        _check_serial(
            request.new_serial, current_serial if request.previous_serial is None else request.previous_serial
        )
    elif request.type == ActionType.REPAIR:
        if not request.note.strip():
            raise ApiError(ErrorCode.NOTE_REQUIRED, "note is blank for type=repair")
    elif request.torque_nm is None or not is_valid_torque(request.torque_nm):
        raise ApiError(
            ErrorCode.INVALID_TORQUE, f"torqueNm={request.torque_nm} is outside (0, {MAX_TORQUE_NM}]"
        )


def _check_serial(new_serial: str | None, old_serial: str | None) -> None:
    if not new_serial:
        raise ApiError(ErrorCode.SERIAL_REQUIRED, "newSerial is blank for type=replace")
    if old_serial and new_serial.lower() == old_serial.strip().lower():
        raise ApiError(ErrorCode.SERIAL_UNCHANGED, f"newSerial={new_serial!r} matches serial={old_serial!r}")
