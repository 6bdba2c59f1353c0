"""Progress and error output of commands. It goes to stderr, leaving stdout for results."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from pymysql.constants import CR, ER
from rich.console import Console
from sqlalchemy.exc import DBAPIError

from studbook.errors import OperatorError
from studbook.settings import DATABASE_URL_EXAMPLE

# PyMySQL does not name these two codes.
ACCESS_DENIED_NO_PASSWORD_ERROR = 1698
PLUGIN_IS_NOT_LOADED = 1524
PROBLEMS_BY_ERROR_CODE = {
    CR.CR_CONN_HOST_ERROR: "MySQL is unreachable",
    CR.CR_SERVER_GONE_ERROR: "MySQL is unreachable",
    CR.CR_SERVER_LOST: "MySQL is unreachable",
    ER.ACCESS_DENIED_ERROR: "MySQL refused the login",
    ER.DBACCESS_DENIED_ERROR: "MySQL refused the login",
    ER.HOST_NOT_PRIVILEGED: "MySQL refused the login",
    ACCESS_DENIED_NO_PASSWORD_ERROR: "MySQL refused the login",
    # MySQL gives an unknown user a random authentication plugin, which may be a disabled one.
    PLUGIN_IS_NOT_LOADED: "MySQL refused the login",
    ER.TABLEACCESS_DENIED_ERROR: "The MySQL user lacks a privilege",
    ER.BAD_DB_ERROR: "The database does not exist",
}

error_console = Console(stderr=True, highlight=False, markup=False, soft_wrap=True)


@contextmanager
def show_progress(description: str) -> Iterator[None]:
    """Shows a spinner during the block, then one line with its duration."""
    start_time = time.perf_counter()
    with error_console.status(description):
        yield
    error_console.print(f"{description} ({time.perf_counter() - start_time:.1f} s)")


@contextmanager
def exit_on_operator_error() -> Iterator[None]:
    """Turns an OperatorError or a database set-up failure into one message and exit code 1."""
    try:
        yield
    except (OperatorError, DBAPIError) as error:
        message = _describe_database_error(error) if isinstance(error, DBAPIError) else str(error)
        if message is None:
            raise
        error_console.print(f"Error: {message}")
        raise SystemExit(1) from None


def _describe_database_error(error: DBAPIError) -> str | None:
    """Returns advice for a connection or set-up failure, and None for any other error."""
    match error.orig.args if error.orig else ():
        case (code, reason) if code in PROBLEMS_BY_ERROR_CODE:
            problem = PROBLEMS_BY_ERROR_CODE[code]
            return f"{problem}: {reason}. Check DATABASE_URL. Example: {DATABASE_URL_EXAMPLE}"
        case _:
            return None
