"""Settings from environment variables, grouped so that a command requires only those that it uses."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AnyUrl, Field, NameEmail, SecretStr, UrlConstraints, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from flarepath.errors import CommandError

MIN_SECRET_KEY_LENGTH = 32


class _EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        alias_generator=lambda name: f"FLAREPATH_{name.upper()}", env_ignore_empty=True, frozen=True
    )


class DatabaseSettings(_EnvironmentSettings):
    database_url: str = Field(alias="DATABASE_URL", repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        # The parser's own message may quote part of the password.
        with suppress(ArgumentError, ValueError):
            if make_url(url).get_backend_name() in {"postgresql", "postgres"}:
                return url
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/NAME")


class PublicUrlSettings(_EnvironmentSettings):
    public_url: str

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, text: str) -> str:
        if not text.lower().startswith("https://"):
            raise ValueError(f"expected a URL that starts with https://, got {text!r}")
        return str(AnyUrl(text)).rstrip("/")


class MediaSettings(_EnvironmentSettings):
    media_directory: Path


class ServerSettings(DatabaseSettings, PublicUrlSettings, MediaSettings):
    secret_key: SecretStr
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)] = (
        Field(repr=False)
    )
    mail_from: NameEmail
    cors_origins: Annotated[list[str], NoDecode] = Field(default="", validate_default=True)

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_length(cls, key: SecretStr) -> SecretStr:
        if len(key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"expected at least {MIN_SECRET_KEY_LENGTH} characters, got {len(key)}")
        return key

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, text: str) -> list[str]:
        return [origin.rstrip("/") for origin in text.replace(",", " ").split()]


SettingsT = TypeVar("SettingsT", bound=_EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or raise a CommandError that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{problem['loc'][0]} is not set"
            if problem["type"] == "missing"
            else f"{problem['loc'][0]} is invalid: {problem['msg'].removeprefix('Value error, ')}"
            for problem in error.errors()
        ]
        # The ValidationError holds the values, which include secrets.
        raise CommandError("; ".join(problems)) from None
