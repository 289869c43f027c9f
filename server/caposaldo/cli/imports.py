"""The import commands. Each loads its service when it runs, because the GIS libraries are slow to load."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path
from typing import Annotated

import typer

from caposaldo.admin.projects import get_layer, get_project
from caposaldo.cli.context import DryRunOption, ProjectArgument, open_session
from caposaldo.cli.import_options import add_source_options
from caposaldo.cli.output import print_line, print_table, show_progress
from caposaldo.imports.errors import InvalidRowsError
from caposaldo.imports.schemas import DateOrder, ImportOptions, ImportResult, ValueConflict

MAX_TABLE_ROW_COUNT = 500

FileArgument = Annotated[
    Path,
    typer.Argument(
        metavar="FILE", exists=True, dir_okay=False, help="GeoPackage, Shapefile (.shp or .zip), GeoJSON, CSV or XLSX."
    ),
]


@contextmanager
def report_import() -> Iterator[Callable[[int, int], None]]:
    """Show the progress of an import, and list the invalid rows if it fails."""
    try:
        with show_progress("Importing, step") as report_progress:
            yield report_progress
    except InvalidRowsError as error:
        rows = [(item.row_number, item.column, item.cause) for item in error.row_errors]
        if len(rows) <= MAX_TABLE_ROW_COUNT:
            print_table(["Row", "Column", "Cause"], rows)
        else:
            # rich takes a millisecond to lay out a row. A cause quotes cell text with its control characters escaped.
            typer.echo("\n".join(f"Row {number}, column {column!r}: {cause}" for number, column, cause in rows))
        raise


def print_conflicts(conflicts: list[ValueConflict]) -> None:
    for conflict in conflicts:
        typer.echo(
            f"Row {conflict.row_number}, key {conflict.key_value}, column {conflict.column!r}: "
            f"{'kept' if conflict.is_kept else 'replaced'} {conflict.device_value} from a phone; "
            f"the file has {conflict.file_value}"
        )
    if any(conflict.is_kept for conflict in conflicts):
        print_line("Note: To replace the kept values, correct them in a new export, or pass --overwrite-phone-edits.")


def summarize_object_import(result: ImportResult) -> str:
    summary = (
        f"Objects: {result.created_count} created, {result.updated_count} updated, {result.unchanged_count} unchanged."
    )
    if not result.conflicts:
        return summary
    kept_count = sum(conflict.is_kept for conflict in result.conflicts)
    replaced_count = len(result.conflicts) - kept_count
    return f"{summary} Values from phones that differ from the file: {kept_count} kept, {replaced_count} replaced."


def print_result(result: ImportResult, summary: str, dry_run: bool) -> None:
    for notice in result.notices:
        print_line(f"Note: {notice}")
    print_line(f"Dry run, nothing stored. {summary}" if dry_run else summary)


@add_source_options
def import_object_file(
    project_id: ProjectArgument,
    layer_key: Annotated[str, typer.Argument(metavar="LAYER", help="The layer's key.")],
    path: FileArgument,
    source_options: ImportOptions,
    key_field: Annotated[
        str | None, typer.Option(help="Update the object that has the row's value in this field.")
    ] = None,
    overwrite_phone_edits: Annotated[
        bool, typer.Option("--overwrite-phone-edits", help="Let the file replace what was entered on a phone.")
    ] = False,
    date_order: Annotated[DateOrder | None, typer.Option(help="For dates such as 01/02/2024.")] = None,
    dry_run: DryRunOption = False,
) -> None:
    """Import a file into a layer: every row, or none."""
    from caposaldo.imports.service import import_objects

    options = replace(
        source_options,
        key_field=key_field,
        overwrite_phone_edits=overwrite_phone_edits,
        date_order=date_order,
        dry_run=dry_run,
    )
    with report_import() as report_progress, open_session(dry_run) as session:
        project = get_project(session, project_id)
        result = import_objects(
            session, project, get_layer(session, project, layer_key), path, options, report_progress
        )
    print_conflicts(result.conflicts)
    print_result(result, summarize_object_import(result), dry_run)


@add_source_options
def import_address_file(
    project_id: ProjectArgument, path: FileArgument, source_options: ImportOptions, dry_run: DryRunOption = False
) -> None:
    """Replace a project's addresses with a file's columns street, number and city, and their positions."""
    from caposaldo.imports.addresses import import_addresses

    options = replace(source_options, dry_run=dry_run)
    with report_import(), open_session(dry_run) as session:
        result = import_addresses(session, get_project(session, project_id), path, options)
    print_result(result, f"Addresses: {result.created_count} imported.", dry_run)
