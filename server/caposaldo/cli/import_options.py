"""The options that say how to read a file, declared once for both import commands."""

from collections.abc import Callable
from functools import wraps
from inspect import Signature, signature
from typing import Annotated, Any

import typer

from caposaldo.imports.schemas import DecimalSeparator, ImportOptions


def build_source_options(
    crs: Annotated[str | None, typer.Option(help="The file's coordinate system, such as EPSG:3003.")] = None,
    x_field: Annotated[str | None, typer.Option(help="The column with the longitude or easting.")] = None,
    y_field: Annotated[str | None, typer.Option(help="The column with the latitude or northing.")] = None,
    wkt_field: Annotated[str | None, typer.Option(help="The column with the geometry as WKT.")] = None,
    source_layer: Annotated[str | None, typer.Option(help="The layer or sheet, if the file has several.")] = None,
    decimal_separator: Annotated[DecimalSeparator | None, typer.Option(help="For numbers such as 1.234.")] = None,
    allow_outside_extent: Annotated[
        bool, typer.Option("--allow-outside-extent", help="Accept positions that are far from the project.")
    ] = False,
) -> ImportOptions:
    return ImportOptions(
        crs=crs,
        x_field=x_field,
        y_field=y_field,
        wkt_field=wkt_field,
        source_layer=source_layer,
        decimal_separator=decimal_separator,
        allow_outside_extent=allow_outside_extent,
    )


def add_source_options(command: Callable[..., None]) -> Callable[..., None]:
    """Replace the `source_options` parameter of `command` with the options of `build_source_options`.

    Typer reads a command's options from its signature, and has no way to share a group of them.
    """
    shared_parameters = signature(build_source_options).parameters
    own_parameters = [item for item in signature(command).parameters.values() if item.name != "source_options"]

    @wraps(command)
    def run_command(**arguments: Any) -> None:
        source_options = build_source_options(**{name: arguments.pop(name) for name in shared_parameters})
        command(source_options=source_options, **arguments)

    run_command.__signature__ = Signature([*own_parameters, *shared_parameters.values()])  # type: ignore[attr-defined]
    return run_command
