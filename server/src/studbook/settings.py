"""Settings that every command needs, read from the environment or a `.env` file."""

from typing import Annotated, TypeVar

from pydantic import ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from studbook.errors import OperatorError

DATABASE_URL_EXAMPLE = "DATABASE_URL=mysql://user:password@127.0.0.1:3306/studbook"


class EnvironmentSettings(BaseSettings):
    """Base class of every group of settings."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class Settings(EnvironmentSettings):
    database_url: str
    cors_origins: Annotated[tuple[str, ...], NoDecode] = ()

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        try:
            url = make_url(value)
        except (ArgumentError, ValueError):
            raise ValueError("expected a URL") from None
        if url.get_backend_name() not in {"mysql", "mariadb"} or not url.database:
            raise ValueError("expected a mysql:// URL that names a database")
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.rstrip("/") for origin in value.replace(",", " ").split()]
        return value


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
