"""Progress and error output of commands. It goes to stderr, leaving stdout for results."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from rich.console import Console
from sqlalchemy.exc import DBAPIError

from studbook.database import describe_database_error
from studbook.errors import OperatorError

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
        message = describe_database_error(error) if isinstance(error, DBAPIError) else str(error)
        if message is None:
            raise
        error_console.print(f"Error: {message}")
        raise SystemExit(1) from None
