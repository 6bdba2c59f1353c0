"""Settings that every command needs, read from the environment or a `.env` file."""

import inspect
from typing import Annotated, TypeVar

import pymysql
from pydantic import BeforeValidator, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from studbook.errors import OperatorError

DATABASE_URL_EXAMPLE = "DATABASE_URL=mysql://user:password@127.0.0.1:3306/studbook"


ItemT = TypeVar("ItemT")


def _split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparated = Annotated[tuple[ItemT, ...], NoDecode, BeforeValidator(_split_list)]


class EnvironmentSettings(BaseSettings):
    """Base class of every group of settings."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class Settings(EnvironmentSettings):
    database_url: str
    cors_origins: CommaSeparated[str] = ()

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        try:
            url = make_url(value)
        except (ArgumentError, ValueError):
            raise ValueError("expected a URL") from None
        if url.get_backend_name() not in {"mysql", "mariadb"} or not url.database:
            raise ValueError("expected a mysql:// URL that names a database")
        # The rest of such a password would be read as the host, which error messages name.
        if "@" in f"{url.host}{url.database}":
            raise ValueError("expected %40 for an @ in the password")
        if url.query.keys() - inspect.signature(pymysql.Connection).parameters.keys():
            raise ValueError("expected only PyMySQL's options after the ?, such as ssl_ca=FILE")
        return value

    @field_validator("cors_origins")
    @classmethod
    def strip_trailing_slashes(cls, origins: tuple[str, ...]) -> tuple[str, ...]:
        return tuple(origin.rstrip("/") for origin in origins)


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Raises OperatorError that names each missing or invalid variable, but never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        raise OperatorError(_describe_invalid_settings(error)) from None


def _describe_invalid_settings(error: ValidationError) -> str:
    sentences = []
    for detail in error.errors():
        variable = str(detail["loc"][0]).upper() if detail["loc"] else "The configuration"
        if detail["type"] == "missing":
            sentences.append(f"{variable} is not set.")
        else:
            reason = detail["msg"].removeprefix("Value error, ").rstrip(".")
            sentences.append(f"{variable} is invalid: {reason}.")
        if variable == "DATABASE_URL":
            sentences.append(f"Example: {DATABASE_URL_EXAMPLE}")
    return " ".join(sentences)
