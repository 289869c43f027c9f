"""Entry point of the `caposaldo` command, and its one error handler."""

import gc
import sys
from collections.abc import Sequence
from importlib import import_module

import psycopg
import typer
from sqlalchemy.exc import DBAPIError

from caposaldo.cli.output import print_error
from caposaldo.core.errors import CodedError

_MODULE_BY_GROUP = {
    "organization": "organizations",
    "user": "users",
    "project": "projects",
    "member": "members",
    "basemap": "basemaps",
    "address": "addresses",
    "object": "objects",
    "api-key": "api_keys",
    "database": "database",
}


def main() -> None:
    # Loading libraries and importing rows allocate many long-lived objects, which the default threshold rescans often.
    gc.set_threshold(200_000)
    exit_status = run_command(sys.argv[1:])
    # This spares the interpreter a last scan of the same objects as it exits.
    gc.freeze()
    sys.exit(exit_status)


def run_command(arguments: Sequence[str]) -> int:
    """Run one command and return its exit status. An expected failure is printed as one line."""
    if not arguments or (len(arguments) == 1 and arguments[0] in _MODULE_BY_GROUP):
        arguments = [*arguments, "--help"]
    try:
        return _create_app(arguments[0])(arguments, prog_name="caposaldo", standalone_mode=False) or 0
    except typer.BadParameter as error:
        usage = " ".join(error.ctx.get_usage().split()) if error.ctx else ""
        print_error(f"{error.format_message()} {usage}")
        return error.exit_code
    except typer.TyperException as error:
        print_error(error.format_message())
        return error.exit_code
    except CodedError as error:
        print_error(error.reason)
    except (DBAPIError, psycopg.Error) as error:
        print_error(describe_database_error(error))
    except UnicodeEncodeError as error:
        print_error(f"{error.object!r} is not valid {error.encoding} text; check the terminal's encoding")
    except OSError as error:
        print_error(f"{error.filename}: {error.strerror}" if error.filename else str(error))
    return 1


def describe_database_error(error: DBAPIError | psycopg.Error) -> str:
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    if isinstance(driver_error, psycopg.errors.UndefinedTable | psycopg.errors.UndefinedColumn):
        return "the database at DATABASE_URL is not up to date; run `caposaldo database migrate`"
    first_line = str(driver_error).partition("\n")[0]
    return f"the database at DATABASE_URL failed: {first_line}"


def _create_app(first_argument: str) -> typer.Typer:
    """Import only the group that is being run, because the GIS libraries of the others are slow to load."""
    app = typer.Typer(
        help="Office administration of Caposaldo.",
        add_completion=False,
        pretty_exceptions_enable=False,
        # The rich help page truncates long option names on an 80-column terminal.
        rich_markup_mode=None,
    )
    for group in [first_argument] if first_argument in _MODULE_BY_GROUP else _MODULE_BY_GROUP:
        app.add_typer(import_module(f"caposaldo.cli.{_MODULE_BY_GROUP[group]}").app, name=group)
    return app
