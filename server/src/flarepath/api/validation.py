import reprlib
from collections.abc import Sequence

from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from flarepath.errors import ApiError, ErrorCode

MAX_REPORTED_PROBLEM_COUNT = 5


def convert_validation_problems(problems: Sequence[ErrorDetails]) -> ApiError:
    """Build an error whose message names the first invalid field, and whose detail lists the values."""
    detail = "; ".join(_describe_problem(problem) for problem in problems[:MAX_REPORTED_PROBLEM_COUNT])
    field_names = [part for part in problems[0]["loc"] if isinstance(part, str)] or ["body"]
    label = to_snake(field_names[-1]).replace("_", " ").capitalize()
    return ApiError(ErrorCode.INVALID_REQUEST, detail, message=f"{label}: {_get_cause(problems[0])}.")


def _describe_problem(problem: ErrorDetails) -> str:
    path = ".".join(str(part) for part in problem["loc"]) or "body"
    if problem["type"] == "missing":
        return f"{path} is missing"
    return f"{path}={reprlib.repr(problem['input'])}: {_get_cause(problem)}"


def _get_cause(problem: ErrorDetails) -> str:
    return problem["msg"].removeprefix("Value error, ").rstrip(".")
