"""Turns Pydantic's errors into a sentence for the engineer and a technical detail."""

import reprlib
from collections.abc import Sequence

from pydantic_core import ErrorDetails

from flarepath.errors import ApiError, ErrorCode

MAX_REPORTED_PROBLEM_COUNT = 5
MAX_REPORTED_PATH_LENGTH = 100

# The fields that an engineer can correct. A problem in any other field is a defect of the client.
_LABELS_BY_FIELD: dict[str | int, str] = {
    "boltsChecked": "number of bolts",
    "code": "code",
    "createdAt": "device's date",
    "description": "description",
    "email": "e-mail address",
    "newSerial": "new serial number",
    "note": "note",
    "photoKeys": "number of photos",
    "reason": "reason",
    "search": "search text",
    "torqueNm": "torque",
    "wrenchCalibrationDueDate": "calibration due date",
    "wrenchId": "wrench ID",
}


def convert_validation_problems(problems: Sequence[ErrorDetails]) -> ApiError:
    detail = "; ".join(_build_detail(problem) for problem in problems[:MAX_REPORTED_PROBLEM_COUNT])
    return ApiError(ErrorCode.INVALID_REQUEST, detail, message=_build_message(problems[0]))


def _build_message(problem: ErrorDetails) -> str | None:
    label = _LABELS_BY_FIELD.get(problem["loc"][-1]) if problem["loc"] else None
    if label is None or problem["type"] == "extra_forbidden":
        return None
    match problem["type"]:
        case "missing":
            return f"The {label} is missing."
        case "string_too_long":
            return f"The {label} is longer than {problem['ctx']['max_length']} characters."
        case "string_unicode" | "string_nul":
            return f"The {label} contains a character that can't be stored."
        case _:
            return f"The {label} isn't valid."


def _build_detail(problem: ErrorDetails) -> str:
    path = ".".join(str(part) for part in problem["loc"])[:MAX_REPORTED_PATH_LENGTH] or "body"
    if problem["type"] == "missing":
        return f"{path} is missing"
    return f"{path}={reprlib.repr(problem['input'])}: {problem['msg'].removeprefix('Value error, ')}"
