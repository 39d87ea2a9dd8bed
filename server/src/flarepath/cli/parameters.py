"""Parameters that several commands share, and the parsers of their values."""

import re
from typing import Annotated
from zoneinfo import available_timezones

import typer

from flarepath.errors import CommandError
from flarepath.imports.parsers.text import parse_text
from flarepath.organizations.email_address import normalize_email


def parse_name(text: str) -> str:
    try:
        name = parse_text(text)
    except ValueError as error:
        raise CommandError(f"the name {error}") from error
    if name is None:
        raise CommandError("the name is empty")
    return name


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise CommandError(f"{text!r} is not an e-mail address. {error}") from error


def parse_icao(text: str) -> str:
    if not re.fullmatch(r"[A-Za-z]{4}", text.strip()):
        raise CommandError(f"{text!r} is not an ICAO code of 4 letters")
    return text.strip().upper()


def parse_tenant_id(text: str) -> str:
    if not re.fullmatch(r"[A-Za-z0-9_.-]{1,64}", text):
        raise CommandError(f"{text!r} is not 1 to 64 letters, digits, '_', '.' or '-'")
    return text


def parse_time_zone(text: str) -> str:
    for name in available_timezones():
        if name.casefold() == text.strip().casefold():
            return name
    raise CommandError(f"{text!r} is not an IANA time zone, such as Europe/London")


IcaoArgument = Annotated[str, typer.Argument(callback=parse_icao, help="The airport's ICAO code.")]
IcaoOption = Annotated[str, typer.Option(callback=parse_icao, help="The airport's ICAO code.")]
NameOption = Annotated[str, typer.Option(callback=parse_name, help="The name that the app shows.")]
NewNameOption = Annotated[str | None, typer.Option(parser=parse_name, metavar="TEXT", help="A new name.")]
TenantIdOption = Annotated[
    str | None, typer.Option(help="The organisation. May be left out while there is only one.")
]
EncodingOption = Annotated[str | None, typer.Option(help="The text encoding, if it is not UTF-8.")]
