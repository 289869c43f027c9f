"""Terminal output. Text is always printed as it is, never parsed as rich markup."""

import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime

from rich import box
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TextColumn, TimeElapsedColumn
from rich.table import Column, Table

from caposaldo.core.time_zone import OFFICE_TIME_ZONE

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")
_PIPED_OUTPUT_WIDTH = 10_000


def print_line(text: str) -> None:
    _create_console().print(_replace_control_characters(text), soft_wrap=True)


def print_error(message: str) -> None:
    _create_console(stderr=True).print(f"Error: {_replace_control_characters(message)}", style="red", soft_wrap=True)


def print_table(headers: Sequence[str], rows: Iterable[Sequence[object]], empty_message: str = "None.") -> None:
    table = Table(*(Column(header, overflow="fold") for header in headers), box=box.SIMPLE_HEAD, show_edge=False)
    for row in rows:
        table.add_row(*(_format_cell(value) for value in row))
    _create_console().print(table if table.row_count else empty_message)


@contextmanager
def show_progress(description: str) -> Iterator[Callable[[int, int], None]]:
    """Show a bar on a terminal. Yields a function that takes the completed count and the total count."""
    console = _create_console(stderr=True)
    columns = TextColumn("{task.description}", markup=False), BarColumn(), MofNCompleteColumn(), TimeElapsedColumn()
    with Progress(*columns, console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task(description, total=None)
        yield lambda completed_count, total_count: progress.update(
            task_id, completed=completed_count, total=total_count
        )


def _create_console(stderr: bool = False) -> Console:
    console = Console(stderr=stderr, markup=False, emoji=False, highlight=False)
    if not console.is_terminal:
        console.width = _PIPED_OUTPUT_WIDTH
    return console


def _format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return f"{value.astimezone(OFFICE_TIME_ZONE):%Y-%m-%d %H:%M}"
    return "" if value is None else _replace_control_characters(str(value))


def _replace_control_characters(text: str) -> str:
    """Keep text from a phone or a file on one line, and keep its escape sequences away from the terminal."""
    return _CONTROL_CHARACTERS.sub(" ", text)
