"""The error catalogue. Codes are part of the public API and never change meaning."""

from enum import Enum, unique


@unique
class ErrorCode(Enum):
    """An HTTP status and a sentence for the engineer. The lower-case member name is the wire code."""

    INVALID_CODE = 400, "That code is wrong. Check the newest e-mail and try again."
    UNAUTHENTICATED = 401, "Your session has expired. Sign in again."
    SUPERVISOR_REQUIRED = 403, "Only a supervisor can do this."
    NOT_PHOTO_AUTHOR = 403, "Only the person who made the record can upload its photos."
    AIRPORT_NOT_FOUND = 404, "This airport isn't registered for your organisation."
    LIGHT_NOT_FOUND = 404, "This light isn't in your organisation's register."
    FAULT_NOT_FOUND = 404, "This fault isn't on the server."
    PHOTO_NOT_FOUND = 404, "This photo doesn't belong to any record on the server."
    RECORD_NOT_FOUND = 404, "This record isn't on the server."
    ROUTE_NOT_FOUND = 404, "The server doesn't support this request. It may need updating."
    METHOD_NOT_ALLOWED = 405, "The server doesn't support this request. It may need updating."
    RECORD_CONFLICT = 409, "This record was already uploaded with different values, and can't be changed."
    INVALID_TRANSITION = 409, "This fault was resolved again in the meantime. Check the newer work first."
    ALREADY_VOIDED = 409, "This record has already been voided."
    PHOTO_CONFLICT = 409, "A different photo was already uploaded in its place, and can't be changed."
    PHOTO_TOO_LARGE = 413, "This photo is too large. It must be under 2 MB and at most 4096 pixels a side."
    BODY_TOO_LARGE = 413, "This is too large to upload."
    INVALID_REQUEST = 422, "The server couldn't read this request. It or the app may need updating."
    INVALID_TORQUE = 422, "The torque must be greater than 0 and no more than 500 N·m."
    SERIAL_REQUIRED = 422, "Enter the new unit's serial number."
    SERIAL_UNCHANGED = 422, "The new serial number must be different from the current one."
    NOTE_REQUIRED = 422, "A repair needs a note saying what was done."
    REASON_REQUIRED = 422, "Give a reason for voiding this record."
    FAULT_ON_OTHER_LIGHT = 422, "The linked fault belongs to a different light."
    INVALID_PHOTO = 422, "This photo is incomplete or isn't a JPEG."
    INVALID_DATE_RANGE = 422, "The first day must not be after the last day."
    EMPTY_SCOPE = 422, "No lights match this runway, taxiway or circuit."
    REPORT_TOO_LARGE = 422, "There are too many records for one pack. Choose a shorter period."
    TOO_MANY_CODE_REQUESTS = 429, "Too many codes were requested for this address. Try again later."
    TOO_MANY_ATTEMPTS = 429, "Too many wrong codes were entered for this address. Try again later."
    INTERNAL_ERROR = 500, "Something went wrong on the server. Try again shortly."
    DATABASE_UNAVAILABLE = 503, "The server is busy or can't reach its database. Try again shortly."
    STORAGE_UNAVAILABLE = 503, "The server's storage is full or unavailable. Try again later."
    MAIL_UNAVAILABLE = 503, "The server can't send e-mail at the moment. Try again shortly."

    def __init__(self, status: int, message: str) -> None:
        self.status = status
        self.message = message


class ApiError(Exception):
    """A refused request. `detail` states the technical cause; `message` overrides the catalogue's."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        message: str | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.status = code.status
        self.retry_after_seconds = retry_after_seconds
        self.body = {"code": code.name.lower(), "message": message or code.message, "detail": detail}


class CommandError(Exception):
    """A failure that the `flarepath` command prints without a traceback, with exit status 1."""
