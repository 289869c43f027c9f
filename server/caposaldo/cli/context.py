"""The database session and the arguments that commands share."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from sqlmodel import Session

from caposaldo.admin.sessions import open_database_session
from caposaldo.core.settings import DatabaseSettings, load_settings

ProjectArgument = Annotated[str, typer.Argument(metavar="PROJECT", help="The project's id.")]
EmailArgument = Annotated[str, typer.Argument(metavar="EMAIL", help="The address of the user's Google account.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report the result and store nothing.")]


@contextmanager
def open_session(dry_run: bool = False) -> Iterator[Session]:
    """Open a session on DATABASE_URL. It commits at the end, unless the block raises or `dry_run` is set."""
    with open_database_session(load_settings(DatabaseSettings).database_url) as session:
        yield session
        if not dry_run:
            session.commit()
