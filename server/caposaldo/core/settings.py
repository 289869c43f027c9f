"""Configuration, read from environment variables."""

from typing import Annotated, TypeVar

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from caposaldo.core.errors import InputError


def _split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",") if item.strip()] if isinstance(value, str) else value


def _check_database_url(value: str) -> str:
    try:
        is_valid = make_url(value).drivername in ("postgresql", "postgres")
    except (ArgumentError, ValueError):
        is_valid = False
    if not is_valid:
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")
    return value


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(_check_database_url)]


class StorageSettings(DatabaseSettings):
    media_url: str


class ApiSettings(StorageSettings):
    session_secret: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=8, ge=1, le=32)


class ProductionSettings(ApiSettings):
    google_client_ids: Annotated[list[str], NoDecode, BeforeValidator(_split_commas), Field(min_length=1)]


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment. The error names each invalid variable but never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        raise InputError("; ".join(map(_describe_error, error.errors()))) from None


def _describe_error(details: ErrorDetails) -> str:
    problem = "is not set" if details["type"] == "missing" else f"is invalid: {details['msg']}"
    return f"environment variable {str(details['loc'][0]).upper()} {problem}"
