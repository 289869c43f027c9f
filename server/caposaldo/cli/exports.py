from pathlib import Path
from typing import Annotated

import typer

from caposaldo.admin.projects import get_layer, get_project, list_layers
from caposaldo.cli.context import ProjectArgument, open_session
from caposaldo.cli.output import print_line, print_table, show_progress


def export_object_file(
    project_id: ProjectArgument,
    output_path: Annotated[
        Path,
        typer.Argument(metavar="OUTPUT", dir_okay=False, help=".gpkg, .geojson, .csv, .xlsx, or .zip with photos."),
    ],
    layer_keys: Annotated[
        list[str] | None, typer.Option("--layer", help="A layer's key; repeatable. By default, all but the archived.")
    ] = None,
    crs: Annotated[str, typer.Option(help="The coordinate system to write.")] = "EPSG:4326",
) -> None:
    """Export a project's objects and links, as they are at one moment."""
    # The GIS libraries are slow to load, so the other commands do not import them.
    from caposaldo.exports.service import begin_snapshot, export_objects

    with show_progress("Exporting") as report_progress, open_session() as session:
        begin_snapshot(session)
        project = get_project(session, project_id)
        layers = [get_layer(session, project, key) for key in dict.fromkeys(layer_keys or [])]
        layers = layers or [layer for layer in list_layers(session, project) if not layer.archived]
        result = export_objects(session, layers, output_path, crs, report_progress)
    print_table(["Table", "Rows"], result.row_counts.items())
    if missing_count := result.missing_photo_count:
        print_line(f"Note: Photos not uploaded yet or missing from MEDIA_URL, listed without a path: {missing_count}.")
    print_line(f"Wrote {', '.join(map(str, result.paths))}.")
